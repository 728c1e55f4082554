import fs from 'node:fs';
import path from 'node:path';
import { figuresOf } from '../../dev/commands/figures';
import { playLog } from '../../dev/commands/playLog';
import { createTempDirectory, runScript } from '../support/cli';

const START = Date.UTC(2026, 0, 1);

const buildLog = (...rows) =>
  ['t_ms,shift_state,odometer_mi']
    .concat(
      rows.map(([seconds, ...cells]) =>
        [START + seconds * 1000, ...cells].join(),
      ),
    )
    .join('\n');

const playDrive = async (csv, from = 1) =>
  figuresOf(
    (await playLog(csv, { kind: 'drive', source: 'poll', from })).recording,
  );

test('rows that repeat or step back are dropped, and a long step is a gap', async () => {
  const csv = buildLog(
    [0, 'D', 100],
    [30, 'D', 101],
    [30, 'D', 101],
    [20, 'D', 900],
    [330, 'D', 109],
    [360, 'P', 110],
  );
  expect(await playDrive(csv)).toMatchObject({
    sampleCount: 4,
    distanceKm: 16.09344,
    gapS: 300,
    energyUsedKwh: null,
  });
});

describe('a log with a long gap', () => {
  const csv = buildLog(
    [0, 'D', 100],
    [60, 'D', 101],
    [4000, 'D', 150],
    [4060, 'D', 152],
  );

  test('ends its drive at the last row before the gap', async () => {
    expect(await playDrive(csv)).toMatchObject({
      status: 'completed',
      sampleCount: 2,
      distanceKm: 1.60934,
    });
  });

  test('can be played from the row after the gap', async () => {
    expect(await playDrive(csv, 3)).toMatchObject({
      sampleCount: 2,
      distanceKm: 3.21869,
    });
  });

  test('rejects a start row beyond its end', async () => {
    await expect(playDrive(csv, 5)).rejects.toThrow(
      'There is no row 5: the log has 4.',
    );
  });
});

describe('the command', () => {
  const workingDirectory = createTempDirectory();
  fs.writeFileSync(
    path.join(workingDirectory, 'log.csv'),
    buildLog([0, 'D', 100], [60, 'P', 101]),
  );

  const runPlay = commandLine =>
    runScript('play', commandLine.split(' '), workingDirectory);

  test('prints one JSON object, with null for what is not available', () => {
    expect(JSON.parse(runPlay('log.csv --kind drive').stdout)).toEqual({
      status: 'completed',
      sampleCount: 2,
      distanceKm: 1.60934,
      durationS: 60,
      avgSpeed: 96.56064,
      maxSpeed: null,
      energyUsedKwh: null,
      whPerKm: null,
      socStart: null,
      socEnd: null,
      energyRegenKwh: null,
      energyNetKwh: null,
      energyAddedKwh: null,
      gapS: 0,
    });
  });

  test.each([
    ['log.csv', '--kind must be drive or charge.'],
    ['log.csv --kind drive --from 0', '--from must be a row number'],
    ['none.csv --kind drive', 'Cannot read none.csv.'],
  ])('refuses "%s"', (commandLine, message) => {
    expect(runPlay(commandLine)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  });
});
