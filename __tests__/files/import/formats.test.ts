import { strToU8, zipSync } from 'fflate';
import { createRandom } from '../../../dev/car/random';
import { driveSamples } from '../../../dev/demo/samples';
import {
  writeTeslaFi,
  writeTessie,
  writeTessieRaw,
} from '../../../dev/loggers/csv';
import { simulateDay } from '../../../dev/loggers/simulatedDay';
import {
  buildTeslaMateTables,
  SAMPLE_TOKEN,
  writeTeslaMate,
} from '../../../dev/loggers/teslaMate';
import { rebuildSummary, summarize } from '../../../src/analysis/summary';
import { MINUTE, SECOND } from '../../../src/utils/clock';
import { samplesOf } from '../../support/database';
import { everyTable } from '../../support/everyTable';
import { importFiles, ZONE } from '../../support/importFiles';
import { S, X } from '../../support/world';

const day = simulateDay();
const teslaMateTables = buildTeslaMateTables(day, S);

const zipFiles = texts =>
  zipSync(
    Object.fromEntries(
      Object.entries(texts).map(([name, text]) => [name, strToU8(text)]),
    ),
  );

const FILES = {
  teslaFi: writeTeslaFi(day, S, ZONE),
  tessie: writeTessie(day, ZONE, 'CEST'),
  tessieRaw: { [`${S}.zip`]: zipFiles(writeTessieRaw(day)) },
  teslaMate: writeTeslaMate(teslaMateTables),
};

/** The values that all four formats can express. */
const getOutline = ({ vin, kind, startedAt, endedAt, sampleCount, stats }) => ({
  vin,
  kind,
  startedAt,
  endedAt,
  sampleCount,
  distanceKm: stats.distanceKm?.toFixed(3),
  maxSpeed: stats.maxSpeed?.toFixed(3),
  outsideTempC: stats.outsideTempC?.toFixed(3),
  startPosition: stats.startPosition,
  current: stats.current,
});

const importOutlines = async contents =>
  (await importFiles(contents)).recordings.map(getOutline);

let expected;
beforeAll(async () => {
  expected = (await importFiles(FILES.teslaFi)).recordings;
});

test('the simulated day splits into a drive, a charge and a drive', () => {
  expect(expected.map(({ kind }) => kind)).toEqual([
    'drive',
    'charge',
    'drive',
  ]);
});

test("the drives add up to the day's odometer difference", () => {
  expect(
    expected[0].stats.distanceKm + expected[2].stats.distanceKm,
  ).toBeCloseTo(day.at(-1).odometerKm - day[0].odometerKm, 3);
});

test.each(Object.keys(FILES))(
  '%s is detected by content and gives the same recordings',
  async format => {
    const { preview, recordings } = await importFiles(FILES[format]);
    expect(preview).toMatchObject({ format, skipped: [] });
    expect(recordings.map(getOutline)).toEqual(expected.map(getOutline));
  },
);

test.each(['tessie', 'teslaMate'])('%s gives the same energy', async format => {
  const getEnergy = ({ stats }) => [stats.energyUsedKwh, stats.energyAddedKwh];
  const { recordings } = await importFiles(FILES[format]);
  expect(recordings.map(getEnergy)).toEqual(expected.map(getEnergy));
});

test.each([
  ['teslaFi', ['zone']],
  ['tessie', ['zone', 'vin']],
  ['tessieRaw', []],
  ['teslaMate', []],
])('%s asks only for %j', async (format, expectedQuestions) => {
  const { questions } = await importFiles(FILES[format]);
  expect(Object.keys(questions)).toEqual(expectedQuestions);
});

test('the stored samples rebuild the stored statistics', async () => {
  const { database, recordings } = await importFiles(FILES.teslaMate);
  for (const recording of recordings) {
    expect((await rebuildSummary(database, recording)).stats).toEqual(
      recording.stats,
    );
  }
});

