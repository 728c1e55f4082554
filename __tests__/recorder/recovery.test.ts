import { summarize } from '../../src/analysis/summary';
import { createServices } from '../../src/services';
import { MINUTE, SECOND } from '../../src/utils/clock';
import { setUpRecorder } from '../support/recorder';
import { S } from '../support/world';

test('a killed recording is marked failed, with its samples up to the last second and its statistics', async () => {
  const { world, advance, recordDrive, readRecording, readSamples } =
    await setUpRecorder();
  await recordDrive(20_900);
  await world.relaunch();
  expect((await readRecording()).status).toBe('failed');
  await advance(0);

  const samples = await readSamples();
  const { id, ...recording } = await readRecording();
  expect(world.clock.now() - samples.at(-1).t).toBeLessThanOrEqual(1250);
  expect(recording).toMatchObject({
    sampleCount: samples.length,
    endedAt: samples.at(-1).t,
    stats: summarize('drive', samples).stats,
  });
  expect(await world.services.database.overviews.of(id)).not.toBeNull();
});

test('a killed recording is reported at the next launch only', async () => {
  const { world, advance, recordDrive, getRecorder } = await setUpRecorder();
  await recordDrive(2 * SECOND);
  await world.relaunch();
  await advance(0);
  expect(getRecorder().cutShort).toEqual({ recordings: 1, disarmed: false });
  await world.relaunch();
  expect(getRecorder().cutShort).toBeNull();
});

test('a kill while paused loses nothing', async () => {
  const {
    world,
    advance,
    recordDrive,
    getRecorder,
    readRecording,
    getLiveState,
  } = await setUpRecorder();
  await recordDrive(5900);
  await getRecorder().pause(S);
  const { sampleCount } = getLiveState().recording;
  await world.relaunch();
  await advance(0);
  expect(await readRecording()).toMatchObject({
    status: 'failed',
    sampleCount,
  });
});

describe('launch does not wait for the figures', () => {
  async function suspendRecovery() {
    const harness = await setUpRecorder({ source: 'poll' });
    await harness.recordDrive(MINUTE);
    harness.world.kill();
    let resumeRecovery;
    const resumed = new Promise(resolve => (resumeRecovery = resolve));
    const { device, ...ports } = harness.world.ports;
    const { database } = await createServices({
      ...ports,
      device: { ...device, nextTurn: () => resumed },
    });
    const [interrupted] = await database.recordings.list();
    expect(interrupted).toMatchObject({ status: 'failed', stats: null });
    return { ...harness, database, interrupted, resumeRecovery };
  }

  test('and a second kill only defers them', async () => {
    const { world, advance, readRecording } = await suspendRecovery();
    await world.relaunch();
    await advance(0);
    expect((await readRecording()).stats.durationS).toBe(60);
  });

  test('and a recording deleted meanwhile stays deleted', async () => {
    const { database, advance, interrupted, resumeRecovery } =
      await suspendRecovery();
    await database.erase.recording(interrupted.id);
    resumeRecovery();
    await advance(0);
    expect(await database.recordings.list()).toEqual([]);
    expect(await database.overviews.of(interrupted.id)).toBeNull();
  });
});

describe('a full disk', () => {
  async function recordOnFullDisk() {
    const harness = await setUpRecorder({ source: 'poll' });
    await harness.recordDrive(MINUTE);
    harness.world.faults.writes = true;
    await harness.advance(MINUTE);
    expect(harness.getRecorder().unsaved).toHaveLength(1);
    expect(await harness.readSamples()).toHaveLength(7);
    return harness;
  }

  test('is shown, and every sample is stored once writes succeed', async () => {
    const { world, advance, getRecorder, readSamples } =
      await recordOnFullDisk();
    world.faults.writes = false;
    await advance(SECOND);
    expect(getRecorder().unsaved).toEqual([]);
    expect(await readSamples()).toHaveLength(13);
  });

  test('posts one notice, for an owner whose phone is locked', async () => {
    const { phone } = await recordOnFullDisk();
    expect(phone.announced).toMatchObject([
      { title: 'The recording cannot be saved' },
    ]);
  });

  test('keeps an automatic stop from announcing the drive as recorded', async () => {
    const { control, advance, getLiveState, phone } = await recordOnFullDisk();
    control.park(S);
    await advance(11 * MINUTE);
    expect(getLiveState()).toBeUndefined();
    expect(phone.announced.at(-1).title).toBe('The recording cannot be saved');
  });

  test('is retried after Stop', async () => {
    const { world, advance, getRecorder, readRecording, phone } =
      await recordOnFullDisk();
    await getRecorder().stop(S);
    await advance(MINUTE);
    expect(phone.notice).toBeNull();
    expect(getRecorder().unsaved).toHaveLength(1);
    world.faults.writes = false;
    await advance(SECOND);
    expect(getRecorder().unsaved).toEqual([]);
    expect(await readRecording()).toMatchObject({
      status: 'completed',
      sampleCount: 13,
    });
  });

  test('writes nothing after all recordings are deleted', async () => {
    const { world, advance, getRecorder, listRecordings } =
      await recordOnFullDisk();
    await getRecorder().discard();
    world.faults.writes = false;
    await world.services.database.erase.allRecordings();
    await advance(MINUTE);
    expect(await listRecordings()).toEqual([]);
    expect(
      await world.services.database.sql.query('SELECT 1 FROM samples'),
    ).toEqual([]);
    expect(getRecorder().unsaved).toEqual([]);
  });

  test('does not keep the app from launching after a kill', async () => {
    const { world, advance, getRecorder, readRecording } =
      await recordOnFullDisk();
    await world.relaunch();
    expect(getRecorder().unsaved).toHaveLength(1);
    await advance(0);
    world.faults.writes = false;
    await advance(10 * SECOND);
    expect(await readRecording()).toMatchObject({
      status: 'failed',
      sampleCount: 7,
    });
  });
});

test('a poll that arrives just after the last stream frame is saved within a second', async () => {
  const { world, control, advance, recordDrive, readSamples } =
    await setUpRecorder({ latencyMs: 300 });
  await recordDrive(5 * SECOND);
  const { api } = world.services;
  const { readData } = api;
  const pollReceived = new Promise(resolve => {
    api.readData = async car => {
      // The stream stops while the request is on its way to the service.
      world.clock.after(100, () => control.silenceStream());
      const snapshot = await readData(car);
      resolve(snapshot.reading.t);
      return snapshot;
    };
  });
  const pollTime = await world.clock.until(pollReceived);

  await advance(SECOND);
  await world.relaunch();

  expect((await readSamples()).at(-1).t).toBe(pollTime);
});
