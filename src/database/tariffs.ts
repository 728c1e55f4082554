import type { Tariff } from '../types/places';
import { defineTable, json, plain, type Sql } from './table';

/** Written together with its place, by `places.save`. */
export const tariffsTable = defineTable<Tariff & { placeId: string }>(
  'tariffs',
  { placeId: plain, fromDay: plain, rates: json },
);

export const tariffs = (sql: Sql) => ({
  list: () => tariffsTable.select(sql, 'ORDER BY fromDay'),
});
