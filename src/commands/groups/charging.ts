import type { Reading } from '../../types/reading';
import { isKnown } from '../../utils/numbers';
import { command, either, type Group, type StateWord } from '../command';

const LOWEST_AMPS = 5;

const CHARGE_STATES: Record<string, StateWord> = {
  Starting: 'charging',
  Charging: 'charging',
  Stopped: 'stopped',
  Complete: 'complete',
  NoPower: 'noPower',
  Disconnected: 'unplugged',
};

const chargeState = (reading: Reading) =>
  CHARGE_STATES[reading.charging.state ?? ''];

const portState = (reading: Reading) =>
  either(reading.charging.portOpen, 'open', 'closed');

const highestAmps = (reading?: Reading) =>
  Math.max(LOWEST_AMPS, reading?.charging.maxAmps ?? 0);

const openPort = command({
  id: 'openPort',
  icon: 'plug',
  state: portState,
  leadsTo: 'open',
  name: 'charge_port_door_open',
});

const closePort = command({
  id: 'closePort',
  icon: 'plug-circle-xmark',
  applies: reading => reading?.equipment.motorizedChargePort !== false,
  state: portState,
  leadsTo: 'closed',
  name: 'charge_port_door_close',
});

const startCharge = command({
  id: 'startCharge',
  icon: 'bolt',
  state: chargeState,
  name: 'charge_start',
});

const stopCharge = command({
  id: 'stopCharge',
  icon: 'stop',
  name: 'charge_stop',
});

const chargeLimit = command({
  id: 'chargeLimit',
  icon: 'battery-three-quarters',
  params: {
    percent: {
      kind: 'range',
      quantity: 'percent',
      limits: () => ({ min: 50, max: 100 }),
      trackFrom: 0,
    },
  },
  present: reading => ({ percent: reading.charging.limit }),
  name: 'set_charge_limit',
  body: ({ percent }) => ({ percent: Math.round(percent) }),
});

const chargeAmps = command({
  id: 'chargeAmps',
  icon: 'gauge',
  params: {
    amps: {
      kind: 'range',
      quantity: 'current',
      limits: (reading?: Reading) => ({
        min: LOWEST_AMPS,
        max: highestAmps(reading),
      }),
    },
  },
  applies: reading => highestAmps(reading) > LOWEST_AMPS,
  present: reading => ({ amps: reading.charging.requestedAmps }),
  name: 'set_charging_amps',
  body: ({ amps }) => ({ charging_amps: Math.round(amps) }),
});

export const charging: Group = {
  id: 'charging',
  icon: 'bolt',
  headline: (reading, t, format) =>
    isKnown(reading?.battery.level) &&
    t('controls.headlines.battery', {
      value: format.text('percent', reading.battery.level),
    }),
  rows: [
    [openPort, closePort],
    [startCharge, stopCharge],
    chargeLimit,
    chargeAmps,
  ],
};
