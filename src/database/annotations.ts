import type { Recording } from '../types/recording';
import type { defineTable, Sql } from './table';

export type RecordingStarts = Pick<Recording, 'startedAt'>[];

/** Reads the rows of `table` that belong to `recordings`, which is oldest first. */
export async function selectByRecordingId<Row extends { recordingId: string }>(
  sql: Sql,
  table: ReturnType<typeof defineTable<Row>>,
  vin: string,
  recordings: RecordingStarts,
): Promise<Map<string, Row>> {
  const first = recordings[0];
  const last = recordings[recordings.length - 1];
  if (!first || !last) {
    return new Map();
  }
  const rows = await table.select(
    sql,
    'WHERE recordingId IN (SELECT id FROM recordings WHERE vin = ? AND startedAt BETWEEN ? AND ?)',
    [vin, Math.floor(first.startedAt), Math.ceil(last.startedAt)],
  );
  return new Map(rows.map(row => [row.recordingId, row]));
}
