import type { Reading } from '../../types/reading';
import { present, type Fields } from '../fields';

/** Reads a value per corner, given the letters that name its row and side. */
const corners = <T>(
  read: (row: string, side: string) => T | undefined,
  [left, right] = ['l', 'r'],
) =>
  present({
    frontLeft: read('f', left),
    frontRight: read('f', right),
    rearLeft: read('r', left),
    rearRight: read('r', right),
  });

export function body(state: Fields, config: Fields): Reading['body'] {
  // Doors and windows are named for the driver's side and the passenger's.
  const sides: [string, string] = config.flag('rhd') ? ['p', 'd'] : ['d', 'p'];
  return present({
    locked: state.flag('locked'),
    doors: corners((row, side) => state.flag(side + row), sides),
    windows: corners((row, side) => state.flag(`${row}${side}_window`), sides),
    frontTrunk: state.flag('ft'),
    rearTrunk: state.flag('rt'),
    sunroof: state.flag('sun_roof_percent_open'),
  });
}

export function parseSecurity(state: Fields): Reading['security'] {
  const limit = state.group('speed_limit_mode');
  return present({
    sentry: state.flag('sentry_mode'),
    valet: state.flag('valet_mode'),
    keylessStart: state.flag('remote_start'),
    speedLimitOn: limit.flag('active'),
    speedLimitKmh: limit.km('current_limit_mph'),
    speedLimitMinKmh: limit.km('min_limit_mph'),
    speedLimitMaxKmh: limit.km('max_limit_mph'),
    speedLimitPinSet: limit.flag('pin_code_set'),
  });
}

export const tyres = (state: Fields): Reading['tyres'] =>
  present({
    // A sensor that has not reported yet reads 0.
    pressureBar: corners(
      (row, side) => state.number(`tpms_pressure_${row}${side}`) || undefined,
    ),
    warning: corners(
      (row, side) =>
        state.flag(`tpms_hard_warning_${row}${side}`) ||
        state.flag(`tpms_soft_warning_${row}${side}`),
    ),
    recommendedFrontBar: state.number('tpms_rcp_front_value'),
    recommendedRearBar: state.number('tpms_rcp_rear_value'),
  });

export function software(state: Fields): Reading['software'] {
  const update = state.group('software_update');
  return present({
    // A build hash follows the version.
    version: state.text('car_version')?.split(' ')[0],
    // With no update under way, the car reports leftovers such as "1 % installed".
    ...(update.text('status') && {
      updateStatus: update.text('status'),
      updateVersion: update.text('version'),
      downloadPercent: update.number('download_perc'),
      installPercent: update.number('install_perc'),
    }),
  });
}

export const openers = (state: Fields): Reading['openers'] =>
  present({
    count: state.number('homelink_device_count'),
    nearby: state.flag('homelink_nearby'),
  });

export const parseEquipment = (
  config: Fields,
  state: Fields,
  cabin: Fields,
): Reading['equipment'] =>
  present({
    sunroof: config.flag('sun_roof_installed'),
    seatCooling: config.flag('has_seat_cooling'),
    rearSeatHeaters: config.flag('rear_seat_heaters'),
    remoteTrunks: config.flag('can_actuate_trunks'),
    motorizedChargePort: config.flag('motorized_charge_port'),
    navigation: config.flag('can_accept_navigation_requests'),
    sentry: state.flag('sentry_mode_available'),
    keylessStart: state.flag('remote_start_supported'),
    overheatFanOnly: cabin.flag('supports_fan_only_cabin_overheat_protection'),
    overheatLevel: config.flag('cop_user_set_temp_supported'),
  });
