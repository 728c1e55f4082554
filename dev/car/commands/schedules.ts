import { z } from 'zod';
import { SECOND } from '../../../src/utils/clock';
import { sum } from '../../../src/utils/numbers';
import type { Car } from '../state';
import { apply, command, coordinates, minuteOfDay, needs } from './command';

type List = 'chargeSchedules' | 'preconditionSchedules';

const DAY_BITS: Record<string, number> = {
  sunday: 1,
  monday: 2,
  tuesday: 4,
  wednesday: 8,
  thursday: 16,
  friday: 32,
  saturday: 64,
  weekdays: 62,
  all: 127,
};

const dayBits = (names: string) =>
  sum(names.split(',').map(day => DAY_BITS[day.trim().toLowerCase()] ?? NaN));

const flag = z.boolean().default(false);

const entry = z.object({
  id: z.int().optional(),
  days_of_week: z.string().transform(dayBits).pipe(z.int()),
  enabled: z.boolean(),
  one_time: flag,
  ...coordinates,
});

/** An entry with a known id takes that one's place. */
function put({ state }: Car, list: List, body: z.infer<typeof entry>) {
  const unused = Math.max(
    Math.floor(state.t / SECOND),
    ...state[list].map(other => other.id + 1),
  );
  const { id = unused, lat, lon, ...rest } = body;
  state[list] = [
    ...state[list].filter(other => other.id !== id),
    { id, name: '', ...rest, latitude: lat, longitude: lon },
  ].sort((a, b) => a.id - b.id);
}

const removeFrom = (list: List) =>
  command(
    { id: z.int() },
    (car, { id }) => {
      const kept = car.state[list].filter(other => other.id !== id);
      return kept.length < car.state[list].length
        ? apply(car, { [list]: kept })
        : 'schedule_not_found';
    },
    needs('scheduleLists'),
  );

export const scheduleCommands = {
  set_scheduled_charging: command(
    { enable: z.boolean(), time: minuteOfDay.default(0) },
    (car, { enable, time }) =>
      apply(
        car,
        enable
          ? { scheduleMode: 'StartAt', chargeStartMinute: time }
          : { scheduleMode: 'Off' },
      ),
  ),
  set_scheduled_departure: command(
    {
      enable: z.boolean(),
      departure_time: minuteOfDay.default(0),
      preconditioning_enabled: flag,
      preconditioning_weekdays_only: flag,
      off_peak_charging_enabled: flag,
      off_peak_charging_weekdays_only: flag,
      end_off_peak_time: minuteOfDay.default(0),
    },
    (car, body) =>
      apply(
        car,
        body.enable
          ? {
              scheduleMode: 'DepartBy',
              departureMinute: body.departure_time,
              preconditioning: body.preconditioning_enabled,
              preconditioningWeekdaysOnly: body.preconditioning_weekdays_only,
              offPeak: body.off_peak_charging_enabled,
              offPeakWeekdaysOnly: body.off_peak_charging_weekdays_only,
              offPeakEndMinute: body.end_off_peak_time,
            }
          : { scheduleMode: 'Off', preconditioning: false, offPeak: false },
      ),
  ),
  add_charge_schedule: command(
    {
      ...entry.shape,
      start_enabled: z.boolean(),
      start_time: minuteOfDay.default(0),
      end_enabled: z.boolean(),
      end_time: minuteOfDay.default(0),
    },
    (car, body) => put(car, 'chargeSchedules', body),
    needs('scheduleLists'),
  ),
  add_precondition_schedule: command(
    { ...entry.shape, precondition_time: minuteOfDay },
    (car, body) => put(car, 'preconditionSchedules', body),
    needs('scheduleLists'),
  ),
  remove_charge_schedule: removeFrom('chargeSchedules'),
  remove_precondition_schedule: removeFrom('preconditionSchedules'),
};
