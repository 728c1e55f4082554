import type { GapMark, OdometerRange } from '../types/logbook';
import { MARK_COLUMNS } from './driveMarks';
import { defineTable, plain, type Sql, type Write } from './table';

export const gapMarksTable = defineTable<GapMark>('gapMarks', {
  vin: plain,
  fromKm: plain,
  toKm: plain,
  day: plain,
  ...MARK_COLUMNS,
});

const OVERLAPS_RANGE = 'vin = ? AND toKm > ? AND fromKm < ?';

export function createGapMarkQueries(sql: Sql) {
  const listOverlapping = (vin: string, { fromKm, toKm }: OdometerRange) =>
    gapMarksTable.select(sql, `WHERE ${OVERLAPS_RANGE}`, [vin, fromKm, toKm]);

  /** Deletes the marks inside `range`, and keeps their parts outside it. */
  async function buildClearWrites(
    vin: string,
    range: OdometerRange,
  ): Promise<Write[]> {
    const remainders = (await listOverlapping(vin, range))
      .flatMap(mark => [
        { ...mark, toKm: range.fromKm },
        { ...mark, fromKm: range.toKm },
      ])
      .filter(({ fromKm, toKm }) => fromKm < toKm);
    return [
      gapMarksTable.remove(OVERLAPS_RANGE, [vin, range.fromKm, range.toKm]),
      ...remainders.map(gapMarksTable.put),
    ];
  }

  return {
    listOverlapping,
    save: async (mark: GapMark) =>
      sql.write([
        ...(await buildClearWrites(mark.vin, mark)),
        gapMarksTable.put(mark),
      ]),
    remove: async (vin: string, range: OdometerRange) =>
      sql.write(await buildClearWrites(vin, range)),
  };
}
