import { HOUR, MINUTE, SECOND } from '../../src/utils/clock';
import { atTheControls } from '../support/commands';
import { S } from '../support/world';

const NOT_CONFIRMED = 'Not confirmed: the car may have done it.';

const answerWith = (control, response) =>
  control.failNext('/command/', { status: 200, body: { response } });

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

test('a PIN that the service echoes in its error is masked in the log', async () => {
  const { control, owner } = await atTheControls();
  answerWith(control, { result: false, reason: 'invalid password 0937' });

  await owner.send('valet', { on: true, pin: '0937' });

  expect(await owner.log()).toMatchObject([
    { reason: 'The car refused: “invalid password ••••”.' },
  ]);
});
