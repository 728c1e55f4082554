import type { Reading } from '../../types/reading';
import { round } from '../../utils/numbers';
import { fromMetric, toMetric } from '../../utils/units';
import { command, either, type Group } from '../command';
import { flag, pin, whenOn } from '../params';

const pinToTurnOn = { on: flag, pin: { ...pin, when: whenOn } };

const hasSpeedLimit = (reading?: Reading) =>
  reading?.security.speedLimitOn !== undefined;

const keylessStart = command({
  id: 'keylessStart',
  icon: 'power-off',
  applies: reading => reading?.equipment.keylessStart !== false,
  state: ({ security }) => either(security.keylessStart, 'ready', 'inactive'),
  confirm: () => 'keylessStart',
  name: 'remote_start_drive',
});

const valet = command({
  id: 'valet',
  icon: 'user-tie',
  params: pinToTurnOn,
  present: ({ security }) => ({ on: security.valet }),
  confirm: ({ on }) => !on && 'valetOff',
  name: 'set_valet_mode',
  body: values => ({ on: values.on, password: values.pin }),
});

const speedLimit = command({
  id: 'speedLimit',
  icon: 'gauge-simple',
  params: { on: flag, pin },
  applies: hasSpeedLimit,
  present: ({ security }) => ({ on: security.speedLimitOn }),
  confirm: ({ on }) => !on && 'speedLimitOff',
  name: 'speed_limit_activate',
  offName: 'speed_limit_deactivate',
  body: values => ({
    pin: values.pin,
  }),
});

const topSpeed = command({
  id: 'topSpeed',
  icon: 'gauge-high',
  params: {
    speedKmh: {
      kind: 'range',
      quantity: 'speed',
      limits: (reading?: Reading) => ({
        min: reading?.security.speedLimitMinKmh ?? toMetric(50, 'mph'),
        max: reading?.security.speedLimitMaxKmh ?? toMetric(90, 'mph'),
      }),
    },
  },
  applies: hasSpeedLimit,
  present: ({ security }) => ({ speedKmh: security.speedLimitKmh }),
  name: 'speed_limit_set_limit',
  body: ({ speedKmh }) => ({
    limit_mph: round(fromMetric(speedKmh, 'mph'), 2),
  }),
});

const pinToDrive = command({
  id: 'pinToDrive',
  icon: 'hashtag',
  params: pinToTurnOn,
  confirm: ({ on }) => !on && 'pinToDriveOff',
  name: 'set_pin_to_drive',
  body: values => ({ on: values.on, password: values.pin }),
});

const guest = command({
  id: 'guest',
  icon: 'user-clock',
  params: { on: flag },
  // Either way lifts a protection: guests need no PIN, and have fewer rights.
  confirm: ({ on }) => (on ? 'guestOn' : 'guestOff'),
  name: 'guest_mode',
  body: ({ on }) => ({ enable: on }),
});

const clearValetPin = command({
  id: 'clearValetPin',
  icon: 'eraser',
  confirm: () => 'clearPin',
  name: 'reset_valet_pin',
});

const clearSpeedLimitPin = command({
  id: 'clearSpeedLimitPin',
  icon: 'eraser',
  params: { pin },
  applies: reading => reading?.security.speedLimitPinSet,
  confirm: () => 'clearPin',
  name: 'speed_limit_clear_pin',
  body: values => ({ pin: values.pin }),
});

const clearDrivePin = command({
  id: 'clearDrivePin',
  icon: 'eraser',
  confirm: () => 'clearPin',
  name: 'reset_pin_to_drive_pin',
});

export const drivers: Group = {
  id: 'drivers',
  icon: 'user-shield',
  headline: (_, t) => t('controls.headlines.drivers'),
  rows: [
    keylessStart,
    valet,
    speedLimit,
    topSpeed,
    pinToDrive,
    guest,
    clearValetPin,
    clearSpeedLimitPin,
    clearDrivePin,
  ],
};
