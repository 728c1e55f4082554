import type { Sample } from '../types/sample';
import { splitArray } from '../utils/chunks';
import { packSamples, unpackSamples } from './sampleBlock';
import { defineTable, plain, type Sql, type Write } from './table';

/** A minute of streaming. */
export const BLOCK_SIZE = 240;

const BLOCKS_PER_QUERY = 32;

export const samplesTable = defineTable<{
  recordingId: string;
  firstT: number;
  block: string;
}>('samples', { recordingId: plain, firstT: plain, block: plain });

/**
 * The writes that store these samples. A block is known by its first sample,
 * so writing it again as it grows replaces it.
 */
export function putSamples(recordingId: string, allSamples: Sample[]): Write[] {
  return splitArray(allSamples, BLOCK_SIZE).map(blockSamples =>
    samplesTable.put({
      recordingId,
      firstT: Number(blockSamples[0]?.t),
      block: packSamples(blockSamples),
    }),
  );
}

export function samples(sql: Sql) {
  /** Hands over a recording's samples in order, a block at a time. */
  async function eachBlock(
    recordingId: string,
    take: (block: Sample[]) => unknown,
  ): Promise<void> {
    let after = -1;
    let rows;
    do {
      rows = await samplesTable.select(
        sql,
        `WHERE recordingId = ? AND firstT > ? ORDER BY firstT LIMIT ${BLOCKS_PER_QUERY}`,
        [recordingId, after],
      );
      for (const row of rows) {
        await take(unpackSamples(row.block));
        after = row.firstT;
      }
    } while (rows.length === BLOCKS_PER_QUERY);
  }

  return {
    eachBlock,
    save: (recordingId: string, all: Sample[]) =>
      sql.write(putSamples(recordingId, all)),
    /** The first block that starts after `afterT`, or no samples. */
    async readBlockAfter(recordingId: string, afterT: number) {
      const [row] = await samplesTable.select(
        sql,
        'WHERE recordingId = ? AND firstT > ? ORDER BY firstT LIMIT 1',
        [recordingId, afterT],
      );
      return row ? unpackSamples(row.block) : [];
    },
    /** The whole blocks that cover this stretch of time. */
    async covering(recordingId: string, from: number, to: number) {
      const rows = await samplesTable.select(
        sql,
        `WHERE recordingId = ? AND firstT <= ? AND firstT >= COALESCE(
           (SELECT MAX(firstT) FROM samples WHERE recordingId = ? AND firstT <= ?), 0)
         ORDER BY firstT`,
        [recordingId, to, recordingId, from],
      );
      return rows.flatMap(row => unpackSamples(row.block));
    },
  };
}
