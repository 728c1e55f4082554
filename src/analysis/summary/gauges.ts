import type { Sample } from '../../types/sample';
import { KM_PER_MILE } from '../../utils/units';

/** The readings that a poll gives exactly and the stream only in these steps. */
const COARSE_STEP_KM = {
  odometerKm: 0.1 * KM_PER_MILE,
  ratedRangeKm: KM_PER_MILE,
};

export type Gauge = keyof typeof COARSE_STEP_KM;

/** The best that is known of each. */
export type Gauges = Pick<Sample, Gauge>;

/** Whether the stream would show `exact` as `coarse`, rounded or cut off. */
export function agrees(gauge: Gauge, coarse: number, exact: number): boolean {
  const steps = (exact - coarse) / COARSE_STEP_KM[gauge];
  return steps > -0.501 && steps < 0.999;
}

/** A coarse reading counts only once it contradicts the one before. */
export function readGauge(gauges: Gauges, gauge: Gauge, sample: Sample) {
  const known = gauges[gauge];
  const reading = sample[gauge];
  if (reading === undefined) {
    return undefined;
  }
  const isNews =
    !sample.coarse || known === undefined || !agrees(gauge, reading, known);
  return (gauges[gauge] = isNews ? reading : known);
}
