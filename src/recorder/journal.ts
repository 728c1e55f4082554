import { createSummarizer } from '../analysis/summary';
import type { Database } from '../database';
import type { Recording, RecordingStatus } from '../types/recording';
import type { Sample } from '../types/sample';
import { createWriter } from './writer';

type Opening = Pick<
  Recording,
  'id' | 'vin' | 'kind' | 'source' | 'startedAt' | 'zone'
>;

/** A recording in the making: its row, its figures and its way to the database. */
export function createJournal(database: Database, opening: Opening) {
  let recording: Recording = {
    ...opening,
    status: 'recording',
    endedAt: null,
    sampleCount: 0,
    note: null,
    stats: null,
    thumbnail: null,
  };
  const writer = createWriter(database, recording);
  const summarizer = createSummarizer(recording.kind);
  let latest: Sample | null = null;

  function change(changes: Partial<Recording>) {
    recording = { ...recording, ...changes };
    writer.update(recording);
  }

  return {
    flush: writer.flush,
    discard: writer.discard,
    summary: summarizer.summary,
    current: () => ({
      recording: { ...recording, stats: summarizer.stats() },
      latest,
    }),
    add(sample: Sample) {
      // From here on its times are the car's, whatever the phone's clock says.
      if (!latest) {
        change({ startedAt: sample.t });
      }
      latest = sample;
      recording = { ...recording, sampleCount: recording.sampleCount + 1 };
      writer.add(sample);
      summarizer.add(sample);
    },
    setStatus: (status: RecordingStatus) => change({ status }),
    end(status: RecordingStatus) {
      const { overview, ...figures } = summarizer.summary();
      const endedAt = latest?.t ?? recording.startedAt;
      recording = { ...recording, ...figures, status, endedAt };
      writer.end(recording, overview);
    },
  };
}
