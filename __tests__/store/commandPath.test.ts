import { MINUTE, SECOND } from '../../src/utils/clock';
import { atTheControls, getQuestionTitles } from '../support/commands';
import { S } from '../support/world';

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

describe('with a stale reading', () => {
  test.each([
    ['climate', { on: false }],
    ['keeper', { mode: 'camp' }],
  ])('%s %j asks before it ends Dog Mode', async (id, values) => {
    const { control, owner } = await atTheControls();
    control.set(S, { climateOn: true, keeperMode: 2 });
    owner.answers.push(false);

    await owner.send(id, values);

    expect(getQuestionTitles(owner)).toEqual(['End Dog Mode?']);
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
