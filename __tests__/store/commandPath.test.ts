import { HOUR, MINUTE, SECOND } from '../../src/utils/clock';
import { atTheControls } from '../support/commands';
import { S } from '../support/world';

const NOT_CONFIRMED = 'Not confirmed: the car may have done it.';

const titles = owner => owner.questions.map(({ title }) => title);
const answerWith = (control, response) =>
  control.failNext('/command/', { status: 200, body: { response } });

test('a command is pending, then done, and the state is read again', async () => {
  const { world, control, owner } = await atTheControls();
  const phases = new Set();
  world.services.commands.subscribe(({ attempts }) =>
    phases.add(Object.values(attempts)[0].phase),
  );

  await owner.send('unlock');
  await world.clock.advance(MINUTE);

  expect([...phases]).toEqual(['sending', 'asking', 'done', undefined]);
  expect(owner.reading().body.locked).toBe(false);
  expect(control.requests('vehicle_data')).toHaveLength(1);
});

test('a declined confirmation sends and logs nothing', async () => {
  const { control, owner } = await atTheControls();
  owner.answers.push(false);

  expect(await owner.send('unlock')).toBeNull();
  expect(control.requests()).toEqual([]);
  expect(await owner.log()).toEqual([]);
});

test('a double tap sends once, even if the car answers in between', async () => {
  const { world, control, owner } = await atTheControls();

  await Promise.all([owner.begin('horn'), owner.begin('horn')]);
  await world.clock.advance(200);
  await owner.send('horn');
  expect(control.commands(S)).toHaveLength(1);

  await world.clock.advance(SECOND);
  await owner.send('horn');
  expect(control.commands(S)).toHaveLength(2);
});

test.each([
  ['a short PIN', 'valet', { on: true, pin: '12' }],
  ['a limit that is no number', 'chargeLimit', { percent: NaN }],
  ['a blank address', 'destination', { address: '  ' }],
])('%s never reaches the car', async (_, id, values) => {
  const { control, owner } = await atTheControls();
  await expect(owner.begin(id, values)).rejects.toThrow();
  expect(control.requests()).toEqual([]);
});

test('a command for a part that the car lacks is not sent', async () => {
  const { control, owner } = await atTheControls();
  const { reason } = await owner.send('bioweapon', { on: true });
  expect(reason).toBe('This car cannot do that.');
  expect(control.requests()).toEqual([]);
});

test('a full disk does not stop a command, and is reported', async () => {
  const { world, control, owner } = await atTheControls();
  world.faults.writes = true;
  const outcome = await owner.send('unlock');
  expect(outcome).toEqual({ result: 'done', reason: null, logged: false });
  expect(control.state(S).locked).toBe(false);
});

test('every question names the car that the command goes to', async () => {
  const { control, owner } = await atTheControls();
  control.sleep(S);

  await owner.send('unlock');

  expect(owner.questions).toMatchObject([
    { carName: 'Silver Arrow' },
    { carName: 'Silver Arrow' },
  ]);
});

test('a PIN that the service echoes in its error is masked in the log', async () => {
  const { control, owner } = await atTheControls();
  answerWith(control, { result: false, reason: 'invalid password 0937' });

  await owner.send('valet', { on: true, pin: '0937' });

  expect(await owner.log()).toMatchObject([
    { reason: 'The car refused: “invalid password ••••”.' },
  ]);
});

describe('with a stale reading', () => {
  test.each([
    ['climate', { on: false }],
    ['keeper', { mode: 'camp' }],
  ])('%s %j asks before it ends Dog Mode', async (id, values) => {
    const { control, owner } = await atTheControls();
    control.set(S, { climateOn: true, keeperMode: 2 });
    owner.answers.push(false);

    await owner.send(id, values);

    expect(titles(owner)).toEqual(['End Dog Mode?']);
    expect(control.commands(S)).toEqual([]);
  });

  test('the passenger temperature keeps the current driver temperature', async () => {
    const { control, owner } = await atTheControls();
    control.set(S, { driverTempC: 25 });

    await owner.send('passengerTemperature', { tempC: 18 });

    expect(control.state(S)).toMatchObject({
      driverTempC: 25,
      passengerTempC: 18,
    });
  });
});

describe('a sleeping car', () => {
  test('that is already waking is not asked about again', async () => {
    const { world, control, owner } = await atTheControls();
    control.sleep(S);
    void owner.begin('lights');
    await world.clock.advance(SECOND);

    await owner.send('horn');

    expect(titles(owner)).toEqual(['Wake car?']);
    expect(control.commands(S)).toHaveLength(2);
  });

  test('that is erased during the wake leaves no log entry', async () => {
    const { world, control, owner } = await atTheControls();
    control.sleep(S);
    const outcome = owner.begin('lock');
    await world.clock.advance(SECOND);

    await world.services.deleteAllRecordings();
    await world.services.signOut();
    await world.clock.until(outcome);

    expect(await owner.log()).toEqual([]);
  });

  test.each(['asleep', 'offline'])(
    'that says %s is woken once',
    async state => {
      const { control, owner } = await atTheControls();
      control.sleep(S, state);

      await owner.send('unlock');

      expect(titles(owner)).toEqual(['Unlock the car?', 'Wake car?']);
      expect(control.requests('wake_up')).toHaveLength(1);
      expect(await owner.log()).toMatchObject([{ result: 'ok' }]);
    },
  );

  test('stays asleep if the owner says no', async () => {
    const { control, owner } = await atTheControls();
    control.sleep(S);
    owner.answers.push(false);

    expect(await owner.send('lock')).toBeNull();
    expect(
      control.requests().filter(({ method }) => method === 'POST'),
    ).toEqual([]);
  });

  test('that does not wake in a minute gets no command, then or later', async () => {
    const { world, control, owner } = await atTheControls();
    control.sleep(S);
    control.set(S, { wakeDelayS: 90 });

    await owner.send('lock');
    await world.clock.advance(5 * MINUTE);

    expect(control.commands(S)).toEqual([]);
    expect(await owner.log()).toMatchObject([
      {
        result: 'failed',
        route: null,
        reason: 'Car did not wake. Nothing was sent.',
      },
    ]);
  });

  test('gets no command from an app that resumes an hour later', async () => {
    const { world, control, owner } = await atTheControls();
    control.sleep(S);
    const outcome = owner.begin('rearTrunk');
    await world.clock.advance(SECOND);

    world.freezeTimers(true);
    await world.clock.advance(HOUR);
    control.wake(S);
    world.freezeTimers(false);

    expect((await world.clock.until(outcome)).reason).toMatch(/^Too much time/);
    expect(control.commands(S)).toEqual([]);
  });
});

