import type { Job } from '../types/common';
import { splitArray } from '../utils/chunks';

/** A third of a storage block, which a phone encodes and writes without a visible stall. */
const BATCH_SIZE = 80;

export const splitIntoBatches = <Item>(items: Item[]): Item[][] =>
  splitArray(items, BATCH_SIZE);

/** Passes `items` to `processBatch` in slices, with a `job` step after each. */
export async function forEachBatch<Item>(
  items: Item[],
  job: Job,
  processBatch: (batch: Item[]) => unknown,
): Promise<void> {
  const batches = splitIntoBatches(items);
  for (const [index, batch] of batches.entries()) {
    await processBatch(batch);
    await job.step((index + 1) / batches.length);
  }
}
