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
  /** Does not bring back an entry that was deleted while its command ran. */
  finish: (id: string, end: Pick<CommandLogEntry, 'result' | 'reason'>) =>
    sql.write([commandLogTable.update(end, 'id = ?', [id])]),
  failPending: (reason: string) =>
    sql.write([
      commandLogTable.update({ result: 'failed', reason }, 'result = ?', [
        'pending',
      ]),
    ]),
  newest: (vin: string, limit: number) =>
    commandLogTable.select(
      sql,
      'WHERE vin = ? ORDER BY sentAt DESC, rowid DESC LIMIT ?',
      [vin, limit],
    ),
});