describe('with no reply', () => {
  test('a trunk gets exactly one request, and its state is read again', async () => {
    const { world, control, owner } = await atTheControls();
    control.loseReply('command/actuate_trunk');

    const { result } = await owner.send('rearTrunk');
    await world.clock.advance(MINUTE);
    world.setAirplaneMode(true);
    world.setAirplaneMode(false);
    await world.clock.advance(HOUR);

    expect(result).toBe('unconfirmed');
    expect(control.requests('actuate_trunk')).toHaveLength(1);
    expect(owner.reading().body.rearTrunk).toBe(true);
    expect(await owner.log()).toMatchObject([
      { result: 'failed', route: 'plain', reason: NOT_CONFIRMED },
    ]);
  });

  test('a command still pending at launch is not confirmed, and not sent again', async () => {
    const { world, control, owner } = await atTheControls();
    await owner.send('horn');
    control.loseReply('command/actuate_trunk');
    void owner.begin('rearTrunk');
    await world.clock.advance(SECOND);
    expect((await owner.log())[0].result).toBe('pending');

    await world.relaunch();
    await world.clock.advance(HOUR);

    expect(control.requests('actuate_trunk')).toHaveLength(1);
    expect(await owner.log()).toMatchObject([
      { command: 'rearTrunk', result: 'failed', reason: NOT_CONFIRMED },
      { command: 'horn', result: 'ok', reason: null },
    ]);
  });

  test('a gateway fault counts as not confirmed too', async () => {
    const { control, owner } = await atTheControls();
    control.failNext('/command/', { status: 504 });
    expect((await owner.send('garage')).reason).toBe(NOT_CONFIRMED);
    expect(control.requests('/command/')).toHaveLength(1);
  });

  test('a command given offline is not queued', async () => {
    const { world, control, owner } = await atTheControls();
    world.setAirplaneMode(true);
    await owner.send('rearTrunk');
    world.setAirplaneMode(false);
    await world.clock.advance(HOUR);

    expect(control.commands(S)).toEqual([]);
    expect(await owner.log()).toMatchObject([
      { result: 'failed', route: null },
    ]);
  });
});

describe('a refusal', () => {
  test.each([
    [{ reason: 'already_set' }, 'ok', 'The car was already set that way.'],
    [{ reason: 'already closed' }, 'ok', 'The car was already set that way.'],
    [{ string: 'is_charging' }, 'ok', 'The car is already charging.'],
    [{ reason: 'disconnected' }, 'failed', 'No charging cable is plugged in.'],
    [
      { reason: 'too_far__from_vehicle' },
      'failed',
      expect.stringContaining('too far'),
    ],
    [{ reason: '' }, 'failed', 'The car refused, and gave no reason.'],
    [{ reason: 'new_reason' }, 'failed', 'The car refused: “new_reason”.'],
  ])(
    '%j in an ordinary reply is logged as %s',
    async (reply, result, reason) => {
      const { control, owner } = await atTheControls();
      answerWith(control, { result: false, ...reply });
      await owner.send('startCharge');
      expect(await owner.log()).toMatchObject([{ result, reason }]);
      expect(control.requests('/command/')).toHaveLength(1);
    },
  );

  test('for a rate limit says when to try again', async () => {
    const { control, owner } = await atTheControls();
    control.failNext('/command/', {
      status: 429,
      headers: { 'Retry-After': '30' },
    });
    expect((await owner.send('lock')).reason).toBe('Try again in 30 s');
  });

  test('for an expired token is followed by one command that runs', async () => {
    const { control, owner } = await atTheControls();
    control.failNext('/command/', { status: 401 });
    expect((await owner.send('rearTrunk')).result).toBe('done');
    expect(control.commands(S)).toHaveLength(1);
  });

  test('of unsigned commands is explained, with no refresh, retry or sign-out', async () => {
    const { world, control, owner } = await atTheControls();
    const body = { error: 'Tesla Vehicle Command Protocol required' };
    control.failNext('/command/', { status: 403, body });

    expect((await owner.send('lock')).reason).toMatch(/only signed commands/);
    expect(control.requests('/command/')).toHaveLength(1);
    expect(control.requests('/token')).toEqual([]);
    expect(world.services.account.getState().connections).toEqual(['owner']);
  });
});
