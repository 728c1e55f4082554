import {
  writeTeslaFi,
  writeTessie,
  writeTessieRaw,
} from '../../../dev/loggers/csv';
import { simulateDay } from '../../../dev/loggers/simulatedDay';
import {
  buildTeslaMateTables,
  writeTeslaMate,
} from '../../../dev/loggers/teslaMate';
import { rebuildSummary } from '../../../src/analysis/summary';
import {
  getOutline,
  importFiles,
  zipFiles,
  ZONE,
} from '../../support/importFiles';
import { S } from '../../support/world';

const day = simulateDay();
const teslaMateTables = buildTeslaMateTables(day, S);

const FILES = {
  teslaFi: writeTeslaFi(day, S, ZONE),
  tessie: writeTessie(day, ZONE, 'CEST'),
  tessieRaw: { [`${S}.zip`]: zipFiles(writeTessieRaw(day)) },
  teslaMate: writeTeslaMate(teslaMateTables),
};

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
