import type { Recording } from '../types/recording';
import type { Sample } from '../types/sample';
import type { Overview } from '../types/summary';
import type { Vehicle } from '../types/vehicle';
import { buildRecordingDeletes } from './erase';
import { recordings } from './recordings';
import { BLOCK_SIZE, putSamples } from './samples';
import type { Sql, Write } from './table';
import { ANNOTATION_TABLES } from './tables';
import { vehiclesTable } from './vehicles';

/** Every transaction reloads the mounted lists, so small recordings share one. */
const MIN_WRITES_PER_TRANSACTION = 200;

/** Moves the annotations of `oldId` to `newId`, and deletes the recording `oldId`. */
const buildReplacementWrites = (oldId: string, newId: string): Write[] => [
  ...ANNOTATION_TABLES.map(table =>
    table.update({ recordingId: newId }, 'recordingId = ?', [oldId]),
  ),
  ...buildRecordingDeletes('id = ?', [oldId]),
];

/** Writes imported recordings in transactions that hold only whole recordings. */
export function createImportWriter(sql: Sql) {
  let queuedWrites: Write[] = [];
  const enqueue = async (writes: Write[]) => {
    queuedWrites = queuedWrites.concat(writes);
  };
  const queuedRecordings = recordings({ query: sql.query, write: enqueue });
  const flush = () => sql.write(queuedWrites.splice(0));

  /** Packs samples as they arrive. Nothing is written without `commit`. */
  function openRecording(recordingId: string) {
    const sampleWrites: Write[] = [];
    const openBlock: Sample[] = [];
    const packOpenBlock = () =>
      sampleWrites.push(...putSamples(recordingId, openBlock.splice(0)));

    return {
      addSample(sample: Sample) {
        openBlock.push(sample);
        if (openBlock.length === BLOCK_SIZE) {
          packOpenBlock();
        }
      },
      /**
       * Leaves a stored vehicle with the same VIN unchanged. `recording` takes over
       * the note and annotations of `replaced`, which is deleted.
       */
      async commit(
        vehicle: Vehicle,
        recording: Recording,
        overview: Overview,
        replaced?: Recording,
      ) {
        packOpenBlock();
        await enqueue([vehiclesTable.add(vehicle), ...sampleWrites]);
        await queuedRecordings.save(recording, { overview });
        if (replaced) {
          await queuedRecordings.setNote(recordingId, replaced.note);
          await enqueue(buildReplacementWrites(replaced.id, recordingId));
        }
        if (queuedWrites.length >= MIN_WRITES_PER_TRANSACTION) {
          await flush();
        }
      },
    };
  }

  return { openRecording, flush };
}
