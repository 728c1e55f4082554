import type { Recording } from '../types/recording';
import type { Format, Measure } from './format';

/** What a recording is known by: a drive's distance, or a charge's energy. */
export const mainFigure = (
  { kind, stats }: Recording,
  format: Format,
): Measure =>
  kind === 'drive'
    ? format.measure('distance', stats?.distanceKm)
    : format.measure('energy', stats?.energyAddedKwh);
