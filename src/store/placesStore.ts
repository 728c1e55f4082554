import { createStore } from 'zustand/vanilla';
import { findUnnamedStops } from '../analysis/places/unnamedStops';
import type { Database } from '../database';

const RECENT_RECORDING_COUNT = 60;
const MAX_SUGGESTION_COUNT = 4;

/** Caches the places, so that list rows render their names without a query. */
export async function createPlacesStore(database: Database) {
  const initialPlaces = await database.places.list();
  const store = createStore(() => ({ places: initialPlaces }));
  database.onChange(['places', 'tariffs'], async () =>
    store.setState({ places: await database.places.list() }),
  );
  return store;
}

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
