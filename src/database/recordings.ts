import type {
  Recording,
  RecordingKind,
  RecordingStatsRow,
} from '../types/recording';
import type { Sample } from '../types/sample';
import type { SqlValue } from '../types/sql';
import type { Overview } from '../types/summary';
import { dayOf, getTimeBounds } from '../utils/zone';
import { overviewsTable } from './overviews';
import { putSamples } from './samples';
import { defineTable, json, plain, type Sql } from './table';

export const recordingsTable = defineTable<Recording & { day: string }>(
  'recordings',
  {
    id: plain,
    vin: plain,
    kind: plain,
    source: plain,
    status: plain,
    startedAt: plain,
    endedAt: plain,
    zone: plain,
    day: plain,
    sampleCount: plain,
    note: plain,
    stats: json,
    thumbnail: json,
  },
);

export interface RecordingFilter {
  vin?: string;
  kind?: RecordingKind;
  /** `YYYY-MM-DD`, both included, in each recording's own time zone. */
  days?: { from: string; to: string };
  /** Continues a list after this row. */
  after?: Pick<Recording, 'startedAt' | 'id'>;
  limit?: number;
}

function buildWhereClause({ vin, kind, days, after }: RecordingFilter) {
  const conditions: [string, ...SqlValue[]][] = [['1']];
  if (vin) {
    conditions.push(['vin = ?', vin]);
  }
  if (kind) {
    conditions.push(['kind = ?', kind]);
  }
  if (days) {
    // The bounds on `startedAt` let SQLite use the index on that column.
    const { minT, maxT } = getTimeBounds(days);
    conditions.push(['startedAt BETWEEN ? AND ?', minT, maxT]);
    conditions.push(['day BETWEEN ? AND ?', days.from, days.to]);
  }
  if (after) {
    conditions.push(['startedAt <= ?', after.startedAt]);
    conditions.push(['(startedAt < ? OR id < ?)', after.startedAt, after.id]);
  }
  return {
    where: conditions.map(([text]) => text).join(' AND '),
    params: conditions.flatMap(([, ...values]) => values),
  };
}

/** Bounds the JSON that `listStats` parses between two awaits. */
const STATS_PAGE_SIZE = 200;

async function selectStatsPage(sql: Sql, filter: RecordingFilter) {
  const { where, params } = buildWhereClause(filter);
  const rows = await sql.query(
    `SELECT id, kind, startedAt, zone, day, stats FROM recordings
      WHERE ${where} AND stats IS NOT NULL
      ORDER BY startedAt DESC, id DESC LIMIT ${STATS_PAGE_SIZE}`,
    params,
  );
  return rows.map(recordingsTable.decode) as RecordingStatsRow[];
}

const putOverview = (recordingId: string, overview?: Overview) =>
  overview ? [overviewsTable.put({ recordingId, overview })] : [];

export const recordings = (sql: Sql) => ({
  async get(id: string): Promise<Recording | null> {
    const [row] = await recordingsTable.select(sql, 'WHERE id = ?', [id]);
    return row ?? null;
  },
  /** Newest first. */
  list(filter: RecordingFilter = {}): Promise<Recording[]> {
    const { where, params } = buildWhereClause(filter);
    return recordingsTable.select(
      sql,
      `WHERE ${where} ORDER BY startedAt DESC, id DESC LIMIT ?`,
      [...params, filter.limit ?? -1],
    );
  },
  /** The statistics of completed and failed recordings, oldest first. */
  async listStats(filter: Pick<RecordingFilter, 'vin' | 'kind' | 'days'>) {
    const rows: RecordingStatsRow[] = [];
    let page: RecordingStatsRow[];
    do {
      const after = rows[rows.length - 1];
      page = await selectStatsPage(sql, { ...filter, after });
      rows.push(...page);
    } while (page.length === STATS_PAGE_SIZE);
    return rows.reverse();
  },
  /** Those still open, and those cut short that have no figures yet. */
  unfinished: (): Promise<Recording[]> =>
    recordingsTable.select(
      sql,
      `WHERE status IN ('recording', 'paused')
          OR (status = 'failed' AND stats IS NULL)`,
    ),
  /** Does nothing for a recording that has been deleted meanwhile. */
  amend: (
    id: string,
    changes: Partial<Omit<Recording, 'id' | 'startedAt' | 'zone'>>,
    overview?: Overview,
  ) =>
    sql.write([
      recordingsTable.update(changes, 'id = ?', [id]),
      ...putOverview(id, overview),
      overviewsTable.remove(
        'recordingId = ? AND NOT EXISTS (SELECT 1 FROM recordings WHERE id = ?)',
        [id, id],
      ),
    ]),
  /**
   * Adds or updates a recording, together with its newest samples and its
   * overview, all or nothing. An update leaves the owner's note alone.
   */
  save(
    recording: Recording,
    {
      samples = [],
      overview,
    }: { samples?: Sample[]; overview?: Overview } = {},
  ) {
    const { id, note, ...rest } = recording;
    const changes = { ...rest, day: dayOf(rest.startedAt, rest.zone) };
    return sql.write([
      recordingsTable.add({ ...changes, id, note }),
      recordingsTable.update(changes, 'id = ?', [id]),
      ...putSamples(id, samples),
      ...putOverview(id, overview),
    ]);
  },
  setNote: (id: string, note: string | null) =>
    sql.write([recordingsTable.update({ note }, 'id = ?', [id])]),
});
