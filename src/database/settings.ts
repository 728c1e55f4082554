import type { StateStorage } from 'zustand/middleware';
import { defineTable, plain, type Sql } from './table';

export const settingsTable = defineTable<{ name: string; value: string }>(
  'settings',
  { name: plain, value: plain },
);

/** Small named texts, in the shape that zustand persists to. */
export const settings = (sql: Sql) =>
  ({
    async getItem(name) {
      const [row] = await settingsTable.select(sql, 'WHERE name = ?', [name]);
      return row?.value ?? null;
    },
    setItem: (name, value) => sql.write([settingsTable.put({ name, value })]),
    removeItem: name => sql.write([settingsTable.remove('name = ?', [name])]),
  }) satisfies StateStorage;
