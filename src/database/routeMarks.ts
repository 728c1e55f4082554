import type { PlacePair, RouteMark } from '../types/logbook';
import { MARK_COLUMNS } from './driveMarks';
import { defineTable, plain, type Sql } from './table';

export const routeMarksTable = defineTable<RouteMark>('routeMarks', {
  firstPlaceId: plain,
  secondPlaceId: plain,
  ...MARK_COLUMNS,
});

export const createRouteMarkQueries = (sql: Sql) => ({
  list: () => routeMarksTable.select(sql),
  save: (mark: RouteMark) => sql.write([routeMarksTable.put(mark)]),
  remove: ({ firstPlaceId, secondPlaceId }: PlacePair) =>
    sql.write([
      routeMarksTable.remove('firstPlaceId = ? AND secondPlaceId = ?', [
        firstPlaceId,
        secondPlaceId,
      ]),
    ]),
});
