import type { Sample } from '../../types/sample';
import { isCharging, isParked } from '../steps';

/**
 * A parked car omits `speedKmh`, which is 0. At a charger it reports negative
 * `powerKw`, which is not regeneration. Other samples are returned unchanged.
 */
export function normalizeParkedSample(sample: Sample): Sample {
  if (!isParked(sample)) {
    return sample;
  }
  const parked = { ...sample, speedKmh: sample.speedKmh ?? 0 };
  // Stream frames have no `chargingState`, so the sign of their power decides.
  const drawsFromCharger =
    (sample.powerKw ?? 0) < 0 && (sample.coarse || isCharging(sample));
  return drawsFromCharger
    ? { ...parked, powerKw: 0, chargingState: 'Charging' }
    : parked;
}
