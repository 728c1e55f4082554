import { createStore } from 'zustand/vanilla';
import type { Database } from '../database';

/** Caches the places, so that list rows render their names without a query. */
export async function createPlacesStore(database: Database) {
  const initialPlaces = await database.places.list();
  const store = createStore(() => ({ places: initialPlaces }));
  database.onChange(['places', 'tariffs'], async () =>
    store.setState({ places: await database.places.list() }),
  );
  return store;
}
