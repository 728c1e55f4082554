import { findUnnamedStops } from '../analysis/places/unnamedStops';
import type { Database } from '../database';

const RECENT_RECORDING_COUNT = 60;
const MAX_SUGGESTION_COUNT = 4;

/** Loads what the Places screen shows besides the places themselves. */
export async function loadPlacesOverview(database: Database) {
  const [recordings, places, routeMarks] = await Promise.all([
    database.recordings.list({ limit: RECENT_RECORDING_COUNT }),
    database.places.list(),
    database.routeMarks.list(),
  ]);
  const unnamedStops = findUnnamedStops(recordings, places);
  return {
    routeMarks,
    unnamedStops: unnamedStops.slice(0, MAX_SUGGESTION_COUNT),
  };
}
