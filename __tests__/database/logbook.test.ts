import { inputFile } from '../../dev/device/memoryFiles';
import { getPlacePair } from '../../src/analysis/places/findPlace';
import { openDatabase } from '../../src/database';
import history from '../../src/database/migrations/001-history';
import { recordings } from '../../src/database/recordings';
import { unattended } from '../../src/utils/job';
import { aRecording, VIN } from '../support/builders';
import { emptyDatabase, oldestDriver, samplesOf } from '../support/database';
import { everyTable } from '../support/everyTable';
import {
  createDrive,
  createFlatTariff,
  createMark,
  HOME,
  loadEntries,
  OFFICE,
  saveRecordings,
} from '../support/logbook';
import { aWorld } from '../support/world';

const TABLE_NAMES = [
  'places',
  'tariffs',
  'routeMarks',
  'gapMarks',
  'driveMarks',
  'chargeTotals',
];
const DRIVE = createDrive('2026-05-04T08:00Z', 100, 120);
const CHARGE = aRecording({ id: 'charge', kind: 'charge', stats: {} });

async function fillTables(database) {
  await saveRecordings(database, DRIVE, CHARGE);
  await database.places.save({
    ...HOME,
    address: 'Blåbærveien 1',
    tariffs: [createFlatTariff(0.31)],
  });
  await database.places.save(OFFICE);
  await database.routeMarks.save(
    createMark('commute', getPlacePair(HOME, OFFICE)),
  );
  await database.gapMarks.save(
    createMark('private', {
      vin: VIN,
      fromKm: 120,
      toKm: 150.25,
      day: '2026-05-05',
    }),
  );
  await database.driveMarks.save(
    createMark('business', { recordingId: DRIVE.id, purpose: 'Audit' }),
  );
  await database.chargeTotals.save(CHARGE.id, 12.5);
  return database;
}

async function readTables(database) {
  const tables = await everyTable(database);
  return TABLE_NAMES.map(name => ({ name, rows: tables[name] }));
}

const listEmptyTables = async database =>
  (await readTables(database))
    .filter(({ rows }) => rows.length === 0)
    .map(({ name }) => name);

test('a version 1 database keeps its recordings and gains the new tables', async () => {
  const driver = oldestDriver();
  await driver.batch(
    [...history, 'PRAGMA user_version = 1'].map(sql => ({ sql })),
  );
  await recordings({ query: driver.query, write: driver.batch }).save(DRIVE, {
    samples: [{ t: 1 }],
  });

  const database = await openDatabase(driver);

  expect(await database.recordings.list()).toMatchObject([DRIVE]);
  expect(await samplesOf(database, DRIVE.id)).toEqual([{ t: 1 }]);
  expect(await listEmptyTables(database)).toEqual(TABLE_NAMES);
});

test.each([
  ['a drive', ({ erase }) => erase.recording(DRIVE.id), ['driveMarks']],
  ['a charge', ({ erase }) => erase.recording(CHARGE.id), ['chargeTotals']],
  [
    'a place',
    ({ places }) => places.remove(HOME.id),
    ['tariffs', 'routeMarks'],
  ],
  ['another car', ({ erase }) => erase.car('OTHER'), []],
  [
    'the car',
    ({ erase }) => erase.car(VIN),
    ['gapMarks', 'driveMarks', 'chargeTotals'],
  ],
  [
    'all recordings',
    ({ erase }) => erase.allRecordings(),
    ['gapMarks', 'driveMarks', 'chargeTotals'],
  ],
  ['everything', ({ erase }) => erase.everything(), TABLE_NAMES],
])(
  'deleting %s empties only the tables that depend on it',
  async (_, deleteData, expected) => {
    const database = await fillTables(await emptyDatabase());
    await deleteData(database);
    expect(await listEmptyTables(database)).toEqual(expected);
  },
);

describe('with a row in every table', () => {
  let database;

  beforeEach(async () => {
    database = await fillTables(await emptyDatabase());
  });

  test.each([
    ['driveMarks', () => database.driveMarks.remove(DRIVE.id)],
    [
      'routeMarks',
      () => database.routeMarks.remove(getPlacePair(HOME, OFFICE)),
    ],
    ['chargeTotals', () => database.chargeTotals.save(CHARGE.id, null)],
  ])('the row of %s can be removed alone', async (tableName, removeRow) => {
    await removeRow();
    expect(await listEmptyTables(database)).toEqual([tableName]);
  });

  test.each([
    [CHARGE.id, 12.5],
    [DRIVE.id, null],
  ])('the entered total of "%s" is %p', async (recordingId, expected) => {
    expect(await database.chargeTotals.getAmount(recordingId)).toBe(expected);
  });

  test('the first recording day is that of the earliest recording', async () => {
    expect(await database.tariffs.getFirstRecordingDay()).toBe('2026-05-04');
  });

  test('recent purposes are distinct, newest first', async () => {
    for (const [index, purpose] of ['Client', 'Audit', null].entries()) {
      const recordingId = `drive-${index}`;
      await saveRecordings(database, aRecording({ id: recordingId }));
      await database.driveMarks.save(
        createMark('business', { recordingId, purpose }),
      );
    }
    expect(await database.driveMarks.listRecentPurposes('business')).toEqual([
      'Audit',
      'Client',
    ]);
  });
});

describe('a backup', () => {
  let source, target;

  const restoreBackup = () =>
    target.services.backups.restore(
      inputFile('picked', source.owner.shared.at(-1).bytes),
      '',
      unattended,
    );

  beforeAll(async () => {
    source = await aWorld();
    await fillTables(source.services.database);
    await source.services.settings.getState().change({ currency: 'NOK' });
    await source.services.backups.backUp('', unattended);
  });

  beforeEach(async () => {
    target = await aWorld();
  });

  it('restores places, tariffs, marks and totals', async () => {
    await restoreBackup();
    expect(await readTables(target.services.database)).toEqual(
      await readTables(source.services.database),
    );
  });

  it('restores the currency', async () => {
    await restoreBackup();
    expect(target.services.settings.getState().currency).toBe('NOK');
  });

  it('updates the cached places', async () => {
    await restoreBackup();
    await target.clock.advance(0);
    expect(target.services.places.getState().places).toMatchObject([
      { name: 'Home' },
      { name: 'Office' },
    ]);
  });

  it('restores the mark of a drive that is already stored under another id', async () => {
    await saveRecordings(target.services.database, {
      ...DRIVE,
      id: 'imported',
    });
    await restoreBackup();
    expect(await loadEntries(target.services.database)).toMatchObject([
      { recordingId: 'imported', mark: { purpose: 'Audit' } },
    ]);
  });
});
