import type { LogbookEntry } from '../../src/analysis/logbook/entries';
import type { Database } from '../../src/database';
import { chargeTotalsTable } from '../../src/database/chargeTotals';
import { driveMarksTable } from '../../src/database/driveMarks';
import { gapMarksTable } from '../../src/database/gapMarks';
import type { Write } from '../../src/database/table';
import { loadLogbook } from '../../src/store/logbook';
import type { Mark } from '../../src/types/logbook';
import { DAY, HOUR } from '../../src/utils/clock';
import { metresBetween } from '../../src/utils/geo';
import { round } from '../../src/utils/numbers';
import { dayOf } from '../../src/utils/zone';
import { PLACES, type PlaceName } from '../car/places';
import type { Span } from './habits';

/** Entries of the most recent days stay unmarked, so that there is something to mark. */
const UNMARKED_DAY_COUNT = 9;
const RECEIPT_PRICE_PER_KWH = 0.54;
const BUSINESS_PURPOSES = [
  'Project review',
  'Site survey',
  'Contract meeting',
  'Staff training',
];

const hasEndpointAt = ({ start, end }: LogbookEntry, key: PlaceName) =>
  [start, end].some(
    ({ position }) =>
      position && metresBetween(position, PLACES[key].position) < 500,
  );

function createMark(entry: LogbookEntry): Mark {
  const markedAt = entry.end.t + 2 * HOUR;
  if (hasEndpointAt(entry, 'client')) {
    const purposeIndex =
      (Date.parse(entry.day) / DAY) % BUSINESS_PURPOSES.length;
    return {
      category: 'business',
      purpose: BUSINESS_PURPOSES[purposeIndex] ?? null,
      markedAt,
    };
  }
  const category = hasEndpointAt(entry, 'office') ? 'commute' : 'private';
  return { category, purpose: null, markedAt };
}

function buildMarkWrite(vin: string, entry: LogbookEntry): Write {
  const { recordingId, range } = entry;
  const mark = createMark(entry);
  return recordingId
    ? driveMarksTable.add({ ...mark, recordingId })
    : gapMarksTable.add({ ...mark, ...range, vin, day: entry.day });
}

/**
 * Marks the unmarked entries of `span`, or all of them with `marksEveryEntry`,
 * and enters a total for every third fast charge.
 */
export async function annotateHistory(
  database: Database,
  vin: string,
  { days, end, zone, marksEveryEntry }: Span & { marksEveryEntry?: boolean },
) {
  const range = {
    from: dayOf(end - days * DAY, zone),
    to: dayOf(end - UNMARKED_DAY_COUNT * DAY, zone),
  };
  const device = { region: { timeZone: () => zone }, nextTurn: async () => {} };
  const entries = await loadLogbook(
    { database, device },
    { vin, days: range, distanceUnit: 'km' },
  );
  const charges = await database.recordings.listStats({
    vin,
    kind: 'charge',
    days: range,
  });

  await database.sql.write([
    ...entries
      .filter(({ mark }) => marksEveryEntry || !mark)
      .map(entry => buildMarkWrite(vin, entry)),
    ...charges
      .filter(({ stats }) => stats.current === 'DC')
      .filter((_, index) => index % 3 === 0)
      .map(({ id, stats }) =>
        chargeTotalsTable.add({
          recordingId: id,
          amount: round(
            Number(stats.energyAddedKwh) * RECEIPT_PRICE_PER_KWH,
            2,
          ),
        }),
      ),
  ]);
}
