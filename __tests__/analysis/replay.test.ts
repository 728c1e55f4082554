import fc from 'fast-check';
import { openRecording } from '../../src/analysis/openRecording';
import { findHighlights } from '../../src/analysis/replay/highlights';
import { createReplayReader } from '../../src/analysis/replay/reader';
import { poseAt, trackOf } from '../../src/analysis/replay/track';
import { isGap } from '../../src/analysis/steps';
import { summarize } from '../../src/analysis/summary';
import { emptyDatabase } from '../support/database';
import {
  samplesAt,
  START,
  steadyDrive,
  storeRecording,
} from '../support/samples';

async function replayOf(samples) {
  const database = await emptyDatabase();
  const { id, stats } = await storeRecording(database, samples);
  const spies = ['covering', 'readBlockAfter'].map(method =>
    jest.spyOn(database.samples, method),
  );
  const momentAt = createReplayReader(
    database,
    await openRecording(database, id),
  );
  const samplesRead = async () =>
    (
      await Promise.all(
        spies.flatMap(spy => spy.mock.results).map(({ value }) => value),
      )
    ).flat().length;
  return { at: s => momentAt(START + s * 1000), stats, samplesRead };
}

it('shows the sample and the figures so far, in whatever order times are asked', async () => {
  const drive = steadyDrive(1200, 0.25, s => ({
    powerKw: ((s * 4) % 97) - 30,
    gear: s > 500 && s < 650 ? 'P' : 'D',
  }));
  const { at } = await replayOf(drive);
  for (const s of fc.sample(fc.nat(1200), { seed: 5, numRuns: 12 })) {
    const { values, soFar } = await at(s);
    const { stats } = summarize('drive', drive.slice(0, s * 4 + 1));
    expect(values.powerKw).toBe(drive[s * 4].powerKw);
    expect(soFar.energyUsedKwh).toBe(stats.energyUsedKwh);
    expect(soFar.distanceKm).toBeCloseTo(stats.distanceKm, 4);
  }
});

it('plays through to the statistics', async () => {
  const { at, stats } = await replayOf(steadyDrive(1200, 0.25));
  for (let s = 0; s < 1200; s += 4) {
    expect((await at(s)).soFar.energyUsedKwh).toBeCloseTo(s * 0.005, 5);
  }
  expect((await at(1200)).soFar).toEqual(stats);
});

it('reads only a few minutes of samples to seek in a streamed hour', async () => {
  const { at, samplesRead } = await replayOf(steadyDrive(3600, 0.25));
  expect((await at(3500)).soFar).toMatchObject({
    distanceKm: 70,
    energyUsedKwh: 17.5,
  });
  expect(await samplesRead()).toBeLessThan(2000);
});

it('holds a polled value through the stream frames after it', async () => {
  const { at } = await replayOf(
    steadyDrive(600, 0.25, s => (s === 290 ? { outsideTempC: 21 } : {})),
  );
  expect((await at(310)).values.outsideTempC).toBe(21);
  expect((await at(500)).values.outsideTempC).toBeUndefined();
});

it('shows the first streamed elevation at the poll that precedes it', async () => {
  const { at } = await replayOf(
    steadyDrive(60, 1, seconds => ({
      elevationM: seconds < 2 ? undefined : 900 + seconds,
    })),
  );
  expect((await at(0)).values.elevationM).toBe(902);
});

it('shows no elevation when the first one is a minute later', async () => {
  const { at } = await replayOf(
    steadyDrive(120, 1, seconds => ({
      elevationM: seconds < 60 ? undefined : 900,
    })),
  );
  expect((await at(0)).values.elevationM).toBeUndefined();
});

it('shows no values in a gap, where the marker waits', async () => {
  const drive = steadyDrive(1000).filter((_, s) => s < 240 || s >= 800);
  const { at } = await replayOf(drive);
  const moment = await at(300);
  expect(moment.values).toEqual({});
  expect(moment.soFar.energyUsedKwh).toBe(1.195);
  expect(poseAt(trackOf(drive, isGap), moment.t).lat).toBe(drive[239].lat);
  expect((await at(800)).gap).toBeNull();
});

it('finds the end of a gap that lies between two blocks', async () => {
  const { at } = await replayOf(
    steadyDrive(1000).filter((_, seconds) => seconds < 240 || seconds >= 800),
  );
  expect((await at(300)).gap).toEqual({
    fromT: START + 239_000,
    toT: START + 800_000,
  });
});

it('shows speed 0 for a parked car, not its last speed in gear', async () => {
  const parked = { gear: undefined, speedKmh: undefined };
  const { at } = await replayOf(
    steadyDrive(60, 10, seconds => (seconds === 30 ? parked : {})),
  );
  expect((await at(35)).values.speedKmh).toBe(0);
});

describe('highlights', () => {
  const listHighlights = samples =>
    findHighlights(summarize('drive', samples).overview).map(
      ({ key, value, t }) => [key, value, (t - START) / 1000],
    );

  it('are the exact peak samples of a streamed hour', () => {
    const peaks = {
      100.25: { speedKmh: 130 },
      777.5: { powerKw: 310 },
      2001: { powerKw: -64 },
    };
    expect(
      listHighlights(steadyDrive(3600, 0.25, seconds => peaks[seconds])),
    ).toEqual([
      ['topSpeed', 130, 100.25],
      ['peakPower', 310, 777.5],
      ['peakRegen', 64, 2001],
    ]);
  });

  it('omit regeneration when there was none', () => {
    expect(listHighlights(steadyDrive(60)).map(([key]) => key)).toEqual([
      'topSpeed',
      'peakPower',
    ]);
  });
});

describe('the marker', () => {
  const halfway = (from, to) =>
    poseAt(
      trackOf(
        samplesAt([
          [0, from],
          [10, to],
        ]),
        isGap,
      ),
      START + 5000,
    );

  it('glides and turns the short way round', () => {
    expect(
      halfway(
        { lat: 10, lon: 179, headingDeg: 340 },
        { lat: 12, lon: -177, headingDeg: 40 },
      ),
    ).toEqual({ lat: 11, lon: -179, headingDeg: 10 });
  });

  it('points along the way when the car gave no heading', () => {
    expect(halfway({ lat: 10, lon: 5 }, { lat: 10, lon: 4 }).headingDeg).toBe(
      270,
    );
  });
});
