import type { Maybe } from '../../types/common';
import type { RecordingKind } from '../../types/recording';
import type { Sample } from '../../types/sample';
import { isCharging, isGap, isParked, MIN_MOVEMENT_KM } from '../steps';
import { addToCharge, type Charge } from './charge';
import { agrees, type Gauges } from './gauges';
import { normalizeParkedSample } from './parkedSample';
import { addToTotals, emptyTotals, type Totals } from './totals';

/** A smaller charge gives too rough a ratio, as range added comes in half miles. */
const LEAST_CHARGE_KWH = 5;

/** The car's kWh per rated km, from its count of the last charge. */
const computeKwhPerRatedKm = (
  energyAddedKwh: Maybe<number>,
  rangeAddedKm: Maybe<number>,
): number | undefined =>
  energyAddedKwh && rangeAddedKm && energyAddedKwh >= LEAST_CHARGE_KWH
    ? energyAddedKwh / rangeAddedKm
    : undefined;

/** All that the statistics need to remember, as plain data of a bounded size. */
export interface Tally {
  kind: RecordingKind;
  /** Whether a sample has been in gear, or charging. */
  begun: boolean;
  /** From the start of the drive or charge to the latest sample. */
  running: Totals;
  /** While the car stands: `running` as it was at the stop's first sample. */
  stopped?: Totals;
  gauges: Gauges;
  kwhPerRatedKm?: number;
  charge: Charge;
}

export const emptyTally = (kind: RecordingKind): Tally => ({
  kind,
  begun: false,
  running: emptyTotals(),
  gauges: {},
  charge: { byQuarterKwh: [] },
});

/** A stop seen on the stream takes its exact readings from the first poll after it. */
function sharpenStop(stopped: Totals, poll: Sample) {
  const frame = stopped.last;
  if (!frame?.coarse || poll.coarse || poll.odometerKm === undefined) {
    return;
  }
  for (const gauge of ['odometerKm', 'ratedRangeKm'] as const) {
    const exact = poll[gauge];
    if (exact !== undefined && agrees(gauge, frame[gauge] ?? NaN, exact)) {
      stopped[gauge].last = exact;
    }
  }
  frame.coarse = false;
}

/** Whether the odometer proves that the car moved since the last sample, as in a gap. */
const hasMoved = ({ odometerKm }: Totals, sample: Sample): boolean =>
  (sample.odometerKm ?? NaN) - (odometerKm.last ?? NaN) > MIN_MOVEMENT_KM;

/** Returns the sample as it was counted. */
export function addToTally(tally: Tally, rawSample: Sample): Sample {
  const isDrive = tally.kind === 'drive';
  const sample = isDrive ? normalizeParkedSample(rawSample) : rawSample;
  const active = isDrive ? !isParked(sample) : isCharging(sample);
  const hasMovedUnobserved =
    isDrive && !active && hasMoved(tally.running, sample);
  if (!tally.begun && active) {
    const parked = tally.running.last;
    tally.begun = true;
    tally.running = emptyTotals();
    if (isDrive && parked && !isGap(parked, sample)) {
      addToTotals(tally.running, parked, tally);
    }
  } else if (!tally.begun && !tally.stopped && !hasMovedUnobserved) {
    tally.running = emptyTotals();
  }

  const before = tally.running.last;
  addToTotals(tally.running, sample, tally);
  if (tally.begun && !isDrive) {
    addToCharge(tally.charge, before ?? sample, sample, tally.running.power);
  }
  if (!tally.stopped || tally.kwhPerRatedKm === undefined) {
    tally.kwhPerRatedKm =
      computeKwhPerRatedKm(sample.energyAddedKwh, sample.rangeAddedKm) ??
      tally.kwhPerRatedKm;
  }

  if (active) {
    tally.stopped = undefined;
  } else if (tally.stopped && !hasMovedUnobserved) {
    sharpenStop(tally.stopped, sample);
  } else if (tally.begun || hasMovedUnobserved) {
    tally.stopped = JSON.parse(JSON.stringify(tally.running));
  }
  return sample;
}
