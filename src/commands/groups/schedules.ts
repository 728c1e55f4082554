import type { Reading } from '../../types/reading';
import { command, either, type Group } from '../command';
import { choice, flag, time, whenOn, type Values } from '../params';
import { chargeSchedules, preconditionSchedules } from './scheduleLists';

/** From firmware 2024.26, lists take the place of the two single schedules. */
const hasSingleSchedules = (reading?: Reading) =>
  reading?.schedules.mode && !reading.schedules.charge;

const whichDays = {
  ...choice(['off', 'weekdays', 'daily']),
  initial: 'off',
  when: whenOn,
};

const whichDaysOf = (on?: boolean, weekdaysOnly?: boolean) =>
  either(on, weekdaysOnly ? 'weekdays' : 'daily', 'off');

const scheduledCharging = command({
  id: 'scheduledCharging',
  icon: 'clock',
  params: { on: flag, start: { ...time(22), when: whenOn } },
  applies: hasSingleSchedules,
  present: reading => ({
    on: reading.schedules.mode && reading.schedules.mode === 'startAt',
    start: reading.schedules.startMinute,
  }),
  name: 'set_scheduled_charging',
  body: ({ on, start }) => ({ enable: on, time: start }),
});

const scheduledDeparture = command({
  id: 'scheduledDeparture',
  icon: 'person-walking-arrow-right',
  params: {
    on: flag,
    ready: { ...time(7), when: whenOn },
    precondition: whichDays,
    offPeak: whichDays,
    offPeakEnd: {
      ...time(6),
      when: ({ on, offPeak }: Values) => on && offPeak !== 'off',
    },
  },
  applies: hasSingleSchedules,
  present: ({ schedules: set }) => ({
    on: set.mode && set.mode === 'departBy',
    ready: set.departureMinute,
    precondition: whichDaysOf(
      set.preconditioning,
      set.preconditioningWeekdaysOnly,
    ),
    offPeak: whichDaysOf(set.offPeak, set.offPeakWeekdaysOnly),
    offPeakEnd: set.offPeakEndMinute,
  }),
  name: 'set_scheduled_departure',
  body: ({ on, ready, precondition, offPeak, offPeakEnd }) => ({
    enable: on,
    ...(on && {
      departure_time: ready,
      preconditioning_enabled: precondition !== 'off',
      preconditioning_weekdays_only: precondition === 'weekdays',
      off_peak_charging_enabled: offPeak !== 'off',
      off_peak_charging_weekdays_only: offPeak === 'weekdays',
      end_off_peak_time: offPeakEnd ?? 0,
    }),
  }),
});

export const schedules: Group = {
  id: 'schedules',
  icon: 'calendar-days',
  headline: (_, t) => t('controls.headlines.schedules'),
  rows: [
    scheduledCharging,
    scheduledDeparture,
    chargeSchedules,
    preconditionSchedules,
  ],
};
