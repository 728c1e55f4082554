import { createStore } from 'zustand/vanilla';
import type { Database } from '../database';
import type { Clock } from '../types/common';
import type { FleetMeter } from '../types/fleet';
import { billOf, NO_USAGE, type FleetUsage } from '../utils/fleetBill';

const NAME = 'fleetUsage';

export interface FleetUsageState extends FleetMeter {
  usage: FleetUsage;
  setCap(capUsd: number): Promise<void>;
  /** Follows the deletion of the stored count. */
  reset(): void;
}

export async function createFleetUsageStore(database: Database, clock: Clock) {
  const stored = await database.settings.getItem(NAME);
  return createStore<FleetUsageState>()((set, get) => {
    const bill = () => billOf(get().usage, clock.now());
    const save = (changes: Partial<FleetUsage>) => {
      const usage = { ...get().usage, ...changes };
      set({ usage });
      return database.settings.setItem(NAME, JSON.stringify(usage));
    };
    return {
      usage: stored ? JSON.parse(stored) : NO_USAGE,
      count(call) {
        const { month, calls } = bill();
        // A failed save must not fail the call, and the next one makes up for it.
        save({ month, calls: { ...calls, [call]: calls[call] + 1 } }).catch(
          () => undefined,
        );
      },
      capReached: () => bill().cap === 'reached',
      setCap: capUsd => save({ capUsd }),
      reset: () => set({ usage: NO_USAGE }),
    };
  });
}
