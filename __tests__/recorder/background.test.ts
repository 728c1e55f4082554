import { HOUR, MINUTE, SECOND } from '../../src/utils/clock';
import { S, X } from '../support/world';
import { aScene, longestStep } from './scene';

test('with timers frozen, location updates run the polls, the timeouts and the stop', async () => {
  const { world, control, driveFor, carryPhone, samples, newest } =
    await aScene({
      source: 'poll',
    });
  await driveFor(0);
  world.phone.ports.foreground.set(false);
  world.freezeTimers(true);
  await carryPhone(15 * MINUTE);
  expect(await samples()).toHaveLength(91);

  control.failNext('vehicle_data', 'silence');
  await carryPhone(10 * SECOND);
  world.jumpPhoneClock(-HOUR);
  await carryPhone(MINUTE);
  expect(longestStep(await samples())).toBe(30 * SECOND);

  control.park(S);
  await carryPhone(11 * MINUTE);
  expect((await newest()).status).toBe('completed');
});

test("two cars share one service, whose notice shows each one's figure", async () => {
  const { control, advance, driveFor, recorder, phone } = await aScene({
    source: 'poll',
  });
  await driveFor(2 * MINUTE);
  expect(phone.notice).toMatchObject({
    title: 'Recording a drive',
    stopLabel: 'Stop',
  });
  control.plugIn(X);
  await recorder().start(X, 'charge');
  await advance(2 * MINUTE);
  expect(phone.notice.body).toMatch(
    /^Silver Arrow: [1-9]\.\d km · Falcon: 0\.[1-9]\d kWh$/,
  );
  expect(phone.locationWatchers).toBe(1);
  await recorder().stop(S);
  expect(phone.notice.title).toBe('Recording a charge');
});

test.each([
  ['Stop', 'completed', ({ recorder }) => recorder().stop(S)],
  ["the notice's Stop", 'completed', ({ world }) => world.phone.pressStop()],
  ['parking', 'completed', ({ control }) => control.park(S)],
  ['signing out', 'completed', ({ world }) => world.services.signOut()],
  ['a rejected grant', 'failed', ({ control }) => control.revokeTokens()],
  [
    'deleting all',
    undefined,
    ({ world }) => world.services.deleteAllRecordings(),
  ],
  ['deleting the car', undefined, ({ world }) => world.services.deleteCar(S)],
])('the service stops on %s', async (_, status, wayOut) => {
  const scene = await aScene();
  await scene.driveFor(5 * SECOND);
  await wayOut(scene);
  await scene.advance(11 * MINUTE);
  expect(scene.phone).toMatchObject({ notice: null, locationWatchers: 0 });
  expect(scene.control.openStreams()).toBe(0);
  expect((await scene.newest())?.status).toBe(status);
});

test('a rejected grant keeps the drive so far, disarms, and tells the owner', async () => {
  const { control, advance, driveFor, recorder, newest, phone } = await aScene({
    source: 'poll',
  });
  await recorder().arm(S);
  await driveFor(MINUTE);
  control.revokeTokens();
  await advance(10 * SECOND);
  expect(await newest()).toMatchObject({
    sampleCount: 7,
    stats: { durationS: 60 },
  });
  expect(recorder().armed).toEqual([]);
  expect(phone.announced).toMatchObject([
    { title: 'Recording stopped: sign in again' },
  ]);
});

test('without location it records in the foreground, and says so until allowed', async () => {
  const { driveFor, recorder, samples, phone } = await aScene({
    source: 'poll',
  });
  phone.locationAllowed = false;
  await driveFor(MINUTE);
  expect(await samples()).toHaveLength(7);
  expect(recorder().foregroundOnly).toBe(true);
  expect(phone).toMatchObject({ notice: null, locationWatchers: 0 });

  phone.locationAllowed = true;
  await recorder().allowBackground();
  expect(recorder().foregroundOnly).toBe(false);
  expect(phone.notice.title).toBe('Recording a drive');
});

describe('a location error', () => {
  async function failLocation() {
    const scene = await aScene({ source: 'poll' });
    await scene.driveFor(SECOND);
    scene.world.phone.emitLocationError();
    return scene;
  }

  test('raises the foreground-only warning', async () => {
    const { recorder } = await failLocation();
    expect(recorder().foregroundOnly).toBe(true);
  });

  test('is cleared by the next location update', async () => {
    const { recorder, carryPhone } = await failLocation();
    await carryPhone(5 * SECOND);
    expect(recorder().foregroundOnly).toBe(false);
  });

  test('makes a retry replace the location watch', async () => {
    const { world, recorder, phone } = await failLocation();
    const watch = jest.spyOn(world.ports.device.location, 'watch');
    await recorder().allowBackground();
    expect(watch).toHaveBeenCalledTimes(1);
    expect(phone.locationWatchers).toBe(1);
  });
});

describe('with the notification prompt open', () => {
  async function armWithOpenPrompt() {
    const scene = await aScene();
    let answerPrompt;
    jest
      .spyOn(scene.world.ports.device.backgroundService, 'requestPermission')
      .mockReturnValue(new Promise(resolve => (answerPrompt = resolve)));
    await scene.recorder().arm(S);
    await scene.advance(0);
    return { ...scene, answerPrompt };
  }

  test('the answer posts the notice again', async () => {
    const { world, advance, answerPrompt } = await armWithOpenPrompt();
    const show = jest.spyOn(world.ports.device.backgroundService, 'show');
    answerPrompt();
    await advance(0);
    expect(show).toHaveBeenCalledTimes(1);
  });

  test('a late answer does not restart a stopped service', async () => {
    const { advance, recorder, phone, answerPrompt } =
      await armWithOpenPrompt();
    recorder().disarm(S);
    answerPrompt();
    await advance(0);
    expect(phone.notice).toBeNull();
  });
});

test.each(['start', 'arm'])(
  '%s after a sign-out starts no service',
  async action => {
    const { world, advance, recorder, phone } = await aScene();
    await world.services.signOut();
    await recorder()[action](S, 'drive');
    await advance(0);
    expect(phone).toMatchObject({ notice: null, locationWatchers: 0 });
  },
);

test.each([
  ['drive', 'Recording stopped: the car gave no readings'],
  ['charge', 'Recording stopped: charging did not begin'],
])('an empty %s is not announced as recorded', async (kind, title) => {
  const { control, advance, recorder, phone } = await aScene({
    source: 'poll',
  });
  control.sleep(S);
  await recorder().start(S, kind);
  await advance(30 * MINUTE);
  expect(phone.announced).toMatchObject([{ title }]);
});
