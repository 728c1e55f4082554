import type { Job } from '../types/common';

const BATCH_SIZE = 100;

/** Passes `items` to `processBatch` in slices, with a `job` step after each. */
export async function forEachBatch<Item>(
  items: Item[],
  job: Job,
  processBatch: (batch: Item[]) => unknown,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = items.slice(start, start + BATCH_SIZE);
    await processBatch(batch);
    await job.step((start + batch.length) / items.length);
  }
}
