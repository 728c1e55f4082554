import type { CommandLogEntry } from '../types/commandLog';
import { defineTable, json, plain, type Sql } from './table';

export const commandLogTable = defineTable<CommandLogEntry>('commandLog', {
  id: plain,
  vin: plain,
  command: plain,
  params: json,
  route: plain,
  sentAt: plain,
  result: plain,
  reason: plain,
});

export const commandLog = (sql: Sql) => ({
  save: (entry: CommandLogEntry) => sql.write([commandLogTable.put(entry)]),
  newest: (vin: string, limit: number) =>
    commandLogTable.select(sql, 'WHERE vin = ? ORDER BY sentAt DESC LIMIT ?', [
      vin,
      limit,
    ]),
});
