import type { Vehicle, VehicleModel } from '../types/vehicle';

const MODELS: Record<string, VehicleModel> = {
  S: 'S',
  3: '3',
  X: 'X',
  Y: 'Y',
  C: 'Cybertruck',
};

const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_YEAR = 2010;
const REFRESH_YEAR = 2021;

export const isVin = (text: string): boolean =>
  /^[A-HJ-NPR-Z0-9]{17}$/.test(text);

const modelOfVin = (vin: string): VehicleModel =>
  MODELS[vin.charAt(3)] ?? 'other';

function modelYearOfVin(vin: string): number | null {
  const index = YEAR_CODES.indexOf(vin[9] ?? '?');
  return index < 0 ? null : FIRST_YEAR + index;
}

/** Only a Model S or X from before the 2021 refresh takes plain commands. */
function vinNeedsSigning(vin: string): boolean {
  const year = modelYearOfVin(vin) ?? Infinity;
  const oldMotor = /[1-4]/.test(vin.charAt(7));
  const early = year < REFRESH_YEAR || (year === REFRESH_YEAR && oldMotor);
  return !(early && ['S', 'X'].includes(modelOfVin(vin)));
}

/** All that a VIN tells of a car, which is on no account so far. */
export const vehicleFromVin = (vin: string): Vehicle => ({
  vin,
  id: null,
  streamId: null,
  displayName: null,
  model: modelOfVin(vin),
  modelYear: modelYearOfVin(vin),
  state: 'offline',
  needsSigning: vinNeedsSigning(vin),
  lastSeenAt: null,
});

/** Whether the car is on the signed-in account, and not just in the history. */
export const isListed = (vehicle: Vehicle): boolean => vehicle.id !== null;

/** The car as the history alone knows it. */
export const unlisted = (vehicle: Vehicle): Vehicle => ({
  ...vehicle,
  id: null,
  streamId: null,
  state: 'offline',
});
