import fs from 'node:fs';
import { createTimeResolver } from '../../src/files/import/csv/localTime';
import { createTimestampParser } from '../../src/files/import/text/timestamps';
import { importFiles } from '../support/importFiles';
import { referencePath, referenceText } from '../support/reference';
import { SUBURB_DRIVE_FIGURES } from '../support/referenceFigures';

const importReference = (name, zone) =>
  importFiles(
    { [name]: fs.readFileSync(referencePath('imports', name)) },
    { zone },
  );

test('TeslaFi62020.csv gives the suburb drive of the first of its two cars', async () => {
  const { recordings } = await importReference(
    'TeslaFi62020.csv',
    'America/New_York',
  );
  expect(recordings).toMatchObject([
    {
      kind: 'drive',
      vin: expect.stringMatching(/1$/),
      startedAt: Date.parse('2020-06-15T20:28:50Z'),
      stats: SUBURB_DRIVE_FIGURES,
    },
  ]);
});

test('TeslaFi62016.csv gives two drives and a charge', async () => {
  const { recordings } = await importReference(
    'TeslaFi62016.csv',
    'America/Los_Angeles',
  );
  expect(recordings).toMatchObject([
    { kind: 'drive', stats: { distanceKm: expect.closeTo(1.84, 2) } },
    { kind: 'drive', stats: { distanceKm: expect.closeTo(5.011, 2) } },
    { kind: 'charge', stats: { energyAddedKwh: 10.11 } },
  ]);
});

test('TeslaFi102019.csv gives 218 rows and no recording', async () => {
  const { preview } = await importReference(
    'TeslaFi102019.csv',
    'Europe/Berlin',
  );
  expect(preview).toMatchObject({ rowCount: 218, skipped: [], newCount: 0 });
});

test('the times of TeslaFi102019.csv increase through the repeated hour', () => {
  const parseTimestamp = createTimestampParser();
  const resolveTime = createTimeResolver('Europe/Berlin');
  const rows = referenceText('imports', 'TeslaFi102019.csv')
    .trim()
    .split('\n')
    .slice(1);
  const times = rows.map(row => resolveTime(parseTimestamp(row.split(',')[1])));
  expect(times).toHaveLength(218);
  expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
});
