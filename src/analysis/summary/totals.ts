import type { Position } from '../../types/common';
import type { RecordingKind } from '../../types/recording';
import type { Sample } from '../../types/sample';
import { toPosition } from '../../utils/geo';
import { isCharging, isGap, isParked } from '../steps';
import {
  addToClimb,
  addToEnds,
  addToPace,
  addToSpread,
  changeOf,
  DENSE_MS,
  emptySpread,
  type Climb,
  type Ends,
  type Pace,
  type Spread,
} from './accumulators';
import { addToEnergy, type Energy } from './energy';
import { readGauge, type Gauges } from './gauges';

/** The sums over one stretch of samples. */
export interface Totals {
  fromT?: number;
  last?: Sample;
  pace: Pace;
  /** Time in gear, outside gaps, in steps longer than `DENSE_MS`. */
  sparseMs: number;
  gapMs: number;
  gapKm: number;
  /** A gap has passed since the odometer was last read. */
  gapOpen: boolean;
  soc: Ends;
  usableSoc: Ends;
  odometerKm: Ends;
  ratedRangeKm: Ends;
  /** The part of the change in `ratedRangeKm` that came from a charger. */
  chargedRangeKm: number;
  position: Ends<Position>;
  speed: Spread;
  /** False while `speed` holds only the zeros of parked samples. */
  hasDrivingSpeed: boolean;
  power: Spread;
  outside: Spread;
  energy: Energy;
  climb: Climb;
}

export const emptyTotals = (): Totals => ({
  pace: { lead: 0, longestShortMs: 0 },
  sparseMs: 0,
  gapMs: 0,
  gapKm: 0,
  gapOpen: false,
  soc: {},
  usableSoc: {},
  odometerKm: {},
  ratedRangeKm: {},
  chargedRangeKm: 0,
  position: {},
  speed: emptySpread(),
  hasDrivingSpeed: false,
  power: emptySpread(),
  outside: emptySpread(),
  energy: { usedKwh: 0, regenKwh: 0, bands: [], unmeteredKm: 0 },
  climb: { upM: 0, downM: 0 },
});

/** Gives the milliseconds that count, which are none in a gap. */
function addStep(totals: Totals, before: Sample, after: Sample): number {
  const stepMs = after.t - before.t;
  addToPace(totals.pace, stepMs);
  if (isGap(before, after)) {
    totals.gapMs += stepMs;
    totals.gapOpen = true;
    return 0;
  }
  if (stepMs > DENSE_MS && !isParked(after)) {
    totals.sparseMs += stepMs;
  }
  addToEnergy(totals.energy, before, stepMs / 2);
  addToEnergy(totals.energy, after, stepMs / 2);
  return stepMs;
}

function addOdometer(totals: Totals, km: number | undefined) {
  if (totals.gapOpen && km !== undefined) {
    totals.gapKm += changeOf({ first: totals.odometerKm.last, last: km }) ?? 0;
    totals.gapOpen = false;
  }
  addToEnds(totals.odometerKm, km);
}

function addRatedRange(
  totals: Totals,
  km: number | undefined,
  isChargingStep: boolean,
) {
  if (isChargingStep) {
    const changeKm = changeOf({ first: totals.ratedRangeKm.last, last: km });
    totals.chargedRangeKm += Math.max(changeKm ?? 0, 0);
  }
  addToEnds(totals.ratedRangeKm, km);
}

export function addToTotals(
  totals: Totals,
  sample: Sample,
  { kind, gauges }: { kind: RecordingKind; gauges: Gauges },
) {
  const ms = totals.last ? addStep(totals, totals.last, sample) : 0;
  const powerKw = kind === 'drive' ? sample.powerKw : sample.chargerPowerKw;
  const isChargingStep =
    isCharging(sample) || isCharging(totals.last ?? sample);
  totals.fromT ??= sample.t;
  totals.last = sample;
  addOdometer(totals, readGauge(gauges, 'odometerKm', sample));
  addRatedRange(
    totals,
    readGauge(gauges, 'ratedRangeKm', sample),
    isChargingStep,
  );
  addToEnds(totals.soc, sample.soc);
  addToEnds(totals.usableSoc, sample.usableSoc);
  addToEnds(totals.position, toPosition(sample.lat, sample.lon));
  addToSpread(totals.speed, sample.speedKmh, ms);
  totals.hasDrivingSpeed ||= sample.speedKmh !== undefined && !isParked(sample);
  addToSpread(totals.power, powerKw, ms);
  addToSpread(totals.outside, sample.outsideTempC, ms);
  addToClimb(totals.climb, sample.elevationM);
}
