import type { Database } from '../database';
import { BLOCK_SIZE } from '../database/samples';
import type { Recording } from '../types/recording';
import type { Sample } from '../types/sample';
import type { Overview } from '../types/summary';
import { createQueue } from '../utils/queue';

/**
 * Holds what a recording has yet to store, and lets go of it only once it is
 * written. So a failed `flush` loses nothing, and the next one catches up.
 */
export function createWriter(database: Database, first: Recording) {
  const inTurn = createQueue();
  let row: Recording | null = first;
  let last: { recording: Recording; overview: Overview } | null = null;
  /** Starts at the oldest block that is not yet both full and stored. */
  const samples: Sample[] = [];
  let stored = 0;

  async function writeRow() {
    const written = row;
    if (written) {
      await database.recordings.save(written);
      row = row === written ? null : row;
    }
  }

  /** A block at a time, so that a long backlog never holds up the screen. */
  async function writeSamples() {
    while (samples.length > stored) {
      const block = samples.slice(0, BLOCK_SIZE);
      await database.samples.save(first.id, block);
      stored = block.length % BLOCK_SIZE;
      samples.splice(0, block.length - stored);
    }
  }

  /** Comes last, so that no recording is marked as ended with samples missing. */
  async function writeEnd() {
    if (last) {
      await database.recordings.save(last.recording, last);
      row = last = null;
    }
  }

  return {
    add: (sample: Sample) => samples.push(sample),
    update(recording: Recording) {
      row = recording;
    },
    end(recording: Recording, overview: Overview) {
      last = { recording, overview };
    },
    /** False if a write failed. */
    flush: () =>
      inTurn(async () => {
        await writeRow();
        await writeSamples();
        await writeEnd();
        return true;
      }).catch(() => false),
    /** Drops what is unwritten, and resolves once no write is in flight. */
    discard() {
      row = last = null;
      samples.length = 0;
      return inTurn(async () => undefined);
    },
  };
}
