import type { Reading } from '../../types/reading';
import { round } from '../../utils/numbers';
import { fromMetric, toMetric } from '../../utils/units';
import { call, command, either, type Group } from '../command';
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
  request: () => call('remote_start_drive'),
});

const valet = command({
  id: 'valet',
  icon: 'user-tie',
  params: pinToTurnOn,
  present: ({ security }) => ({ on: security.valet }),
  confirm: ({ on }) => !on && 'valetOff',
  request: values =>
    call('set_valet_mode', { on: values.on, password: values.pin }),
});

const speedLimit = command({
  id: 'speedLimit',
  icon: 'gauge-simple',
  params: { on: flag, pin },
  applies: hasSpeedLimit,
  present: ({ security }) => ({ on: security.speedLimitOn }),
  confirm: ({ on }) => !on && 'speedLimitOff',
  request: values =>
    call(values.on ? 'speed_limit_activate' : 'speed_limit_deactivate', {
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
  request: ({ speedKmh }) =>
    call('speed_limit_set_limit', {
      limit_mph: round(fromMetric(speedKmh, 'mph'), 2),
    }),
});

const pinToDrive = command({
  id: 'pinToDrive',
  icon: 'hashtag',
  params: pinToTurnOn,
  confirm: ({ on }) => !on && 'pinToDriveOff',
  request: values =>
    call('set_pin_to_drive', { on: values.on, password: values.pin }),
});

const guest = command({
  id: 'guest',
  icon: 'user-clock',
  params: { on: flag },
  // Either way lifts a protection: guests need no PIN, and have fewer rights.
  confirm: ({ on }) => (on ? 'guestOn' : 'guestOff'),
  request: ({ on }) => call('guest_mode', { enable: on }),
});

const clearValetPin = command({
  id: 'clearValetPin',
  icon: 'eraser',
  confirm: () => 'clearPin',
  request: () => call('reset_valet_pin'),
});

const clearSpeedLimitPin = command({
  id: 'clearSpeedLimitPin',
  icon: 'eraser',
  params: { pin },
  applies: reading => reading?.security.speedLimitPinSet,
  confirm: () => 'clearPin',
  request: values => call('speed_limit_clear_pin', { pin: values.pin }),
});

const clearDrivePin = command({
  id: 'clearDrivePin',
  icon: 'eraser',
  confirm: () => 'clearPin',
  request: () => call('reset_pin_to_drive_pin'),
});

export const drivers: Group = {
  id: 'drivers',
  icon: 'user-shield',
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
