import type { Recording } from '../types/recording';
import type { SqlRow } from '../types/sql';
import { DAY } from '../utils/clock';
import { recordingsTable } from './recordings';
import { snapshotsTable } from './snapshots';
import type { Sql, Write } from './table';
import { ANNOTATION_TABLES, TABLES } from './tables';
import { vehiclesTable } from './vehicles';

/** A row as it is stored, with the name of its table. */
export type Entry = [table: string, row: SqlRow];

type Span = Pick<Recording, 'vin' | 'kind' | 'startedAt' | 'endedAt' | 'stats'>;

const ROWS_PER_QUERY = 50;

/** Bounds the search for overlaps. A charge on a household socket can take days. */
const MAX_RECORDING_MS = 14 * DAY;

/** A recording's first and last samples can lie in the wait around it. */
const fromT = (span: Span) => span.stats?.fromT ?? span.startedAt;
const toT = (span: Span) => span.stats?.toT ?? span.endedAt ?? Infinity;

const getOverlapMs = (a: Span, b: Span) =>
  Math.min(toT(a), toT(b)) - Math.max(fromT(a), fromT(b));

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

/** Sets `note` on a recording that has none. */
const buildNoteWrites = (recordingId: string, note: string | null): Write[] =>
  note
    ? [
        recordingsTable.update({ note }, 'id = ? AND note IS NULL', [
          recordingId,
        ]),
      ]
    : [];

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

  /** Returns the recording's child rows and then its own, or nothing if it was deleted meanwhile. */
  async function readRecordingEntries(id: string): Promise<Entry[]> {
    const entries: Entry[] = [];
    for (const { name } of TABLES.ofRecording) {
      const rows = await sql.query(
        `SELECT * FROM ${name} WHERE recordingId = ?`,
        [id],
      );
      rows.forEach(row => entries.push([name, row]));
    }
    const [row] = await sql.query('SELECT * FROM recordings WHERE id = ?', [
      id,
    ]);
    return row ? [...entries, [recordingsTable.name, row]] : [];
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
      for (const entry of await readRecordingEntries(String(own.id))) {
        await take(entry, done);
      }
    });
  }

  /** Returns the stored recordings of the same car and kind that share time with `span`, longest overlap first. */
  async function listOverlapping(span: Span): Promise<Recording[]> {
    const candidates = await recordingsTable.select(
      sql,
      `WHERE vin = ? AND kind = ? AND startedAt BETWEEN ? AND ?
         AND (endedAt IS NULL OR endedAt >= ?)`,
      [
        span.vin,
        span.kind,
        fromT(span) - MAX_RECORDING_MS,
        toT(span),
        fromT(span),
      ],
    );
    return candidates
      .filter(other => getOverlapMs(span, other) > 0)
      .sort((a, b) => getOverlapMs(span, b) - getOverlapMs(span, a));
  }

  /**
   * Takes entries in the order of `dump`, and adds what is not here yet. Each
   * recording is written whole or not at all.
   */
  async function startMerge() {
    const tables = Object.values(TABLES).flat();
    const read = await sql.query('SELECT DISTINCT vin FROM snapshots');
    const count = { added: 0, known: 0 };
    const backupIds = new Set<string>();
    let childEntries: Entry[] = [];

    /** Two recordings of one backup are distinct, even where they overlap. */
    async function findExisting(recording: Recording) {
      backupIds.add(recording.id);
      const [sameId] = await recordingsTable.select(sql, 'WHERE id = ?', [
        recording.id,
      ]);
      return (
        sameId ??
        (await listOverlapping(recording)).find(({ id }) => !backupIds.has(id))
      );
    }

    async function buildRecordingWrites(row: SqlRow): Promise<Write[]> {
      const recording = recordingsTable.decode(row);
      const children = childEntries;
      childEntries = [];
      const existing = await findExisting(recording);
      count[existing ? 'known' : 'added'] += 1;
      // An existing recording keeps its samples, and gains the annotations and note that it lacks.
      return existing
        ? [
            ...buildChildWrites(children, ANNOTATION_TABLES, existing.id),
            ...buildNoteWrites(existing.id, recording.note),
          ]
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

  return { dump, listOverlapping, startMerge };
}
