import type { Sample } from '../../types/sample';
import { SPEED_BAND_KMH } from '../../types/summary';
import { HOUR } from '../../utils/clock';
import { clamp, sum } from '../../utils/numbers';

/** It also takes any faster speed, so that a wild reading adds no bands. */
const TOP_BAND = 12;

export interface Energy {
  usedKwh: number;
  regenKwh: number;
  bands: [km: number, kwh: number][];
  /** Speed × time over the samples that have no `powerKw`. */
  unmeteredKm: number;
}

/** Counts a sample's power as lasting for `ms`. */
export function addToEnergy(
  energy: Energy,
  { powerKw, speedKmh }: Sample,
  ms: number,
) {
  const hours = ms / HOUR;
  if (powerKw === undefined) {
    energy.unmeteredKm += Math.abs(speedKmh ?? 0) * hours;
    return;
  }
  energy.usedKwh += Math.max(powerKw, 0) * hours;
  energy.regenKwh += Math.max(-powerKw, 0) * hours;
  if (speedKmh === undefined) {
    return;
  }
  const index = clamp(Math.floor(speedKmh / SPEED_BAND_KMH), 0, TOP_BAND);
  let band;
  while (!(band = energy.bands[index])) {
    energy.bands.push([0, 0]);
  }
  band[0] += Math.abs(speedKmh) * hours;
  band[1] += powerKw * hours;
}

/** The fraction of the distance outside gaps that has power readings, from 0 to 1. */
export function getMeteredFraction({ bands, unmeteredKm }: Energy): number {
  const meteredKm = sum(bands.map(([km]) => km));
  return unmeteredKm > 0 ? meteredKm / (meteredKm + unmeteredKm) : 1;
}
