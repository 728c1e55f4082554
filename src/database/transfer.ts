import type { Recording } from '../types/recording';
import type { SqlRow } from '../types/sql';
import { recordingsTable } from './recordings';
import { snapshotsTable } from './snapshots';
import type { Sql, Write } from './table';
import { ANNOTATION_TABLES, TABLES } from './tables';
import { vehiclesTable } from './vehicles';

/** A row as it is stored, with the name of its table. */
export type Entry = [table: string, row: SqlRow];

type Span = Pick<Recording, 'vin' | 'kind' | 'startedAt' | 'endedAt' | 'stats'>;

const ROWS_PER_QUERY = 50;

/** A recording's first and last samples can lie in the wait around it. */
const fromT = (span: Span) => span.stats?.fromT ?? span.startedAt;
const toT = (span: Span) => span.stats?.toT ?? span.endedAt ?? Infinity;

/** Builds the inserts of those `entries` that are in `tables`, under `recordingId`. */
const buildChildWrites = (
  entries: Entry[],
  tables: typeof TABLES.ofRecording,
  recordingId: string,
): Write[] =>
  entries.flatMap(
    ([name, row]) =>
      tables
        .find(table => table.name === name)
        ?.addStored({ ...row, recordingId }) ?? [],
  );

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

  /** Returns a stored recording of the same car and kind that overlaps `span`. */
  async function findOverlapping(span: Span): Promise<Recording | undefined> {
    const nearest = await recordingsTable.select(
      sql,
      'WHERE vin = ? AND kind = ? AND startedAt <= ? ORDER BY startedAt DESC LIMIT 4',
      [span.vin, span.kind, toT(span)],
    );
    return nearest.find(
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
    let childEntries: Entry[] = [];

    async function buildRecordingWrites(row: SqlRow): Promise<Write[]> {
      const recording = recordingsTable.decode(row);
      const children = childEntries;
      childEntries = [];
      const [sameId] = await recordingsTable.select(sql, 'WHERE id = ?', [
        recording.id,
      ]);
      const existing = sameId ?? (await findOverlapping(recording));
      count[existing ? 'known' : 'added'] += 1;
      // An existing recording keeps its samples, and gains the annotations it lacks.
      return existing
        ? buildChildWrites(children, ANNOTATION_TABLES, existing.id)
        : [
            ...buildChildWrites(children, TABLES.ofRecording, recording.id),
            recordingsTable.addStored(row),
          ];
    }

    function writesFor([name, row]: Entry): Write[] | Promise<Write[]> {
      const table = tables.find(each => each.name === name);
      switch (table) {
        case undefined:
          throw new Error(`There is no table named ${name}.`);
        case recordingsTable:
          return buildRecordingWrites(row);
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
        childEntries.push([name, row]);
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

  return { dump, findOverlapping, startMerge };
}
