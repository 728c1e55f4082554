import type { Sample } from '../../types/sample';
import { SPEED_BAND_KMH } from '../../types/summary';
import { HOUR } from '../../utils/clock';
import { clamp } from '../../utils/numbers';

/** It also takes any faster speed, so that a wild reading adds no bands. */
const TOP_BAND = 12;

export interface Energy {
  usedKwh: number;
  regenKwh: number;
  bands: [km: number, kwh: number][];
}

/** Counts a sample's power as lasting for `ms`. */
export function addToEnergy(
  energy: Energy,
  { powerKw, speedKmh }: Sample,
  ms: number,
) {
  if (powerKw === undefined) {
    return;
  }
  const hours = ms / HOUR;
  const usedKwh = Math.max(powerKw, 0) * hours;
  energy.usedKwh += usedKwh;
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
  band[1] += usedKwh;
}
