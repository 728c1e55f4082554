import {
  writeTeslaFi,
  writeTessie,
  writeTessieRaw,
} from '../../../dev/loggers/csv';
import { simulateDay } from '../../../dev/loggers/simulatedDay';
import { MINUTE, SECOND } from '../../../src/utils/clock';
import {
  getOutline,
  importFiles,
  importOutlines,
  zipFiles,
  ZONE,
} from '../../support/importFiles';
import { S } from '../../support/world';

const day = simulateDay();
const tessieCsv = writeTessie(day, ZONE, 'CEST');
const rawExport = { [`${S}.zip`]: zipFiles(writeTessieRaw(day)) };

let expected;
beforeAll(async () => {
  expected = (await importFiles(writeTeslaFi(day, S, ZONE))).recordings;
});

test('units come from the header', async () => {
  const { recordings } = await importFiles(
    tessieCsv.replace('Odometer (mi)', 'Odometer (km)'),
  );
  expect(recordings[0].stats.distanceKm).toBeCloseTo(
    expected[0].stats.distanceKm / 1.609344,
    3,
  );
});

test('a degree sign in Latin-1 still names the temperature unit', async () => {
  const bytes = new Uint8Array(Buffer.from(tessieCsv, 'latin1'));
  expect(await importOutlines({ 'log.csv': bytes })).toEqual(
    expected.map(getOutline),
  );
});

test('charger power reveals a charge whose state cells are empty', async () => {
  const text = tessieCsv.replaceAll('"Charging"', '""');
  expect(await importOutlines(text)).toEqual(expected.map(getOutline));
});

test('a header in UTC overrides the zone answer', async () => {
  expect(await importOutlines(writeTessie(day, 'UTC', 'UTC'))).toEqual(
    expected.map(getOutline),
  );
});

test("the raw export's loose files equal its zip", async () => {
  expect(await importOutlines(writeTessieRaw(day))).toEqual(
    expected.map(getOutline),
  );
});

test('a zip from macOS imports despite its metadata entries', async () => {
  const zip = zipFiles({
    ...writeTessieRaw(day),
    '__MACOSX/._driving_states.csv': '\0\x05',
  });
  expect(await importOutlines({ 'Archive.zip': zip })).toEqual(
    expected.map(getOutline),
  );
});

test('raw files whose timestamps differ are joined by time', async () => {
  const delayed = day.map(sample => ({ ...sample, t: sample.t + SECOND }));
  const outlines = await importOutlines({
    ...writeTessieRaw(delayed),
    'driving_states.csv': writeTessieRaw(day)['driving_states.csv'],
  });
  expect(outlines).toMatchObject(
    expected.map(getOutline).map(({ kind, distanceKm, startPosition }) => ({
      kind,
      distanceKm,
      startPosition,
    })),
  );
});

test('the zone question shows an offset in the header with its sign', async () => {
  const { questions } = await importFiles(writeTessie(day, ZONE, 'GMT+2'));
  expect(questions.zone.abbreviation).toBe('GMT+2');
});

test('rows that repeat the last reading of an offline car do not extend its drive', async () => {
  const lastIndex = day.findIndex(sample => sample.gear === 'D') + 10;
  const repeatedSamples = Array.from({ length: 60 }, (_, index) => ({
    ...day[lastIndex],
    t: day[lastIndex].t + (index + 1) * MINUTE,
  }));
  const { recordings } = await importFiles({
    'online.csv': writeTessie(day.slice(0, lastIndex + 1), ZONE, 'CEST'),
    'offline.csv': writeTessie(repeatedSamples, ZONE, 'CEST').replaceAll(
      'online',
      'offline',
    ),
  });
  expect(recordings).toMatchObject([{ endedAt: day[lastIndex].t }]);
});

describe('a raw export whose charging file ends early', () => {
  const importTruncated = (samples, chargingRowCount) =>
    importFiles({
      ...writeTessieRaw(samples),
      'charging_states.csv': writeTessieRaw(samples.slice(0, chargingRowCount))[
        'charging_states.csv'
      ],
    });

  test('adds no energy after its last charging row', async () => {
    const samples = Array.from({ length: 300 }, (_, index) => ({
      t: day[0].t + index * MINUTE,
      odometerKm: 1000,
      chargingState: 'Charging',
      chargerPowerKw: 11,
    }));
    const { recordings } = await importTruncated(samples, 61);
    expect(recordings).toMatchObject([{ stats: { energyAddedKwh: 11 } }]);
  });

  test('gives a later drive no battery level', async () => {
    const { recordings } = await importTruncated(day, 1);
    expect(recordings.at(-1).stats).toMatchObject({
      socStart: null,
      socEnd: null,
    });
  });
});

test('the raw export has no drive energy', async () => {
  const { recordings } = await importFiles(rawExport);
  expect(recordings[0].stats.energyUsedKwh).toBeNull();
});

test("the raw export's energy added is an estimate from charger power", async () => {
  const { stats } = (await importFiles(rawExport)).recordings[1];
  expect(stats.addedEstimated).toBe(true);
  expect(stats.energyAddedKwh / expected[1].stats.energyAddedKwh).toBeCloseTo(
    1,
    1,
  );
});
