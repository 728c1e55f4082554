import { isCharging, isParked } from '../../../analysis/steps';
import type { Position } from '../../../types/common';
import type { Sample } from '../../../types/sample';
import { MINUTE } from '../../../utils/clock';
import { toPosition } from '../../../utils/geo';
import type { RowJoiner } from '../types';
import { CSV_STREAMS } from './tables';

const MAX_ROW_AGE_MS = 30 * MINUTE;

/** Returns undefined if `row` is more than `MAX_ROW_AGE_MS` old at time `t`. */
const dropIfStale = (row: Sample | undefined, t: number) =>
  row && t - row.t <= MAX_ROW_AGE_MS ? row : undefined;

/**
 * Joins the files of Tessie's raw export by time: each row's values hold until
 * the next row of its file, or until they are stale, since one file can end
 * before the others. Rows of the single-file formats pass unchanged.
 */
export function createCsvJoiner(): RowJoiner {
  let climate: Sample | undefined;
  let charging: Sample | undefined;
  let driving: Sample | undefined;
  /** Retained across a gap, because a scheduled charge starts while the car sleeps. */
  let lastPosition: Position | undefined;
  let previousT = -Infinity;

  function joinChargingRow(sample: Sample): Sample | undefined {
    charging = sample;
    const isDriving = driving !== undefined && !isParked(driving);
    if (!isCharging(sample)) {
      return isDriving ? undefined : { ...climate, ...driving, ...sample };
    }
    if (isDriving) {
      driving = undefined;
    }
    return { ...lastPosition, ...climate, ...driving, ...sample };
  }

  function joinDrivingRow(sample: Sample): Sample | undefined {
    driving = sample;
    lastPosition = toPosition(sample.lat, sample.lon) ?? lastPosition;
    if (charging && isCharging(charging)) {
      if (isParked(sample)) {
        // Only a charging row proves that the charger still delivers power.
        return undefined;
      }
      const { t, soc, usableSoc, ratedRangeKm } = charging;
      charging = { t, soc, usableSoc, ratedRangeKm };
    }
    return { ...climate, ...charging, ...sample };
  }

  return ({ stream, sample }) => {
    climate = dropIfStale(climate, sample.t);
    charging = dropIfStale(charging, sample.t);
    // The odometer of a parked car stays valid for as long as any file has rows.
    if (sample.t - previousT > MAX_ROW_AGE_MS) {
      driving = undefined;
    }
    previousT = sample.t;
    switch (stream) {
      case CSV_STREAMS.climate:
        climate = sample;
        return undefined;
      case CSV_STREAMS.charging:
        return joinChargingRow(sample);
      case CSV_STREAMS.driving:
        return joinDrivingRow(sample);
      default:
        return sample;
    }
  };
}
