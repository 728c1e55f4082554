import { createRandom } from '../../../dev/car/random';
import { driveSamples } from '../../../dev/demo/samples';
import { writeTeslaFi } from '../../../dev/loggers/csv';
import { simulateDay } from '../../../dev/loggers/simulatedDay';
import {
  buildTeslaMateTables,
  SAMPLE_TOKEN,
  writeTeslaMate,
} from '../../../dev/loggers/teslaMate';
import { summarize } from '../../../src/analysis/summary';
import { samplesOf } from '../../support/database';
import { everyTable } from '../../support/everyTable';
import {
  getOutline,
  importFiles,
  importOutlines,
  zipFiles,
  ZONE,
} from '../../support/importFiles';
import { S, X } from '../../support/world';

const day = simulateDay();
const teslaMateTables = buildTeslaMateTables(day, S);
const dump = writeTeslaMate(teslaMateTables);

let expected;
beforeAll(async () => {
  expected = (await importFiles(writeTeslaFi(day, S, ZONE))).recordings;
});

const mapTables = mapRows =>
  Object.fromEntries(
    Object.entries(teslaMateTables).map(([name, rows]) => [
      name,
      mapRows(rows, name),
    ]),
  );

test('a zipped backup equals the plain one', async () => {
  const zip = zipFiles({ 'teslamate.bck': dump });
  expect(await importOutlines({ 'teslamate.zip': zip })).toEqual(
    expected.map(getOutline),
  );
});

test('table order does not matter', async () => {
  const reversed = Object.fromEntries(
    Object.entries(teslaMateTables).reverse(),
  );
  expect(await importOutlines(writeTeslaMate(reversed))).toEqual(
    expected.map(getOutline),
  );
});

test('row order does not matter', async () => {
  const random = createRandom(1);
  const shuffled = mapTables(rows =>
    rows
      .map(row => ({ row, key: random.between(0, 1) }))
      .sort((a, b) => a.key - b.key)
      .map(({ row }) => row),
  );
  expect(await importOutlines(writeTeslaMate(shuffled))).toEqual(
    expected.map(getOutline),
  );
});

test('each car gets its own drives and charges', async () => {
  const secondCar = buildTeslaMateTables(day, X, 2);
  const { preview } = await importFiles(
    writeTeslaMate(mapTables((rows, name) => [...rows, ...secondCar[name]])),
  );
  const counts = { driveCount: 2, chargeCount: 1 };
  expect(preview.cars).toMatchObject([
    { vehicle: { vin: S }, ...counts },
    { vehicle: { vin: X }, ...counts },
  ]);
});

test('drives stay separate when no position is stored between them', async () => {
  const tables = {
    ...teslaMateTables,
    'public.charges': [],
    'public.positions': teslaMateTables['public.positions'].filter(
      row => row.drive_id,
    ),
  };
  expect(await importOutlines(writeTeslaMate(tables))).toHaveLength(2);
});

test('a streamed drive keeps its distance despite the coarse odometer', async () => {
  const samples = driveSamples({ minutes: 5 });
  const { recordings } = await importFiles(
    writeTeslaMate(buildTeslaMateTables(samples, S)),
  );
  expect(recordings).toMatchObject([{ sampleCount: samples.length }]);
  expect(recordings[0].stats.distanceKm).toBeCloseTo(
    summarize('drive', samples).stats.distanceKm,
    3,
  );
});

test('kWh per rated km is derived from the range gained in a charge', async () => {
  const { stats } = (await importFiles(dump)).recordings[1];
  expect(stats.kwhPerRatedKm).toBeCloseTo(expected[1].stats.kwhPerRatedKm, 2);
});

test('rows of a car that the backup lacks are counted as skipped', async () => {
  const tables = { ...teslaMateTables, 'public.charging_processes': [] };
  const { preview } = await importFiles(writeTeslaMate(tables));
  expect(preview.skipped).toMatchObject([
    {
      reason: 'unknownCar',
      rowCount: teslaMateTables['public.charges'].length,
    },
  ]);
});

test('no token reaches the database or the preview', async () => {
  const { database, preview, recordings } = await importFiles(dump);
  const samples = await Promise.all(
    recordings.map(({ id }) => samplesOf(database, id)),
  );
  expect(dump).toContain(SAMPLE_TOKEN);
  expect(
    JSON.stringify([await everyTable(database), samples, preview]),
  ).not.toContain(SAMPLE_TOKEN);
});
