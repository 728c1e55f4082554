import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { figuresOf } from '../../dev/commands/figures';
import { playLog } from '../../dev/commands/playLog';

const START = Date.UTC(2026, 0, 1);

const logOf = (...rows) =>
  ['t_ms,shift_state,odometer_mi']
    .concat(
      rows.map(([seconds, ...cells]) =>
        [START + seconds * 1000, ...cells].join(),
      ),
    )
    .join('\n');

const play = async (csv, from = 1) =>
  figuresOf(
    (await playLog(csv, { kind: 'drive', source: 'poll', from })).recording,
  );

test('rows that repeat or step back are dropped, and a long step is a gap', async () => {
  const csv = logOf(
    [0, 'D', 100],
    [30, 'D', 101],
    [30, 'D', 101],
    [20, 'D', 900],
    [330, 'D', 109],
    [360, 'P', 110],
  );
  expect(await play(csv)).toMatchObject({
    sampleCount: 4,
    distanceKm: 16.09344,
    gapS: 300,
    energyUsedKwh: null,
  });
});

test('a drive ends at its last row before a long silence', async () => {
  const csv = logOf(
    [0, 'D', 100],
    [60, 'D', 101],
    [4000, 'D', 150],
    [4060, 'D', 152],
  );
  expect(await play(csv)).toMatchObject({
    status: 'completed',
    sampleCount: 2,
    distanceKm: 1.60934,
  });
  expect(await play(csv, 3)).toMatchObject({
    sampleCount: 2,
    distanceKm: 3.21869,
  });
  await expect(play(csv, 5)).rejects.toThrow(
    'There is no row 5: the log has 4.',
  );
});

test.each([0.25, 1, 3])(
  'polling records every row of a log with steps of %d s',
  async stepSeconds => {
    const rows = Array.from({ length: 41 }, (_, index) => [
      index * stepSeconds,
      'D',
      100 + index / 40,
    ]);
    expect(await play(logOf(...rows))).toMatchObject({
      sampleCount: 41,
      durationS: 40 * stepSeconds,
      distanceKm: 1.60934,
    });
  },
);

test('a gap between dense rows keeps its length', async () => {
  const csv = logOf(
    [0, 'D', 100],
    [1, 'D', 100],
    [2, 'D', 100],
    [1790, 'D', 120],
    [1791, 'P', 120],
  );
  expect(await play(csv)).toMatchObject({ sampleCount: 5, gapS: 1788 });
});

describe('the command', () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'play-'));
  fs.writeFileSync(
    path.join(folder, 'log.csv'),
    logOf([0, 'D', 100], [60, 'P', 101]),
  );
  afterAll(() => fs.rmSync(folder, { recursive: true }));

  const run = line =>
    spawnSync(
      process.execPath,
      ['--import', 'tsx', 'dev/commands/play.ts', ...line.split(' ')],
      {
        encoding: 'utf8',
        env: { ...process.env, INIT_CWD: folder },
      },
    );

  test('prints one JSON object, with null for what is not available', () => {
    expect(JSON.parse(run('log.csv --kind drive').stdout)).toEqual({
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
  ])('refuses "%s"', (line, message) => {
    expect(run(line)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  });
});
