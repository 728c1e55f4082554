import type { Device } from '../types/device';
import { createTimeSlicer } from './timeSlicer';

/** Like `Array.map`, but awaits `nextTurn` after each time slice so that the UI can render. */
export async function mapWithYields<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
  nextTurn: Device['nextTurn'],
): Promise<Result[]> {
  const yieldIfDue = createTimeSlicer(nextTurn);
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    await yieldIfDue();
  }
  return results;
}
