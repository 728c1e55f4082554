import type { Database } from '../../database';
import type { Recording, RecordingKind } from '../../types/recording';
import type { Sample } from '../../types/sample';
import type {
  Checkpoint,
  Overview,
  Summary,
  Thumbnail,
} from '../../types/summary';
import { unattended } from '../../utils/job';
import { round } from '../../utils/numbers';
import { packJson } from '../../utils/packedJson';
import { createSketch } from './sketch';
import { statsOf } from './stats';
import { addToTally, emptyTally } from './tally';

/** Five blocks: the most that a seek in a replay has to add up. */
const CHECKPOINT_SAMPLES = 1200;
const THUMBNAIL_POINTS = 24;

function thumbnailOf(route: Sample[]): Thumbnail {
  const last = route.length - 1;
  const stride = Math.ceil(last / (THUMBNAIL_POINTS - 1));
  return route
    .filter((_, index) => index % stride === 0 || index === last)
    .map(({ lat = 0, lon = 0 }) => [round(lat, 4), round(lon, 4)]);
}

/**
 * Takes all of a recording's samples in order, the waits before and after too,
 * at a constant cost for each. It can be read at any moment.
 */
export function createSummarizer(kind: RecordingKind) {
  const tally = emptyTally(kind);
  const checkpoints: Checkpoint[] = [];
  let sketch = createSketch(kind);
  let tracesAtStop: Overview['traces'] | undefined;
  let count = 0;

  return {
    add(sample: Sample) {
      if (count > 0 && count % CHECKPOINT_SAMPLES === 0) {
        checkpoints.push([sample.t, packJson(tally)]);
      }
      count += 1;
      const { fromT: previousFromT, last: previousSample } = tally.running;
      const previousStop = tally.stopped;
      const countedSample = addToTally(tally, sample);
      if (tally.running.fromT !== previousFromT) {
        sketch = createSketch(kind);
        if (previousSample && previousSample.t === tally.running.fromT) {
          sketch.add(previousSample);
        }
      }
      sketch.add(countedSample);
      if (tally.stopped !== previousStop) {
        tracesAtStop = tally.stopped && sketch.traces();
      }
    },
    stats: () => statsOf(tally),
    summary(): Summary {
      const stats = statsOf(tally);
      const traces = { ...(tracesAtStop ?? sketch.traces()) };
      if (stats.maxSpeed === null) {
        // The trace would hold only the zeros of parked samples.
        delete traces.speedKmh;
      }
      const { route = [] } = traces;
      return {
        stats,
        thumbnail:
          kind === 'drive' && route.length > 1 ? thumbnailOf(route) : null,
        overview: { traces, checkpoints: [...checkpoints] },
      };
    },
  };
}

export function summarize(kind: RecordingKind, samples: Sample[]): Summary {
  const summarizer = createSummarizer(kind);
  samples.forEach(summarizer.add);
  return summarizer.summary();
}

/** Reads the stored samples a block at a time. */
export async function rebuildSummary(
  database: Pick<Database, 'samples'>,
  { id, kind, sampleCount }: Recording,
  job = unattended,
): Promise<Summary> {
  const summarizer = createSummarizer(kind);
  let read = 0;
  await database.samples.eachBlock(id, block => {
    block.forEach(summarizer.add);
    read += block.length;
    return job.step(Math.min(read / sampleCount, 1));
  });
  return summarizer.summary();
}
