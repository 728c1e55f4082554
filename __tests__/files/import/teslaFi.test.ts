import { writeTeslaFi } from '../../../dev/loggers/csv';
import { simulateDay } from '../../../dev/loggers/simulatedDay';
import { SECOND } from '../../../src/utils/clock';
import {
  getOutline,
  importFiles,
  importOutlines,
  ZONE,
} from '../../support/importFiles';
import { S, X } from '../../support/world';

const day = simulateDay();
const teslaFiCsv = writeTeslaFi(day, S, ZONE);

let expected;
beforeAll(async () => {
  expected = (await importFiles(teslaFiCsv)).recordings;
});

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
  const outlines = await importOutlines(teslaFiCsv + secondCarRows);
  for (const vin of [S, X]) {
    expect(outlines.filter(outline => outline.vin === vin)).toEqual(
      expected.map(recording => getOutline({ ...recording, vin })),
    );
  }
});

test('two cars without VINs are refused', async () => {
  const secondCarRows = teslaFiCsv
    .replace(/^.*\n/, '')
    .replaceAll(`,${S.slice(-6)},`, ',42,');
  const text = (teslaFiCsv + secondCarRows).replaceAll(S, '');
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
  const { questions } = await importFiles(writeTeslaFi(day, S, 'Asia/Kolkata'));
  expect(questions.zone.hint.offsetMs).toBe(5.5 * 3600 * SECOND);
});
