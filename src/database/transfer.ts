import type { Recording } from '../types/recording';
import type { SqlRow } from '../types/sql';
import { recordingsTable } from './recordings';
import { snapshotsTable } from './snapshots';
import type { Sql, Write } from './table';
import { TABLES } from './tables';
import { vehiclesTable } from './vehicles';

/** A row as it is stored, with the name of its table. */
export type Entry = [table: string, row: SqlRow];

type Span = Pick<Recording, 'vin' | 'kind' | 'startedAt' | 'endedAt' | 'stats'>;

const ROWS_PER_QUERY = 50;

/** A recording's first and last samples can lie in the wait around it. */
const fromT = (span: Span) => span.stats?.fromT ?? span.startedAt;
const toT = (span: Span) => span.stats?.toT ?? span.endedAt ?? Infinity;

/** Moves history out of the database and into it, whatever tables it has. */
export function transfer(sql: Sql) {
  async function eachRow(
    table: string,
    where: string,
    take: (row: SqlRow) => Promise<void>,
  ) {
    let after = 0;
    let rows;
    do {
      rows = await sql.query(
        `SELECT rowid AS cursor, * FROM ${table}
         WHERE ${where} AND rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_QUERY}`,
        [after],
      );
      for (const { cursor, ...row } of rows) {
        await take(row);
        after = Number(cursor);
      }
    } while (rows.length === ROWS_PER_QUERY);
  }

  /**
   * Hands over every row, with the share done. A recording's own row follows
   * the rows that belong to it. One that is still running is left out.
   */
  async function dump(take: (entry: Entry, done: number) => Promise<void>) {
    for (const { name } of [...TABLES.ofCar, ...TABLES.ofApp]) {
      if (name !== recordingsTable.name) {
        await eachRow(name, '1', row => take([name, row], 0));
      }
    }
    const [all] = await sql.query('SELECT COUNT(*) AS count FROM recordings');
    let dumped = 0;
    await eachRow(recordingsTable.name, 'stats IS NOT NULL', async own => {
      const done = dumped++ / Number(all?.count);
      for (const { name } of TABLES.ofRecording) {
        const rows = await sql.query(
          `SELECT * FROM ${name} WHERE recordingId = ?`,
          [String(own.id)],
        );
        for (const row of rows) {
          await take([name, row], done);
        }
      }
      await take([recordingsTable.name, own], done);
    });
  }

  /** Whether that drive or charge is stored already, from whatever source. */
  async function holds(span: Span): Promise<boolean> {
    const nearest = await recordingsTable.select(
      sql,
      'WHERE vin = ? AND kind = ? AND startedAt <= ? ORDER BY startedAt DESC LIMIT 4',
      [span.vin, span.kind, toT(span)],
    );
    return nearest.some(
      other => fromT(other) < toT(span) && fromT(span) < toT(other),
    );
  }

  /**
   * Takes entries in the order of `dump`, and adds what is not here yet. Each
   * recording is written whole or not at all.
   */
  async function startMerge() {
    const tables = Object.values(TABLES).flat();
    const read = await sql.query('SELECT DISTINCT vin FROM snapshots');
    const count = { added: 0, known: 0 };
    let parts: Write[] = [];

    async function recordingWrites(row: SqlRow): Promise<Write[]> {
      const recording = recordingsTable.decode(row);
      const writes = [...parts, recordingsTable.addStored(row)];
      parts = [];
      const [same] = await sql.query('SELECT id FROM recordings WHERE id = ?', [
        recording.id,
      ]);
      const known = !!same || (await holds(recording));
      count[known ? 'known' : 'added'] += 1;
      return known ? [] : writes;
    }

    function writesFor([name, row]: Entry): Write[] | Promise<Write[]> {
      const table = tables.find(each => each.name === name);
      switch (table) {
        case undefined:
          throw new Error(`There is no table named ${name}.`);
        case recordingsTable:
          return recordingWrites(row);
        case vehiclesTable:
          // Only the account's own list can say that a car is on it.
          return [table.addStored({ ...row, id: null })];
        case snapshotsTable:
          // An old snapshot would pass for the newest.
          return read.some(({ vin }) => vin === row.vin)
            ? []
            : [table.addStored(row)];
      }
      if (TABLES.ofRecording.some(each => each === table)) {
        parts.push(table.addStored(row));
        return [];
      }
      return [table.addStored(row)];
    }

    return {
      count,
      async add(entries: Entry[]) {
        const writes: Write[] = [];
        for (const entry of entries) {
          writes.push(...(await writesFor(entry)));
        }
        await sql.write(writes);
      },
    };
  }

  return { dump, holds, startMerge };
}
