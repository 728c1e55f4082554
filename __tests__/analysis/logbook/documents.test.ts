import { buildLogbookCsv } from '../../../src/analysis/logbook/csvTable';
import { buildLogbookPdf } from '../../../src/analysis/logbook/pdfDocument';
import { i18n } from '../../../src/locales';
import { unattended } from '../../../src/utils/job';
import { sum } from '../../../src/utils/numbers';
import { METRIC } from '../../../src/utils/units';
import { aVehicle, VIN } from '../../support/builders';
import { emptyDatabase } from '../../support/database';
import { aFormat } from '../../support/format';
import {
  createDrive,
  createMark,
  HOME,
  loadEntries,
  saveRecordings,
} from '../../support/logbook';

let database;

beforeAll(async () => {
  database = await emptyDatabase();
  const drive = createDrive('2026-05-04T08:00Z', 100.04, 120.06, {
    from: HOME,
    to: { lat: -33.5, lon: 151.25 },
  });
  await saveRecordings(
    database,
    drive,
    createDrive('2026-05-08T08:00Z', 150.08, 160.13),
  );
  await database.places.save({ ...HOME, address: '1 High Street' });
  await database.driveMarks.save(
    createMark('business', {
      recordingId: drive.id,
      purpose: 'Audit',
      markedAt: drive.endedAt,
    }),
  );
});

async function buildCsvRecords(distanceUnit = 'km') {
  const entries = await loadEntries(database, { distanceUnit });
  const { columns, rows } = buildLogbookCsv(
    i18n.t,
    aFormat({ ...METRIC, distanceUnit }),
    VIN,
    entries,
  );
  return rows.map(row =>
    Object.fromEntries(
      columns.map(column => [column.header, column.getCell(row)]),
    ),
  );
}

async function buildPdfTables() {
  const logbook = {
    vehicle: aVehicle(),
    days: { from: '2026-05-01', to: '2026-05-31' },
    entries: await loadEntries(database),
  };
  const { blocks } = await buildLogbookPdf(
    i18n.t,
    aFormat(),
    logbook,
    unattended,
  );
  return blocks.filter(({ kind }) => kind === 'table');
}

test('the CSV has every field of a drive', async () => {
  expect((await buildCsvRecords())[0]).toEqual({
    Date: '2026-05-04',
    Entry: 'Drive',
    Start: '2026-05-04T10:00:00.000+02:00',
    End: '2026-05-04T10:30:00.000+02:00',
    From: 'Home, 1 High Street',
    To: '33.5000° S · 151.2500° E',
    'Odometer start (km)': 100,
    'Odometer end (km)': 120.1,
    'Distance (km)': 20.1,
    Category: 'Business',
    Purpose: 'Audit',
    'Category source': 'Marked by the owner',
    'Marked at': '2026-05-04T10:30:00.000+02:00',
    'Date basis': 'Known',
    VIN,
  });
});

test.each(['km', 'mi'])(
  "the CSV's rounded distances in %s add up to its odometer change",
  async unit => {
    const records = await buildCsvRecords(unit);
    expect(
      sum(records.map(record => record[`Distance (${unit})`])),
    ).toBeCloseTo(
      records.at(-1)[`Odometer end (${unit})`] -
        records[0][`Odometer start (${unit})`],
      9,
    );
  },
);

test("the PDF has each category's distance and share", async () => {
  const [categoryTable] = await buildPdfTables();
  expect(categoryTable.rows).toEqual([
    ['Business', '20.1 km', '33.4 %'],
    ['Commute', '0.0 km', '0.0 %'],
    ['Private', '0.0 km', '0.0 %'],
    ['Unmarked', '40.0 km', '66.6 %'],
  ]);
});

test('the PDF shows that an entry is unrecorded and that its date is estimated', async () => {
  const [, entryTable] = await buildPdfTables();
  expect(entryTable.rows[1]).toEqual(
    expect.arrayContaining(['≈ 6 May 2026', 'Unmarked (unrecorded)']),
  );
});
