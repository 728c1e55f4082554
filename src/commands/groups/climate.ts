import type { Reading } from '../../types/reading';
import { isKnown, round } from '../../utils/numbers';
import { command, type CarFacts, type Group } from '../command';
import { choice, flag, type RangeParam } from '../params';
import { autoSeats, seatCoolers } from './seats';

/** In the order of the car's own numbers for them. */
const KEEPER_MODES = ['off', 'keep', 'dog', 'camp'] as const;
const OVERHEAT_LEVELS = ['low', 'medium', 'high'] as const;

const celsius: RangeParam = {
  kind: 'range',
  quantity: 'temperature',
  limits: () => ({ min: 15, max: 28 }),
};

const bothSides = (driver: number, passenger: number) => ({
  driver_temp: round(driver, 1),
  passenger_temp: round(passenger, 1),
});

const endsDogMode = ({ reading }: CarFacts) =>
  reading?.climate.keeperMode === 'dog' && 'dogModeOff';

export const climatePower = command({
  id: 'climate',
  icon: 'fan',
  params: { on: flag },
  present: reading => ({ on: reading.climate.on }),
  confirm: ({ on }, car) => !on && endsDogMode(car),
  needsFreshReading: ({ on }) => !on,
  name: 'auto_conditioning_start',
  offName: 'auto_conditioning_stop',
});

const temperature = command({
  id: 'temperature',
  icon: 'temperature-half',
  params: { tempC: celsius },
  present: reading => ({ tempC: reading.climate.driverTempC }),
  name: 'set_temps',
  body: ({ tempC }) => bothSides(tempC, tempC),
});

const passengerTemperature = command({
  id: 'passengerTemperature',
  icon: 'temperature-half',
  params: { tempC: celsius },
  // The car takes both sides at once, so the driver's must be known.
  applies: reading => reading?.climate.driverTempC !== undefined,
  present: reading => ({ tempC: reading.climate.passengerTempC }),
  needsFreshReading: () => true,
  name: 'set_temps',
  body: ({ tempC }, { reading }) =>
    bothSides(reading?.climate.driverTempC ?? tempC, tempC),
});

const defrost = command({
  id: 'defrost',
  icon: 'icicles',
  params: { on: flag },
  present: reading => ({ on: reading.climate.defrost }),
  name: 'set_preconditioning_max',
  body: ({ on }) => ({ on, manual_override: false }),
});

const keeper = command({
  id: 'keeper',
  icon: 'paw',
  params: { mode: choice(KEEPER_MODES) },
  applies: reading => !reading || reading.climate.keeperMode,
  present: reading => ({ mode: reading.climate.keeperMode }),
  confirm: ({ mode }, car) => mode !== 'dog' && endsDogMode(car),
  needsFreshReading: ({ mode }) => mode !== 'dog',
  name: 'set_climate_keeper_mode',
  body: ({ mode }) => ({
    climate_keeper_mode: KEEPER_MODES.indexOf(mode),
  }),
});

const overheat = command({
  id: 'overheat',
  icon: 'sun',
  params: {
    mode: {
      ...choice(['off', 'fanOnly', 'on']),
      lacking: ({ equipment }: Reading) =>
        equipment.overheatFanOnly === false && 'fanOnly',
    },
  },
  applies: reading => reading?.climate.overheatProtection,
  present: reading => ({ mode: reading.climate.overheatProtection }),
  confirm: ({ mode }) => mode === 'off' && 'overheatOff',
  name: 'set_cabin_overheat_protection',
  body: ({ mode }) => ({
    on: mode !== 'off',
    fan_only: mode === 'fanOnly',
  }),
});

const overheatLevel = command({
  id: 'overheatLevel',
  icon: 'temperature-high',
  params: {
    level: {
      ...choice(OVERHEAT_LEVELS),
      temperaturesC: { low: 30, medium: 35, high: 40 },
    },
  },
  applies: reading => reading?.equipment.overheatLevel,
  present: reading => ({ level: reading.climate.overheatLevel }),
  name: 'set_cop_temp',
  body: ({ level }) => ({ cop_temp: OVERHEAT_LEVELS.indexOf(level) }),
});

const bioweapon = command({
  id: 'bioweapon',
  icon: 'biohazard',
  params: { on: flag },
  applies: reading => reading?.climate.bioweapon !== undefined,
  present: reading => ({ on: reading.climate.bioweapon }),
  name: 'set_bioweapon_mode',
  body: ({ on }) => ({ on, manual_override: false }),
});

export const climate: Group = {
  id: 'climate',
  icon: 'fan',
  headline: (reading, t, format) =>
    isKnown(reading?.climate.insideTempC) &&
    t('controls.headlines.inside', {
      value: format.text('temperature', reading.climate.insideTempC),
    }),
  rows: [climatePower, temperature],
};

export const moreClimate: Group = {
  id: 'moreClimate',
  icon: 'snowflake',
  headline: (_, t) => t('controls.headlines.moreClimate'),
  rows: [
    defrost,
    keeper,
    passengerTemperature,
    seatCoolers,
    ...autoSeats,
    overheat,
    overheatLevel,
    bioweapon,
  ],
};
