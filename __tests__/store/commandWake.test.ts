import { HOUR, MINUTE, SECOND } from '../../src/utils/clock';
import { atTheControls, getQuestionTitles } from '../support/commands';
import { S } from '../support/world';

describe('a sleeping car', () => {
  test('that is already waking is not asked about again', async () => {
    const { world, control, owner } = await atTheControls();
    control.sleep(S);
    void owner.begin('lights');
    await world.clock.advance(SECOND);

    await owner.send('horn');

    expect(getQuestionTitles(owner)).toEqual(['Wake car?']);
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

      expect(getQuestionTitles(owner)).toEqual([
        'Unlock the car?',
        'Wake car?',
      ]);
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
