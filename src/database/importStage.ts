import type { Sample } from '../types/sample';
import { HOUR } from '../utils/clock';
import { packSamples, unpackSamples } from './sampleBlock';
import { BLOCK_SIZE } from './samples';
import { defineTable, plain, type Sql, type Write } from './table';

// An external sort for imports, whose files can be larger than memory and in any
// row order. The table exists only during an import. It is not a TEMP table,
// because Android keeps those in memory.

const BLOCKS_PER_WRITE = 64;
const BLOCKS_PER_QUERY = 64;
/** Less than a block, so that unpacking one and packing another are separate tasks. */
const ROWS_PER_BATCH = 80;

export interface StagedRow {
  /** Identifies the car, drive or charge that the row belongs to. */
  source: string;
  /** Identifies the row's table, and orders rows with the same time. */
  stream: number;
  sample: Sample;
}

const stageTable = defineTable<{
  id: number;
  source: string;
  stream: number;
  firstT: number;
  block: string;
}>('importStage', {
  id: plain,
  source: plain,
  stream: plain,
  firstT: plain,
  block: plain,
});

const DROP_TABLE = 'DROP TABLE IF EXISTS importStage';
const CREATE_TABLE = [
  `CREATE TABLE importStage (
    id INTEGER PRIMARY KEY,
    source TEXT NOT NULL,
    stream INTEGER NOT NULL,
    firstT INTEGER NOT NULL,
    block TEXT NOT NULL
  )`,
  'CREATE INDEX importStageByTime ON importStage (firstT, id)',
];

const runStatements = (sql: Sql, statements: string[]) =>
  sql.write(statements.map(text => ({ table: stageTable.name, sql: text })));

function compareRows(a: StagedRow, b: StagedRow): number {
  const difference = a.sample.t - b.sample.t || a.stream - b.stream;
  if (difference !== 0 || a.source === b.source) {
    return difference;
  }
  return a.source < b.source ? -1 : 1;
}

/** Never rejects: after a failure, the next launch or import drops the table. */
export async function dropImportStage(sql: Sql): Promise<void> {
  await runStatements(sql, [DROP_TABLE]).catch(() => undefined);
}

export async function createImportStage(sql: Sql) {
  await runStatements(sql, [DROP_TABLE, ...CREATE_TABLE]);
  /** A block spans at most an hour, which bounds the rows that `readSorted` holds. */
  const openBlocks = new Map<
    string,
    { source: string; stream: number; samples: Sample[] }
  >();
  const writes: Write[] = [];
  let bufferedRowCount = 0;
  let blockCount = 0;

  async function packOpenBlocks(yieldToUi: () => Promise<void>) {
    for (const { source, stream, samples } of openBlocks.values()) {
      samples.sort((a, b) => a.t - b.t);
      const firstT = samples[0]?.t ?? 0;
      const block = packSamples(samples);
      blockCount += 1;
      writes.push(
        stageTable.add({ id: blockCount, source, stream, firstT, block }),
      );
      await yieldToUi();
    }
    openBlocks.clear();
    bufferedRowCount = 0;
  }

  /** Passes every staged row to `onRows` in time order, in batches of at most `ROWS_PER_BATCH`. */
  async function readSorted(
    onRows: (rows: StagedRow[], progress: number) => Promise<void>,
  ) {
    let pending: StagedRow[] = [];
    let cursor = { firstT: -1, id: 0 };
    let readCount = 0;

    async function emitRowsBefore(limitT: number) {
      const limitIndex = pending.findIndex(row => row.sample.t >= limitT);
      const rows = pending.splice(0, limitIndex < 0 ? Infinity : limitIndex);
      do {
        await onRows(
          rows.splice(0, ROWS_PER_BATCH),
          readCount / (blockCount || 1),
        );
      } while (rows.length > 0);
    }

    let page;
    do {
      page = await stageTable.select(
        sql,
        `WHERE firstT >= ? AND (firstT > ? OR id > ?)
         ORDER BY firstT, id LIMIT ${BLOCKS_PER_QUERY}`,
        [cursor.firstT, cursor.firstT, cursor.id],
      );
      for (const { id, source, stream, firstT, block } of page) {
        // No later block holds a row before `firstT`.
        await emitRowsBefore(firstT);
        const rows = unpackSamples(block).map(sample => ({
          source,
          stream,
          sample,
        }));
        pending =
          pending.length > 0 ? pending.concat(rows).sort(compareRows) : rows;
        cursor = { firstT, id };
        readCount += 1;
      }
    } while (page.length === BLOCKS_PER_QUERY);
    await emitRowsBefore(Infinity);
  }

  return {
    add({ source, stream, sample }: StagedRow) {
      const key = `${Math.floor(sample.t / HOUR)} ${stream} ${source}`;
      const block = openBlocks.get(key) ?? { source, stream, samples: [] };
      block.samples.push(sample);
      openBlocks.set(key, block);
      bufferedRowCount += 1;
    },
    async flushIfFull(yieldToUi: () => Promise<void>) {
      if (bufferedRowCount >= BLOCK_SIZE) {
        await packOpenBlocks(yieldToUi);
      }
      if (writes.length >= BLOCKS_PER_WRITE) {
        await sql.write(writes.splice(0));
      }
    },
    async flush(yieldToUi: () => Promise<void>) {
      await packOpenBlocks(yieldToUi);
      await sql.write(writes.splice(0));
    },
    readSorted,
  };
}

export type ImportStage = Awaited<ReturnType<typeof createImportStage>>;
