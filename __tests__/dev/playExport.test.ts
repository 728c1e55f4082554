import fs from 'node:fs';
import path from 'node:path';
import { createTempDirectory, runScript } from '../support/cli';
import { parseCsv } from '../support/parsers';

describe('play --export', () => {
  const workingDirectory = createTempDirectory();
  const outputDirectory = path.join(workingDirectory, 'new/out');
  const readOutput = name =>
    fs.readFileSync(path.join(outputDirectory, name), 'utf8');
  let result;

  beforeAll(() => {
    const log =
      't_ms,shift_state,odometer_mi\n1767225600000,D,100\n1767225660000,P,101';
    fs.writeFileSync(path.join(workingDirectory, 'log.csv'), log);
    const args = 'log.csv --kind drive --export new/out'.split(' ');
    result = runScript('play', args, workingDirectory);
  });

  test('prints only the JSON object', () => {
    expect(JSON.parse(result.stdout)).toMatchObject({ sampleCount: 2 });
  });

  test('creates the directory with four files', () => {
    expect(fs.readdirSync(outputDirectory).sort()).toEqual([
      'report.html',
      'route.gpx',
      'samples.csv',
      'statistics.csv',
    ]);
  });

  test('writes one metric row per sample', () => {
    const rows = parseCsv(readOutput('samples.csv'));
    expect(rows.map(row => row['Odometer (km)'])).toEqual([
      '160.9344',
      '162.543744',
    ]);
  });

  test('embeds the fonts in report.html', () => {
    expect(readOutput('report.html').match(/url\([^;)]+/g)).toEqual([
      'url(data:font/ttf',
      'url(data:font/ttf',
    ]);
  });
});
