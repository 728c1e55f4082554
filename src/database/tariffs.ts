import type { Tariff } from '../types/places';
import { defineTable, json, plain, type Sql } from './table';

/** Written together with its place, by `places.save`. */
export const tariffsTable = defineTable<Tariff & { placeId: string }>(
  'tariffs',
  { placeId: plain, fromDay: plain, rates: json },
);

export const createTariffQueries = (sql: Sql) => ({
  list: () => tariffsTable.select(sql, 'ORDER BY fromDay'),
  /** The latest `fromDay` that covers every recording. Null if there is none. */
  async getFirstRecordingDay(): Promise<string | null> {
    const [row] = await sql.query(
      'SELECT day FROM recordings ORDER BY startedAt LIMIT 1',
    );
    return row ? String(row.day) : null;
  },
});
