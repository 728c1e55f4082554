import type { Reading, Schedule } from '../../types/reading';
import type { ChargeCurrent } from '../../types/sample';
import { toPosition } from '../../utils/geo';
import { present, type Fields } from '../fields';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

export const battery = (charge: Fields): Reading['battery'] =>
  present({
    level: charge.number('battery_level'),
    usableLevel: charge.number('usable_battery_level'),
    ratedRangeKm: charge.km('battery_range'),
    // Some firmware leaves the estimate stuck at 0.
    estimatedRangeKm: charge.km('est_battery_range') || undefined,
    idealRangeKm: charge.km('ideal_battery_range'),
    heaterOn: charge.flag('battery_heater_on'),
    chargeToMaxCount: charge.number('max_range_charge_counter'),
  });

function current(charge: Fields): ChargeCurrent | undefined {
  const fast = charge.flag('fast_charger_present');
  if (fast === undefined || charge.text('charging_state') === 'Disconnected') {
    return undefined;
  }
  return fast ? 'DC' : 'AC';
}

export function charging(charge: Fields): Reading['charging'] {
  const hoursToFull = charge.number('time_to_full_charge');
  return present({
    state: charge.text('charging_state'),
    limit: charge.number('charge_limit_soc'),
    current: current(charge),
    powerKw: charge.number('charger_power'),
    volts: charge.number('charger_voltage'),
    amps: charge.number('charger_actual_current'),
    phases: charge.number('charger_phases'),
    requestedAmps: charge.number('charge_current_request'),
    maxAmps: charge.number('charge_current_request_max'),
    energyAddedKwh: charge.number('charge_energy_added'),
    rangeAddedKm: charge.km('charge_miles_added_rated'),
    minutesToFull:
      charge.number('minutes_to_full_charge') ??
      (hoursToFull && Math.round(hoursToFull * 60)),
    portOpen: charge.flag('charge_port_door_open'),
  });
}

function schedule(entry: Fields): Schedule[] {
  const id = entry.id('id');
  if (!id) {
    return [];
  }
  const dayBits = entry.number('days_of_week') ?? 0;
  const minute = (edge: 'start' | 'end') =>
    entry.flag(`${edge}_enabled`) ? entry.number(`${edge}_time`) : undefined;
  return [
    {
      id,
      enabled: entry.flag('enabled') ?? false,
      oneTime: entry.flag('one_time') ?? false,
      days: WEEK.filter(day => Math.floor(dayBits / 2 ** day) % 2 === 1),
      startMinute: minute('start'),
      endMinute: minute('end') ?? entry.number('precondition_time'),
      place: toPosition(entry.number('latitude'), entry.number('longitude')),
    },
  ];
}

export function schedules(charge: Fields, data: Fields): Reading['schedules'] {
  const weekdaysOnly = (name: string) =>
    charge.choice(name, { weekdays: true, all_week: false });
  const list = (group: string, name: string) =>
    data.group(group).list(name)?.flatMap(schedule);
  return present({
    mode: charge.choice('scheduled_charging_mode', {
      off: 'off',
      startat: 'startAt',
      departby: 'departBy',
    }),
    startMinute:
      charge.number('scheduled_charging_start_time_minutes') ??
      charge.number('scheduled_charging_start_time_app'),
    departureMinute: charge.number('scheduled_departure_time_minutes'),
    preconditioning: charge.flag('preconditioning_enabled'),
    preconditioningWeekdaysOnly: weekdaysOnly('preconditioning_times'),
    offPeak: charge.flag('off_peak_charging_enabled'),
    offPeakWeekdaysOnly: weekdaysOnly('off_peak_charging_times'),
    offPeakEndMinute: charge.number('off_peak_hours_end_time'),
    charge: list('charge_schedule_data', 'charge_schedules'),
    precondition: list(
      'preconditioning_schedule_data',
      'precondition_schedules',
    ),
  });
}
