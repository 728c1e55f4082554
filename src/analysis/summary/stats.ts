import type { Maybe } from '../../types/common';
import type {
  ChargeStats,
  DriveStats,
  RecordingStats,
} from '../../types/summary';
import { HOUR, SECOND } from '../../utils/clock';
import { isKnown, round } from '../../utils/numbers';
import { changeOf, isDense, meanOf, type Ends } from './accumulators';
import { splitByQuarter } from './charge';
import { getMeteredFraction } from './energy';
import type { Tally } from './tally';
import type { Totals } from './totals';

/** Over a shorter distance, consumption means nothing. */
export const LEAST_KM = 0.1;

/** Below this fraction of the distance with power readings, summed power is incomplete. */
const MIN_METERED_FRACTION = 0.99;

/** Above this fraction of the time in long steps, a streamed drive counts as partly polled. */
const MAX_SPARSE_FRACTION = 0.1;

/** Finer than anything shown, and short in the JSON that every list row parses. */
const short = (value: number) => round(value, 5);

/** Missing inputs are NaN in the sums below, and come out here as null. */
const figure = (value: Maybe<number>) => (isKnown(value) ? short(value) : null);

const durationMs = ({ fromT = NaN, last }: Totals) => (last?.t ?? NaN) - fromT;

const NO_DRIVE: DriveStats = {
  distanceKm: null,
  avgSpeed: null,
  maxSpeed: null,
  energyUsedKwh: null,
  energyRegenKwh: null,
  energyNetKwh: null,
  coveredKm: null,
  whPerKm: null,
  climbM: null,
  descentM: null,
};

const NO_CHARGE: ChargeStats = { energyAddedKwh: null, current: null };

/** NaN where the recording spans time and `ends` has fewer than two readings. */
const measureChange = (ends: Ends, totals: Totals): number =>
  ends.hasInterval || durationMs(totals) === 0 ? (changeOf(ends) ?? NaN) : NaN;

function driveStats(totals: Totals, { kwhPerRatedKm }: Tally): DriveStats {
  const { energy, climb, speed, hasDrivingSpeed } = totals;
  const hasPower = totals.power.last !== undefined;
  const hasHeight = climb.levelM !== undefined;
  const dense = isDense(totals.pace);
  const meteredFraction = getMeteredFraction(energy);
  const isFullyMetered = meteredFraction >= MIN_METERED_FRACTION;
  const isPartlyPolled =
    totals.sparseMs > (durationMs(totals) - totals.gapMs) * MAX_SPARSE_FRACTION;

  const km = Math.max(measureChange(totals.odometerKm, totals), 0);
  const coveredKm = hasPower
    ? short(Math.max(km - totals.gapKm, 0) * meteredFraction)
    : NaN;
  const rangeLostKm =
    totals.chargedRangeKm - measureChange(totals.ratedRangeKm, totals);
  const netByPower = hasPower && dense && isFullyMetered && totals.gapMs === 0;
  const netKwh = netByPower
    ? energy.usedKwh - energy.regenKwh
    : rangeLostKm * (kwhPerRatedKm ?? NaN);

  return {
    distanceKm: figure(km),
    minSpeed: hasDrivingSpeed ? figure(speed.min) : null,
    avgSpeed: figure(km / (durationMs(totals) / HOUR)),
    maxSpeed: hasDrivingSpeed ? figure(speed.max) : null,
    energyUsedKwh: hasPower ? short(energy.usedKwh) : null,
    energyRegenKwh: hasPower ? short(energy.regenKwh) : null,
    energyApproximate:
      hasPower && (!dense || isPartlyPolled || !isFullyMetered),
    energyNetKwh: figure(netKwh),
    netFromRange: !netByPower && isKnown(netKwh),
    coveredKm: figure(coveredKm),
    whPerKm:
      coveredKm >= LEAST_KM ? short((energy.usedKwh * 1000) / coveredKm) : null,
    climbM: hasHeight ? short(climb.upM) : null,
    descentM: hasHeight ? short(climb.downM) : null,
    speedBands: energy.bands.map(band => [short(band[0]), short(band[1])]),
  };
}

function chargeStats(totals: Totals, tally: Tally): ChargeStats {
  const { addedKwh, estimated, byQuarterKwh, current } = tally.charge;
  const { fromT = 0, last } = totals;
  const total = figure(addedKwh);
  const parts =
    total !== null && last
      ? splitByQuarter(byQuarterKwh.map(short), total, fromT, last.t)
      : [];
  return {
    energyAddedKwh: total,
    addedEstimated: estimated ?? false,
    addedByQuarterKwh: parts.map(short),
    current: current ?? null,
    rangeStartKm: figure(totals.ratedRangeKm.first),
    rangeEndKm: figure(totals.ratedRangeKm.last),
    usableSocEnd: figure(totals.usableSoc.last),
    kwhPerRatedKm: figure(tally.kwhPerRatedKm),
  };
}

export function statsOf(tally: Tally): RecordingStats {
  const totals = tally.stopped ?? tally.running;
  const isDrive = tally.kind === 'drive';
  return {
    fromT: totals.fromT ?? null,
    toT: totals.last?.t ?? null,
    durationS: figure(durationMs(totals) / SECOND),
    gapS: totals.gapMs / SECOND,
    socStart: figure(totals.soc.first),
    socEnd: figure(totals.soc.last),
    odometerStartKm: figure(totals.odometerKm.first),
    odometerEndKm: figure(totals.odometerKm.last),
    startPosition: totals.position.first ?? null,
    endPosition: totals.position.last ?? null,
    outsideTempC: figure(meanOf(totals.outside)),
    minPowerKw: figure(totals.power.min),
    avgPowerKw: figure(meanOf(totals.power)),
    peakPowerKw: figure(totals.power.max),
    ...(isDrive ? driveStats(totals, tally) : NO_DRIVE),
    ...(isDrive ? NO_CHARGE : chargeStats(totals, tally)),
  };
}
