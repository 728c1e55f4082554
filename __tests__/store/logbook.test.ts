import { getPlacePair } from '../../src/analysis/places/findPlace';
import { removeEntryMark, saveEntryMark } from '../../src/store/logbook';
import { round } from '../../src/utils/numbers';
import { aRecording, VIN } from '../support/builders';
import { emptyDatabase } from '../support/database';
import {
  createDrive,
  createMark,
  HOME,
  loadEntries,
  OFFICE,
  saveOdometerReading,
  saveRecordings,
} from '../support/logbook';

let database;
beforeEach(async () => {
  database = await emptyDatabase();
});

/** Returns `[kind, distanceKm, category]` for each entry. */
const loadRows = async days =>
  (await loadEntries(database, days)).map(({ kind, distanceKm, mark }) => [
    kind,
    round(distanceKm, 1),
    mark?.category ?? null,
  ]);

async function markEntry(index, category, changes = {}) {
  const entries = await loadEntries(database);
  await saveEntryMark(
    database,
    VIN,
    entries[index],
    createMark(category, changes),
  );
}

describe('the odometer between two drives', () => {
  const saveSecondDrive = (fromKm, toKm) =>
    saveRecordings(
      database,
      createDrive('2026-05-04T08:00Z', 100, 120),
      createDrive('2026-05-04T16:00Z', fromKm, toKm),
    );

  it('becomes an unrecorded entry when it rises', async () => {
    await saveSecondDrive(150, 160);
    expect(await loadRows()).toEqual([
      ['drive', 20, null],
      ['unrecorded', 30, null],
      ['drive', 10, null],
    ]);
  });

  it.each([120.161, 119.839])(
    'is added to the next drive when it differs by one stream step (%d km)',
    async fromKm => {
      await saveSecondDrive(fromKm, 130);
      expect(await loadRows()).toEqual([
        ['drive', 20, null],
        ['drive', 10, null],
      ]);
    },
  );

  it('becomes a mismatch entry when it falls, and leaves both drives their distance', async () => {
    await saveSecondDrive(90, 100);
    expect(await loadRows()).toEqual([
      ['drive', 20, null],
      ['mismatch', -30, null],
      ['drive', 10, null],
    ]);
  });

  it.each([9000, 5])(
    'ignores an outlying reading of %d km',
    async odometerKm => {
      await saveSecondDrive(120, 130);
      await saveOdometerReading(database, '2026-05-04T12:00Z', odometerKm);
      expect(await loadRows()).toEqual([
        ['drive', 20, null],
        ['drive', 10, null],
      ]);
    },
  );
});

describe('odometer readings', () => {
  it('produce an entry per interval without any recording', async () => {
    await saveOdometerReading(database, '2026-05-04T05:00Z', 100);
    await saveOdometerReading(database, '2026-05-05T05:00Z', 140);
    await saveOdometerReading(database, '2026-05-06T05:00Z', 165);
    expect(await loadEntries(database)).toMatchObject([
      { day: '2026-05-04', distanceKm: 40 },
      { day: '2026-05-05', distanceKm: 25 },
    ]);
  });

  it('produce no entry for a drive that is still being recorded', async () => {
    await saveRecordings(
      database,
      createDrive('2026-05-04T08:00Z', 100, 120),
      aRecording({
        status: 'recording',
        startedAt: Date.parse('2026-05-05T08:00Z'),
      }),
    );
    await saveOdometerReading(database, '2026-05-05T08:10Z', 128);
    expect(await loadRows()).toEqual([['drive', 20, null]]);
  });
});

describe('a gap across the end of a year', () => {
  const YEAR_2025 = { from: '2025-01-01', to: '2025-12-31' };
  const YEAR_2026 = { from: '2026-01-01', to: '2026-12-31' };

  beforeEach(() =>
    saveRecordings(
      database,
      createDrive('2025-12-28T08:00Z', 100, 120),
      createDrive('2026-01-20T08:00Z', 150, 160),
    ),
  );

  it('counts once, on the day halfway through it', async () => {
    expect(await loadRows(YEAR_2025)).toEqual([['drive', 20, null]]);
    expect((await loadEntries(database, YEAR_2026))[0]).toMatchObject({
      day: '2026-01-08',
      isDayEstimated: true,
      distanceKm: 30,
    });
  });

  it('moves to the day that the owner enters', async () => {
    await markEntry(1, 'business', { day: '2025-12-30' });
    expect(await loadRows(YEAR_2025)).toEqual([
      ['drive', 20, null],
      ['unrecorded', 30, 'business'],
    ]);
    expect(await loadRows(YEAR_2026)).toEqual([['drive', 10, null]]);
  });
});

describe('a mark on a gap', () => {
  const IMPORTED_DRIVE = createDrive('2026-05-05T08:00Z', 125, 137);

  beforeEach(async () => {
    await saveRecordings(
      database,
      createDrive('2026-05-04T08:00Z', 100, 120),
      createDrive('2026-05-06T08:00Z', 150, 160),
      createDrive('2026-05-07T08:00Z', 160, 161),
    );
    await markEntry(1, 'business');
  });

  it('covers an imported drive inside it, and the rest of the gap', async () => {
    await saveRecordings(database, IMPORTED_DRIVE);
    expect((await loadRows()).slice(1, 5)).toEqual([
      ['unrecorded', 5, 'business'],
      ['drive', 12, 'business'],
      ['unrecorded', 13, 'business'],
      ['drive', 10, null],
    ]);
  });

  it('stays on the other parts when one part is marked again', async () => {
    await saveRecordings(database, IMPORTED_DRIVE);
    await markEntry(1, 'private');
    expect((await loadRows()).slice(1, 4)).toEqual([
      ['unrecorded', 5, 'private'],
      ['drive', 12, 'business'],
      ['unrecorded', 13, 'business'],
    ]);
  });

  it('does not grow when an adjacent drive is deleted', async () => {
    await database.erase.recording('2026-05-06T08:00Z');
    expect((await loadRows()).slice(1, 3)).toEqual([
      ['unrecorded', 30, 'business'],
      ['unrecorded', 10, null],
    ]);
  });

  it('can be removed', async () => {
    await removeEntryMark(database, VIN, (await loadEntries(database))[1]);
    expect((await loadRows())[1]).toEqual(['unrecorded', 30, null]);
  });
});

describe('the default for a pair of places', () => {
  beforeEach(async () => {
    await saveRecordings(
      database,
      createDrive('2026-05-04T08:00Z', 100, 120, { from: HOME, to: OFFICE }),
      createDrive('2026-05-04T16:00Z', 120, 140, { from: OFFICE, to: HOME }),
    );
    await database.places.save(HOME);
    await database.places.save(OFFICE);
    await database.routeMarks.save(
      createMark('commute', getPlacePair(OFFICE, HOME)),
    );
  });

  it('marks past drives in both directions', async () => {
    expect(await loadRows()).toEqual([
      ['drive', 20, 'commute'],
      ['drive', 20, 'commute'],
    ]);
  });

  it("is overridden by a drive's own mark", async () => {
    await markEntry(0, 'business');
    expect(await loadRows()).toEqual([
      ['drive', 20, 'business'],
      ['drive', 20, 'commute'],
    ]);
  });

  it('does not mark a gap between the same places', async () => {
    await saveRecordings(
      database,
      createDrive('2026-05-09T16:00Z', 400, 420, { from: OFFICE, to: HOME }),
    );
    expect((await loadEntries(database))[2]).toMatchObject({
      start: { place: HOME },
      end: { place: OFFICE },
      mark: null,
    });
  });
});
