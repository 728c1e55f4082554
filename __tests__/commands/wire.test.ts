import { CARS } from '../../dev/car/profiles';
import { createWorld } from '../../dev/world';
import { COMMANDS } from '../../src/commands/catalogue';
import { atTheControls, ownerOf } from '../support/commands';
import { connectFleet } from '../support/account';
import { pair } from '../support/keys';
import { THREE } from '../support/world';
import { body as bodywork } from './cases/body';
import { climate } from './cases/climate';
import { drivers } from './cases/drivers';
import { schedules } from './cases/schedules';
import { screen } from './cases/screen';
import { seats } from './cases/seats';

const CASES = [bodywork, climate, seats, schedules, screen, drivers].flat();

const SIGNED_ONLY_CASES = [
  { id: 'lowPower', name: 'set_low_power_mode', after: { lowPowerMode: true } },
  {
    id: 'accessoryPower',
    name: 'keep_accessory_power_mode',
    after: { accessoryPower: true },
  },
];

test('the cases cover each command of the catalogue, under each of its names', () => {
  const offered = COMMANDS.flatMap(({ id, name, offName }) =>
    [name, offName].filter(Boolean).map(each => `${id} ${each}`),
  );
  const covered = [...CASES, ...SIGNED_ONLY_CASES].map(
    ({ id, name }) => `${id} ${name}`,
  );
  expect(offered.filter(entry => !covered.includes(entry))).toEqual([]);
});

test.each(SIGNED_ONLY_CASES)(
  '$id sends $name signed',
  async ({ id, name, after }) => {
    const { world, control, owner } = await atTheControls(THREE);
    await pair(world);

    await owner.send(id, { on: true });

    expect(control.commands(THREE)).toEqual([
      { name, body: { enable: true }, route: 'bluetooth' },
    ]);
    expect(control.state(THREE)).toMatchObject(after);
  },
);

test.each(CASES)('$id sends $name $body', async example => {
  const { id, values, name, body = {}, before = {}, after = {} } = example;
  const { vin, id: carId } = CARS[example.car ?? 'x'];
  // Not `aWorld`: its old SQLite build has a fixed heap, too small for this many databases.
  const world = await createWorld();
  await (example.fleet ? connectFleet(world) : world.signIn());
  world.control.set(vin, before);
  const owner = ownerOf(world, vin);
  await owner.read();

  await owner.send(id, values);

  const car = example.fleet
    ? `/fleet-na/api/1/vehicles/${vin}`
    : `/owner/api/1/vehicles/${carId}`;
  expect(world.control.requests('/command/')).toEqual([
    expect.objectContaining({
      method: 'POST',
      path: `${car}/command/${name}`,
      body,
    }),
  ]);
  expect(world.control.state(vin)).toMatchObject(after);
  expect(owner.questions.map(({ title }) => title)).toEqual(
    example.asks ? [example.asks] : [],
  );
  const log = await owner.log();
  expect(log).toMatchObject([
    { command: id, route: 'plain', result: 'ok', reason: null },
  ]);
  expect(JSON.stringify(log[0].params)).not.toMatch(/0937|52\.26/);
});
