import { atTheControls } from '../support/commands';
import { S } from '../support/world';

const HOME = { lat: 52.2681, lon: -113.8112 };
const UNSEEN =
  'The door may open or close, and you cannot see it from here. Make sure that it is clear of people, pets and things.';
const FAR = `${UNSEEN}\n\nThe car is 20.0 km from the garage, so its signal may not reach the door.`;

const messages = owner => owner.questions.map(({ message }) => message);

async function withGarageSaved() {
  const scene = await atTheControls();
  await scene.world.services.settings.getState().changeCar(S, { garage: HOME });
  return scene;
}

test('at the garage, the question only says that the door moves unseen', async () => {
  const { control, owner } = await withGarageSaved();
  await owner.send('garage');
  expect(messages(owner)).toEqual([UNSEEN]);
  expect(control.state(S).garageOpen).toBe(true);
});

test('20 km away, it adds a warning, and then sends', async () => {
  const { control, owner } = await withGarageSaved();
  control.moveAway(S, 20);
  await owner.read();
  expect((await owner.send('garage')).result).toBe('done');
  expect(messages(owner)).toEqual([FAR]);
});

test('with no garage saved, it warns when the car reports no opener near', async () => {
  const { control, owner } = await atTheControls();
  control.moveAway(S, 20);
  await owner.read();
  await owner.send('garage');
  expect(messages(owner)).toEqual([expect.stringContaining('no opener near')]);
});

test('a car that left since its last reading is warned of, and sent its new position', async () => {
  const { control, owner } = await withGarageSaved();
  control.moveAway(S, 20);

  expect((await owner.send('garage')).result).toBe('done');

  expect(messages(owner)).toEqual([UNSEEN, FAR]);
  expect(control.commands(S)[0].body.lat).toBeCloseTo(52.448, 3);
});

test('with no position, nothing is sent and the log says why', async () => {
  const { control, owner } = await withGarageSaved();
  control.serveData(S, '{"response":{"drive_state":{"power":0}}}');

  await owner.send('garage');

  expect(control.commands(S)).toEqual([]);
  expect(await owner.log()).toMatchObject([
    {
      route: null,
      reason: expect.stringContaining('did not report its position'),
    },
  ]);
});
