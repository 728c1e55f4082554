import type { Maybe } from '../../types/common';
import { isKnown } from '../../utils/numbers';
import type { FoundRecording } from './recordings';
import type { ImportTotals } from './types';

export const createTotals = (): ImportTotals => ({
  cars: [],
  newCount: 0,
  existingCount: 0,
});

const addKnown = (total: number | null, value: Maybe<number>) =>
  isKnown(value) ? (total ?? 0) + value : total;

export function addNewRecording(
  totals: ImportTotals,
  { vehicle, recording }: FoundRecording,
) {
  const { kind, startedAt, stats } = recording;
  let car = totals.cars.find(other => other.vehicle.vin === vehicle.vin);
  if (!car) {
    car = {
      vehicle,
      driveCount: 0,
      chargeCount: 0,
      distanceKm: null,
      energyAddedKwh: null,
      fromT: startedAt,
      toT: startedAt,
    };
    totals.cars.push(car);
  }
  totals.newCount += 1;
  car[kind === 'drive' ? 'driveCount' : 'chargeCount'] += 1;
  car.distanceKm = addKnown(car.distanceKm, stats?.distanceKm);
  car.energyAddedKwh = addKnown(car.energyAddedKwh, stats?.energyAddedKwh);
  car.toT = startedAt;
}