describe('TeslaFi', () => {
  const midDriveIndex = day.findIndex(sample => sample.gear === 'D') + 5;

  test('a drive across two files is one recording, in either file order', async () => {
    const outlines = await importOutlines({
      'second.csv': writeTeslaFi(day.slice(midDriveIndex), S, ZONE),
      'first.csv': writeTeslaFi(day.slice(0, midDriveIndex), S, ZONE),
    });
    expect(outlines).toEqual(expected.map(getOutline));
  });

  test('two cars in one file get separate recordings', async () => {
    const secondCarRows = writeTeslaFi(day, X, ZONE).replace(/^.*\n/, '');
    const outlines = await importOutlines(FILES.teslaFi + secondCarRows);
    for (const vin of [S, X]) {
      expect(outlines.filter(outline => outline.vin === vin)).toEqual(
        expected.map(recording => getOutline({ ...recording, vin })),
      );
    }
  });

  test('two cars without VINs are refused', async () => {
    const secondCarRows = FILES.teslaFi
      .replace(/^.*\n/, '')
      .replaceAll(`,${S.slice(-6)},`, ',42,');
    const text = (FILES.teslaFi + secondCarRows).replaceAll(S, '');
    await expect(importFiles(text)).rejects.toThrow('holds several cars');
  });

  test('a row without readings is not a parked sample', async () => {
    const samples = day.toSpliced(midDriveIndex, 0, {
      t: day[midDriveIndex].t - SECOND,
    });
    expect(await importOutlines(writeTeslaFi(samples, S, ZONE))).toEqual(
      expected.map(getOutline),
    );
  });

  test('the GPS fix time gives the UTC offset as a hint', async () => {
    const { questions } = await importFiles(
      writeTeslaFi(day, S, 'Asia/Kolkata'),
    );
    expect(questions.zone.hint.offsetMs).toBe(5.5 * 3600 * SECOND);
  });
});

describe('Tessie', () => {
  test('units come from the header', async () => {
    const { recordings } = await importFiles(
      FILES.tessie.replace('Odometer (mi)', 'Odometer (km)'),
    );
    expect(recordings[0].stats.distanceKm).toBeCloseTo(
      expected[0].stats.distanceKm / 1.609344,
      3,
    );
  });

  test('a degree sign in Latin-1 still names the temperature unit', async () => {
    const bytes = new Uint8Array(Buffer.from(FILES.tessie, 'latin1'));
    expect(await importOutlines({ 'log.csv': bytes })).toEqual(
      expected.map(getOutline),
    );
  });

  test('charger power reveals a charge whose state cells are empty', async () => {
    const text = FILES.tessie.replaceAll('"Charging"', '""');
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
        'charging_states.csv': writeTessieRaw(
          samples.slice(0, chargingRowCount),
        )['charging_states.csv'],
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
    const { recordings } = await importFiles(FILES.tessieRaw);
    expect(recordings[0].stats.energyUsedKwh).toBeNull();
  });

  test("the raw export's energy added is an estimate from charger power", async () => {
    const { stats } = (await importFiles(FILES.tessieRaw)).recordings[1];
    expect(stats.addedEstimated).toBe(true);
    expect(stats.energyAddedKwh / expected[1].stats.energyAddedKwh).toBeCloseTo(
      1,
      1,
    );
  });
});

describe('TeslaMate', () => {
  const mapTables = mapRows =>
    Object.fromEntries(
      Object.entries(teslaMateTables).map(([name, rows]) => [
        name,
        mapRows(rows, name),
      ]),
    );

  test('a zipped backup equals the plain one', async () => {
    const zip = zipFiles({ 'teslamate.bck': FILES.teslaMate });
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
    const { stats } = (await importFiles(FILES.teslaMate)).recordings[1];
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
    const { database, preview, recordings } = await importFiles(
      FILES.teslaMate,
    );
    const samples = await Promise.all(
      recordings.map(({ id }) => samplesOf(database, id)),
    );
    expect(FILES.teslaMate).toContain(SAMPLE_TOKEN);
    expect(
      JSON.stringify([await everyTable(database), samples, preview]),
    ).not.toContain(SAMPLE_TOKEN);
  });
});
