import { z } from 'zod';
import { clamp } from '../../../src/utils/numbers';
import { isAtLimit, setCharging } from '../battery';
import type { Car } from '../state';
import { apply, change, command, inPark, on } from './command';

/** A finished charge goes on once its limit is raised. */
function setLimit(car: Car, percent: number, alreadySo?: string) {
  const chargeLimit = clamp(percent, 50, 100);
  const refusal = change(car, { chargeLimit }, alreadySo);
  if (car.state.chargingState === 'Complete' && !isAtLimit(car)) {
    setCharging(car, 'Charging');
  }
  return refusal;
}

export const chargingCommands = {
  charge_port_door_open: command(
    {},
    car => apply(car, { portOpen: true }),
    inPark,
  ),
  charge_port_door_close: command({}, car =>
    car.state.cable
      ? 'cable connected'
      : change(car, { portOpen: false }, 'already closed'),
  ),
  charge_start: command({}, car => {
    if (!car.state.cable) {
      return 'disconnected';
    }
    if (car.state.chargingState === 'Charging') {
      return 'is_charging';
    }
    return isAtLimit(car) ? 'complete' : setCharging(car, 'Charging');
  }),
  charge_stop: command({}, car =>
    car.state.chargingState === 'Charging'
      ? setCharging(car, 'Stopped')
      : 'not_charging',
  ),
  charge_standard: command({}, car => setLimit(car, 90, 'already_standard')),
  charge_max_range: command({}, car => setLimit(car, 100, 'already_max_range')),
  set_charge_limit: command({ percent: z.int() }, (car, { percent }) =>
    setLimit(car, percent),
  ),
  set_low_power_mode: command({ enable: on }, (car, { enable }) =>
    apply(car, { lowPowerMode: enable }),
  ),
  keep_accessory_power_mode: command({ enable: on }, (car, { enable }) =>
    apply(car, { accessoryPower: enable }),
  ),
  set_charging_amps: command({ charging_amps: z.int() }, (car, body) =>
    apply(car, { amps: clamp(body.charging_amps, 1, car.profile.maxAmps) }),
  ),
};
