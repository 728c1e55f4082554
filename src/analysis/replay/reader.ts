import type { Database } from '../../database';
import type { Sample } from '../../types/sample';
import type { RecordingStats } from '../../types/summary';
import { SECOND } from '../../utils/clock';
import { unpackJson } from '../../utils/packedJson';
import { isPlaced } from '../geometry/route';
import type { OpenRecording } from '../openRecording';
import { GAP_MS, isGap, isParked } from '../steps';
import { statsOf } from '../summary/stats';
import { addToTally, emptyTally, type Tally } from '../summary/tally';
import { trackOf, type Waypoint } from './track';

/** A recording as it stood at one time. */
export interface Moment {
  t: number;
  /** The times of the samples around the gap that `t` is in. */
  gap: { fromT: number; toT: number } | null;
  /** The latest reading of each value. None in a gap. */
  values: Partial<Sample>;
  soFar: RecordingStats;
  /** The exact way round this time, for the marker to glide along. */
  track: Waypoint[];
}

/** The marker's way is known for a second ahead at the fastest rate. */
const AHEAD_MS = 16 * SECOND;
const TRACK_BEHIND = 8;
const TRACK_AHEAD = 64;

const SHOWN = [
  'speedKmh',
  'powerKw',
  'soc',
  'elevationM',
  'insideTempC',
  'outsideTempC',
  'ratedRangeKm',
  'chargerPowerKw',
  'chargerVolts',
  'chargerAmps',
] as const;

/** The first elevation within `AHEAD_MS` of the sample at `index`. */
function findNextElevation(samples: Sample[], index: number) {
  const maxT = (samples[index]?.t ?? 0) + AHEAD_MS;
  return samples
    .slice(index, index + TRACK_AHEAD)
    .find(({ t, elevationM }) => t <= maxT && elevationM !== undefined)
    ?.elevationM;
}

/** Polls and stream frames each lack some values, so a value stands for a while. */
function valuesAt(samples: Sample[], index: number): Partial<Sample> {
  const latest = samples[index];
  const since = (latest?.t ?? 0) - GAP_MS;
  // A parked car omits its speed, so the last one in gear must not be held.
  const values: Partial<Sample> =
    latest && isParked(latest) ? { speedKmh: 0 } : {};
  for (const field of SHOWN) {
    for (let n = index; values[field] === undefined; n--) {
      const sample = samples[n];
      if (!sample || sample.t < since) {
        break;
      }
      values[field] = sample[field];
    }
  }
  // A streamed drive begins with a poll, which has no elevation.
  values.elevationM ??= findNextElevation(samples, index);
  return values;
}

/**
 * Gives the moment at any time, one call after another. It holds only a window
 * of samples, and resumes the statistics from the checkpoint before a jump.
 */
export function createReplayReader(
  { samples: stored }: Pick<Database, 'samples'>,
  { recording: { id, kind }, stats, overview }: OpenRecording,
) {
  const end = stats.toT ?? 0;
  let tally = emptyTally(kind);
  let window: Sample[] = [];
  /** The tally holds the window's samples before this one. */
  let next = 0;
  let reached = Infinity;

  async function resumeBefore(t: number) {
    const [from = 0, packed] =
      overview.checkpoints.filter(([at]) => at <= t).pop() ?? [];
    if (t < reached || from > reached + GAP_MS) {
      window = await stored.covering(
        id,
        Math.min(from, t - GAP_MS),
        t + AHEAD_MS,
      );
      tally = packed ? unpackJson<Tally>(packed) : emptyTally(kind);
      next = window.filter(sample => sample.t < from).length;
    }
  }

  /** Appends whole blocks until the window reaches `AHEAD_MS` past `t`, or ends. */
  async function readAhead(t: number): Promise<void> {
    const loadedT = window[window.length - 1]?.t ?? Infinity;
    if (loadedT >= Math.min(t + AHEAD_MS, end)) {
      return;
    }
    const block = await stored.readBlockAfter(id, loadedT);
    if (block.length > 0) {
      const expiredCount = window
        .slice(0, Math.max(next - 1, 0))
        .filter(sample => sample.t < t - 2 * GAP_MS).length;
      window = window.slice(expiredCount).concat(block);
      next -= expiredCount;
      await readAhead(t);
    }
  }

  return async function momentAt(t: number): Promise<Moment> {
    await resumeBefore(t);
    await readAhead(t);
    let after = window[next];
    while (after && after.t <= t) {
      addToTally(tally, after);
      after = window[++next];
    }
    reached = t;

    const before = window[next - 1];
    const following = after ?? { t: end };
    const gap =
      before && before.t < t && isGap(before, following)
        ? { fromT: before.t, toT: following.t }
        : null;
    const near = window.slice(
      Math.max(next - TRACK_BEHIND, 0),
      next + TRACK_AHEAD,
    );
    return {
      t,
      gap,
      values: gap ? {} : valuesAt(window, next - 1),
      // The statistics also use exact readings that came after the stop.
      soFar: t < end ? statsOf(tally) : stats,
      track: trackOf(near.filter(isPlaced), isGap),
    };
  };
}
