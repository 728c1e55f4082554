import type { Device } from '../types/device';

const TIME_SLICE_MS = 25;

/** Like `Array.map`, but awaits `nextTurn` after each time slice so that the UI can render. */
export async function mapWithYields<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
  nextTurn: Device['nextTurn'],
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartedAt = Date.now();
  for (const item of items) {
    results.push(mapItem(item));
    if (Date.now() - sliceStartedAt >= TIME_SLICE_MS) {
      await nextTurn();
      sliceStartedAt = Date.now();
    }
  }
  return results;
}
