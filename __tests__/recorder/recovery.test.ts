import { summarize } from '../../src/analysis/summary';
import { createServices } from '../../src/services';
import { MINUTE, SECOND } from '../../src/utils/clock';
import { S } from '../support/world';
import { aScene } from './scene';

test('a killed recording is failed, whole to its last second, and has its figures', async () => {
  const { world, advance, driveFor, recorder, newest, samples } =
    await aScene();
  await driveFor(20_900);
  await world.relaunch();
  expect((await newest()).status).toBe('failed');
  await advance(0);

  const all = await samples();
  const { id, ...recording } = await newest();
  expect(world.clock.now() - all.at(-1).t).toBeLessThanOrEqual(1250);
  expect(recording).toMatchObject({
    sampleCount: all.length,
    endedAt: all.at(-1).t,
    stats: summarize('drive', all).stats,
  });
  expect(await world.services.database.overviews.of(id)).not.toBeNull();
  expect(recorder().cutShort).toEqual({ recordings: 1, disarmed: false });
  await world.relaunch();
  expect(recorder().cutShort).toBeNull();
});

test('a kill while paused loses nothing', async () => {
  const { world, advance, driveFor, recorder, newest, live } = await aScene();
  await driveFor(5900);
  await recorder().pause(S);
  const { sampleCount } = live().recording;
  await world.relaunch();
  await advance(0);
  expect(await newest()).toMatchObject({ status: 'failed', sampleCount });
});

describe('launch does not wait for the figures', () => {
  async function stalledRecovery() {
    const scene = await aScene({ source: 'poll' });
    await scene.driveFor(MINUTE);
    scene.world.kill();
    let goOn;
    const turn = new Promise(resolve => (goOn = resolve));
    const { device, ...ports } = scene.world.ports;
    const { database } = await createServices({
      ...ports,
      device: { ...device, nextTurn: () => turn },
    });
    const [cut] = await database.recordings.list();
    expect(cut).toMatchObject({ status: 'failed', stats: null });
    return { ...scene, database, cut, goOn };
  }

  test('and a second kill only puts them off', async () => {
    const { world, advance, newest } = await stalledRecovery();
    await world.relaunch();
    await advance(0);
    expect((await newest()).stats.durationS).toBe(60);
  });

  test('and a recording deleted meanwhile stays deleted', async () => {
    const { database, advance, cut, goOn } = await stalledRecovery();
    await database.erase.recording(cut.id);
    goOn();
    await advance(0);
    expect(await database.recordings.list()).toEqual([]);
    expect(await database.overviews.of(cut.id)).toBeNull();
  });
});

describe('a full disk', () => {
  async function fullForAMinute() {
    const scene = await aScene({ source: 'poll' });
    await scene.driveFor(MINUTE);
    scene.world.faults.writes = true;
    await scene.advance(MINUTE);
    expect(scene.recorder().unsaved).toHaveLength(1);
    expect(await scene.samples()).toHaveLength(7);
    return scene;
  }

  test('is shown, and every sample is stored once there is room', async () => {
    const { world, advance, recorder, samples } = await fullForAMinute();
    world.faults.writes = false;
    await advance(SECOND);
    expect(recorder().unsaved).toEqual([]);
    expect(await samples()).toHaveLength(13);
  });

  test('posts one notice, for an owner whose phone is locked', async () => {
    const { phone } = await fullForAMinute();
    expect(phone.announced).toMatchObject([
      { title: 'The recording cannot be saved' },
    ]);
  });

  test('keeps an automatic stop from announcing the drive as recorded', async () => {
    const { control, advance, live, phone } = await fullForAMinute();
    control.park(S);
    await advance(11 * MINUTE);
    expect(live()).toBeUndefined();
    expect(phone.announced.at(-1).title).toBe('The recording cannot be saved');
  });

  test('is still tried after Stop', async () => {
    const { world, advance, recorder, newest, phone } = await fullForAMinute();
    await recorder().stop(S);
    await advance(MINUTE);
    expect(phone.notice).toBeNull();
    expect(recorder().unsaved).toHaveLength(1);
    world.faults.writes = false;
    await advance(SECOND);
    expect(recorder().unsaved).toEqual([]);
    expect(await newest()).toMatchObject({
      status: 'completed',
      sampleCount: 13,
    });
  });

  test('brings nothing back after all is deleted', async () => {
    const { world, advance, recorder, stored } = await fullForAMinute();
    await recorder().discard();
    world.faults.writes = false;
    await world.services.database.erase.allRecordings();
    await advance(MINUTE);
    expect(await stored()).toEqual([]);
    expect(
      await world.services.database.sql.query('SELECT 1 FROM samples'),
    ).toEqual([]);
    expect(recorder().unsaved).toEqual([]);
  });

  test('does not keep the app from launching after a kill', async () => {
    const { world, advance, recorder, newest } = await fullForAMinute();
    await world.relaunch();
    expect(recorder().unsaved).toHaveLength(1);
    await advance(0);
    world.faults.writes = false;
    await advance(10 * SECOND);
    expect(await newest()).toMatchObject({ status: 'failed', sampleCount: 7 });
  });
});
