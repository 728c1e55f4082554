import { isCharging, isParked } from '../../../analysis/steps';
import type { Position } from '../../../types/common';
import type { Sample } from '../../../types/sample';
import { MINUTE } from '../../../utils/clock';
import { toPosition } from '../../../utils/geo';
import type { RowJoiner } from '../types';
import { CSV_STREAMS } from './tables';

/** After this long with no row in any file, earlier values are stale. */
const MAX_SILENCE_MS = 30 * MINUTE;

/**
 * Joins the files of Tessie's raw export by time: each row's values hold until
 * the next row of its file. Rows of the single-file formats pass unchanged.
 */
export function createCsvJoiner(): RowJoiner {
  let climate: Sample | undefined;
  let charging: Sample | undefined;
  let driving: Sample | undefined;
  /** Outlasts a silence, because a scheduled charge starts while the car sleeps. */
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

  function joinDrivingRow(sample: Sample): Sample {
    driving = sample;
    lastPosition = toPosition(sample.lat, sample.lon) ?? lastPosition;
    if (charging && isCharging(charging) && !isParked(sample)) {
      const { t, soc, usableSoc, ratedRangeKm } = charging;
      charging = { t, soc, usableSoc, ratedRangeKm };
    }
    return { ...climate, ...charging, ...sample };
  }

  return ({ stream, sample }) => {
    if (sample.t - previousT > MAX_SILENCE_MS) {
      climate = charging = driving = undefined;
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
