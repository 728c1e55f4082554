import type { Position } from '../../types/common';
import type { RecordingKind } from '../../types/recording';
import type { Sample } from '../../types/sample';
import { toPosition } from '../../utils/geo';
import { isGap } from '../steps';
import {
  addToClimb,
  addToEnds,
  addToPace,
  addToSpread,
  changeOf,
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
  gapMs: number;
  gapKm: number;
  /** A gap has passed since the odometer was last read. */
  gapOpen: boolean;
  soc: Ends;
  usableSoc: Ends;
  odometerKm: Ends;
  ratedRangeKm: Ends;
  position: Ends<Position>;
  speed: Spread;
  power: Spread;
  outside: Spread;
  energy: Energy;
  climb: Climb;
}

export const emptyTotals = (): Totals => ({
  pace: { lead: 0, longestShortMs: 0 },
  gapMs: 0,
  gapKm: 0,
  gapOpen: false,
  soc: {},
  usableSoc: {},
  odometerKm: {},
  ratedRangeKm: {},
  position: {},
  speed: emptySpread(),
  power: emptySpread(),
  outside: emptySpread(),
  energy: { usedKwh: 0, regenKwh: 0, bands: [] },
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

export function addToTotals(
  totals: Totals,
  sample: Sample,
  { kind, gauges }: { kind: RecordingKind; gauges: Gauges },
) {
  const ms = totals.last ? addStep(totals, totals.last, sample) : 0;
  const powerKw = kind === 'drive' ? sample.powerKw : sample.chargerPowerKw;
  totals.fromT ??= sample.t;
  totals.last = sample;
  addOdometer(totals, readGauge(gauges, 'odometerKm', sample));
  addToEnds(totals.ratedRangeKm, readGauge(gauges, 'ratedRangeKm', sample));
  addToEnds(totals.soc, sample.soc);
  addToEnds(totals.usableSoc, sample.usableSoc);
  addToEnds(totals.position, toPosition(sample.lat, sample.lon));
  addToSpread(totals.speed, sample.speedKmh, ms);
  addToSpread(totals.power, powerKw, ms);
  addToSpread(totals.outside, sample.outsideTempC, ms);
  addToClimb(totals.climb, sample.elevationM);
}
