import fs from 'node:fs';
import path from 'node:path';
import { CARS } from '../../dev/car/profiles';
import { writeTeslaFi } from '../../dev/loggers/csv';
import { simulateDay } from '../../dev/loggers/simulatedDay';
import { createTempDirectory, runScript } from '../support/cli';

const day = simulateDay();
const directory = createTempDirectory();
const filePath = path.join(directory, 'log.csv');
fs.writeFileSync(filePath, writeTeslaFi(day, CARS.s.vin, 'Asia/Tokyo'));

const runImport = (...options) =>
  runScript('import', ['log.csv', ...options], directory);

test('prints the row counts and recordings as JSON', () => {
  const lastParked = day[day.findIndex(sample => sample.gear === 'D') - 1];
  expect(JSON.parse(runImport('--zone', 'Asia/Tokyo').stdout)).toMatchObject({
    rowsRead: day.length,
    rowsSkipped: 0,
    recordings: [
      { kind: 'drive', startedAt: new Date(lastParked.t).toISOString() },
      { kind: 'charge', energyAddedKwh: expect.any(Number) },
      { kind: 'drive', distanceKm: expect.any(Number) },
    ],
  });
});

test('a missing --zone goes to standard error, with exit status 1', () => {
  expect(runImport()).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('--zone'),
  });
});
