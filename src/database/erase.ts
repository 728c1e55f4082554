import type { SqlValue } from '../types/sql';
import { gapMarksTable } from './gapMarks';
import { recordingsTable } from './recordings';
import type { Sql, Write } from './table';
import { TABLES } from './tables';

export const buildRecordingDeletes = (
  where: string,
  params: SqlValue[],
): Write[] => [
  ...TABLES.ofRecording.map(table =>
    table.remove(
      `recordingId IN (SELECT id FROM recordings WHERE ${where})`,
      params,
    ),
  ),
  recordingsTable.remove(where, params),
];

export function erase(sql: Sql) {
  /** Also gives the space back, and leaves nothing readable in the journal. */
  async function wipe(writes: Write[]): Promise<void> {
    await sql.write(writes);
    await sql.query('VACUUM');
    await sql.query('PRAGMA wal_checkpoint(TRUNCATE)');
  }

  return {
    recording: (id: string) => sql.write(buildRecordingDeletes('id = ?', [id])),
    car: (vin: string) =>
      wipe([
        ...buildRecordingDeletes('vin = ?', [vin]),
        ...TABLES.ofCar.map(table => table.remove('vin = ?', [vin])),
      ]),
    allRecordings: () =>
      wipe(
        [...TABLES.ofRecording, recordingsTable, gapMarksTable].map(table =>
          table.remove(),
        ),
      ),
    everything: () =>
      wipe(
        Object.values(TABLES)
          .flat()
          .map(table => table.remove()),
      ),
  };
}
