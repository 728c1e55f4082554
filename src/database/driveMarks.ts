import type { DriveMark } from '../types/logbook';
import { selectByRecordingId, type RecordingStarts } from './annotations';
import { defineTable, plain, type Sql } from './table';

export const MARK_COLUMNS = {
  category: plain,
  purpose: plain,
  markedAt: plain,
};

export const driveMarksTable = defineTable<DriveMark>('driveMarks', {
  recordingId: plain,
  ...MARK_COLUMNS,
});

export const driveMarks = (sql: Sql) => ({
  getByRecordingId: (vin: string, recordings: RecordingStarts) =>
    selectByRecordingId(sql, driveMarksTable, vin, recordings),
  save: (mark: DriveMark) => sql.write([driveMarksTable.put(mark)]),
  remove: (recordingId: string) =>
    sql.write([driveMarksTable.remove('recordingId = ?', [recordingId])]),
});
