import { isGap } from '../../../analysis/steps';
import type { Sample } from '../../../types/sample';
import type { RowJoiner } from '../types';

/** Rows with the same time are joined in this order. */
export const TESLAMATE_STREAMS = { parked: 0, drive: 1, charge: 2 };

/**
 * TeslaMate does not store the car's count of range added. This derives it from
 * the range gained since `base`, scaled to the whole of the energy counter.
 */
function deriveRangeAddedKm(base: Sample, sample: Sample): number | undefined {
  const counterKwh = sample.energyAddedKwh ?? NaN;
  const gainedKwh = counterKwh - (base.energyAddedKwh ?? NaN);
  const gainedKm = (sample.ratedRangeKm ?? NaN) - (base.ratedRangeKm ?? NaN);
  return gainedKwh > 0 && gainedKm > 0
    ? (gainedKm * counterKwh) / gainedKwh
    : undefined;
}

/**
 * Merges one car's positions and charge readings. The tables hold neither gear
 * nor charging state, so both follow from the drive or charge that a row
 * belongs to, whose last row is the reading that ended it.
 */
export function createTeslaMateJoiner(
  endTimeBySource: Map<string, number>,
): RowJoiner {
  let position: Sample | undefined;
  /** The open charge's reading with the lowest energy counter. */
  let chargeBase: Sample | undefined;
  let counters: Pick<Sample, 'energyAddedKwh' | 'rangeAddedKm'> = {};

  function joinChargeRow(sample: Sample, isLast: boolean): Sample {
    if (!chargeBase && position && isGap(position, sample)) {
      position = undefined;
    }
    const { energyAddedKwh } = sample;
    const base =
      chargeBase &&
      (chargeBase.energyAddedKwh ?? Infinity) <= (energyAddedKwh ?? Infinity)
        ? chargeBase
        : sample;
    // The reading after an unplugging can have a counter of 0.
    if (energyAddedKwh || !isLast) {
      counters = {
        energyAddedKwh,
        rangeAddedKm: deriveRangeAddedKm(base, sample),
      };
    }
    chargeBase = isLast ? undefined : base;
    return {
      lat: position?.lat,
      lon: position?.lon,
      odometerKm: position?.odometerKm,
      ...sample,
      ...counters,
      chargingState: isLast ? 'Stopped' : 'Charging',
    };
  }

  return ({ source, stream, sample }) => {
    const isLast = sample.t === endTimeBySource.get(source);
    if (stream === TESLAMATE_STREAMS.charge) {
      return joinChargeRow(sample, isLast);
    }
    position = sample;
    if (stream === TESLAMATE_STREAMS.drive) {
      return { ...sample, ...counters, gear: isLast ? 'P' : 'D' };
    }
    // A position stored during a charge would read as an interruption.
    return chargeBase ? undefined : { ...sample, ...counters };
  };
}
