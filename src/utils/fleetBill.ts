import type { BilledCall } from '../types/fleet';
import { round, sum } from './numbers';
import { dayOf } from './zone';

export const BILLED_CALLS = ['read', 'command', 'wake'] as const;

/** The carmaker's prices, as calls per US dollar. */
export const CALLS_PER_USD: Record<BilledCall, number> = {
  read: 500,
  command: 1000,
  wake: 50,
};

export const FREE_CREDIT_USD = 10;
const WARN_AT_SHARE = 0.75;

export interface FleetUsage {
  /** `YYYY-MM`, in UTC. */
  month: string;
  calls: Record<BilledCall, number>;
  capUsd: number;
}

export const NO_USAGE: FleetUsage = {
  month: '',
  calls: { read: 0, command: 0, wake: 0 },
  capUsd: FREE_CREDIT_USD,
};

type CapState = 'ok' | 'near' | 'reached';

function capState(costUsd: number, capUsd: number): CapState {
  if (costUsd >= capUsd) {
    return 'reached';
  }
  return costUsd >= capUsd * WARN_AT_SHARE ? 'near' : 'ok';
}

/** This month's calls and their cost. A new month starts from nothing. */
export function billOf(usage: FleetUsage, now: number) {
  const { capUsd } = usage;
  const month = dayOf(now, 'UTC').slice(0, 7);
  const calls = usage.month === month ? usage.calls : NO_USAGE.calls;
  const costUsd = round(
    sum(BILLED_CALLS.map(call => calls[call] / CALLS_PER_USD[call])),
    3,
  );
  return { month, calls, costUsd, capUsd, cap: capState(costUsd, capUsd) };
}
