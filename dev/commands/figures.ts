import type { Recording } from '../../src/types/recording';
import type { RecordingStats } from '../../src/types/summary';

const PRINTED = [
  'distanceKm',
  'durationS',
  'avgSpeed',
  'maxSpeed',
  'energyUsedKwh',
  'whPerKm',
  'socStart',
  'socEnd',
  'energyRegenKwh',
  'energyNetKwh',
  'energyAddedKwh',
  'gapS',
] as const satisfies (keyof RecordingStats)[];

/** A recording as the commands print it: metric, with null for not available. */
export function figuresOf({ status, sampleCount, stats }: Recording) {
  const figures = PRINTED.map(name => [name, stats?.[name] ?? null]);
  return { status, sampleCount, ...Object.fromEntries(figures) };
}
