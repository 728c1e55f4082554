import fs from 'node:fs';
import path from 'node:path';
import { writeExportFiles } from '../../dev/commands/exportFiles';
import { playLog } from '../../dev/commands/playLog';
import { createTempDirectory } from '../support/cli';
import { findElements, parseCsv, parseXml } from '../support/parsers';
import { referenceText } from '../support/reference';

const KM_PER_MILE = 1.609344;

describe('the exports of drive-suburb.csv', () => {
  const log = referenceText('recordings', 'drive-suburb.csv');
  const logRows = parseCsv(log);
  const outputDirectory = createTempDirectory();
  const readOutput = name =>
    fs.readFileSync(path.join(outputDirectory, name), 'utf8');

  beforeAll(async () => {
    const { world, recording } = await playLog(log, {
      kind: 'drive',
      source: 'poll',
      from: 1,
    });
    await writeExportFiles(world.services, recording.id, outputDirectory);
  });

  test('samples.csv has one row per sample, with the log’s values in metric units', () => {
    const exported = parseCsv(readOutput('samples.csv')).map(row => ({
      t: Date.parse(row.Time),
      powerKw: Number(row['Power (kW)']),
      odometerKm: Number(row['Odometer (km)']),
    }));
    expect(exported).toHaveLength(42);
    expect(exported).toEqual(
      logRows.map(row => ({
        t: Number(row.t_ms),
        powerKw: Number(row.power_kw),
        odometerKm: expect.closeTo(row.odometer_mi * KM_PER_MILE, 5),
      })),
    );
  });

  test('statistics.csv has the drive’s figures', () => {
    expect(parseCsv(readOutput('statistics.csv'))).toMatchObject([
      {
        'Distance (km)': '9.861',
        'Duration (s)': '922',
        'Energy used (kWh)': '1.3',
      },
    ]);
  });

  test('route.gpx has the log’s positions', () => {
    const points = findElements(parseXml(readOutput('route.gpx')), 'trkpt');
    expect(
      points.map(point =>
        ['lat', 'lon'].map(name => Number(point.getAttribute(name))),
      ),
    ).toEqual(
      logRows.map(row =>
        [row.lat, row.lon].map(degrees => expect.closeTo(Number(degrees), 5)),
      ),
    );
  });
});
