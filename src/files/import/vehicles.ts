import type { Vehicle } from '../../types/vehicle';
import { isVin, vehicleFromVin } from '../../utils/vin';

const MAX_NAME_LENGTH = 60;

/** Looser than `isVin`, because an anonymized VIN still tells two cars apart. */
export const parseVin = (text?: string): string | undefined =>
  text && /^[a-z0-9]{6,20}$/i.test(text) ? text.toUpperCase() : undefined;

/** Tessie names its archive after the VIN. */
export const findVinInFileName = (fileName: string): string | undefined =>
  fileName
    .toUpperCase()
    .split(/[^A-Z0-9]/)
    .find(word => isVin(word) && /[A-Z]/.test(word.slice(0, 3)));

export function createVehicle(vin: string, name = ''): Vehicle {
  const printableName = [...name.replace(/\s+/g, ' ')]
    .filter(character => character >= ' ')
    .slice(0, MAX_NAME_LENGTH)
    .join('');
  return { ...vehicleFromVin(vin), displayName: printableName || null };
}
