import type { Category, DriveMark } from '../types/logbook';
import { selectByRecordingId, type RecordingStarts } from './annotations';
import { defineTable, plain, type Sql } from './table';

const RECENT_PURPOSE_COUNT = 3;

export const MARK_COLUMNS = {
  category: plain,
  purpose: plain,
  markedAt: plain,
};

export const driveMarksTable = defineTable<DriveMark>('driveMarks', {
  recordingId: plain,
  ...MARK_COLUMNS,
});

export const createDriveMarkQueries = (sql: Sql) => ({
  getByRecordingId: (vin: string, recordings: RecordingStarts) =>
    selectByRecordingId(sql, driveMarksTable, vin, recordings),
  /** Distinct purposes, most recently saved first. */
  async listRecentPurposes(category: Category): Promise<string[]> {
    const rows = await sql.query(
      `SELECT DISTINCT purpose FROM driveMarks
        WHERE category = ? AND purpose IS NOT NULL
        ORDER BY rowid DESC LIMIT ${RECENT_PURPOSE_COUNT}`,
      [category],
    );
    return rows.map(row => String(row.purpose));
  },
  save: (mark: DriveMark) => sql.write([driveMarksTable.put(mark)]),
  remove: (recordingId: string) =>
    sql.write([driveMarksTable.remove('recordingId = ?', [recordingId])]),
});
