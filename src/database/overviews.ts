import type { Overview } from '../types/summary';
import { defineTable, json, plain, type Sql } from './table';

export const overviewsTable = defineTable<{
  recordingId: string;
  overview: Overview;
}>('overviews', { recordingId: plain, overview: json });

export const overviews = (sql: Sql) => ({
  async of(id: string): Promise<Overview | null> {
    const rows = await overviewsTable.select(sql, 'WHERE recordingId = ?', [
      id,
    ]);
    return rows[0]?.overview ?? null;
  },
});
