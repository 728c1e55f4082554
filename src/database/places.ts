import type { Place } from '../types/places';
import { routeMarksTable } from './routeMarks';
import { defineTable, plain, type Sql } from './table';
import { createTariffQueries, tariffsTable } from './tariffs';

export const placesTable = defineTable<Omit<Place, 'tariffs'>>('places', {
  id: plain,
  name: plain,
  address: plain,
  lat: plain,
  lon: plain,
  radiusM: plain,
  lossPercent: plain,
});

export const createPlaceQueries = (sql: Sql) => ({
  /** Sorted by name. */
  async list(): Promise<Place[]> {
    const rows = await placesTable.select(
      sql,
      'ORDER BY name COLLATE NOCASE, id',
    );
    const tariffRows = await createTariffQueries(sql).list();
    return rows.map(row => ({
      ...row,
      tariffs: tariffRows
        .filter(({ placeId }) => placeId === row.id)
        .map(({ fromDay, rates }) => ({ fromDay, rates })),
    }));
  },
  /** Inserts or replaces the place and all of its tariffs. */
  save: (place: Place) =>
    sql.write([
      placesTable.put(place),
      tariffsTable.remove('placeId = ?', [place.id]),
      ...place.tariffs.map(tariff =>
        tariffsTable.put({ ...tariff, placeId: place.id }),
      ),
    ]),
  /** Also deletes the tariffs and route marks that refer to the place. */
  remove: (id: string) =>
    sql.write([
      placesTable.remove('id = ?', [id]),
      tariffsTable.remove('placeId = ?', [id]),
      routeMarksTable.remove('? IN (firstPlaceId, secondPlaceId)', [id]),
    ]),
});
