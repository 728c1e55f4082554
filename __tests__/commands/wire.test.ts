import { CARS } from '../../dev/car/profiles';
import { COMMANDS } from '../../src/commands/catalogue';
import { atTheControls, getQuestionTitles, ownerOf } from '../support/commands';
import { connectFleet } from '../support/account';
import { pair } from '../support/keys';
import { aWorld, THREE } from '../support/world';
import { BODY_CASES } from './cases/body';
import { CLIMATE_CASES } from './cases/climate';
import { DRIVER_CASES } from './cases/drivers';
import { SCHEDULE_CASES } from './cases/schedules';
import { SCREEN_CASES } from './cases/screen';
import { SEAT_CASES } from './cases/seats';

const CASES = [
  BODY_CASES,
  CLIMATE_CASES,
  SEAT_CASES,
  SCHEDULE_CASES,
  SCREEN_CASES,
  DRIVER_CASES,
].flat();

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

test.each(CASES)('$id sends $name $body', async testCase => {
  const { id, values, name, body = {}, before = {}, after = {} } = testCase;
  const { vin, id: carId } = CARS[testCase.car ?? 'x'];
  const world = await aWorld();
  await (testCase.fleet ? connectFleet(world) : world.signIn());
  world.control.set(vin, before);
  const owner = ownerOf(world, vin);
  await owner.read();

  await owner.send(id, values);

  const vehiclePath = testCase.fleet
    ? `/fleet-na/api/1/vehicles/${vin}`
    : `/owner/api/1/vehicles/${carId}`;
  expect(world.control.requests('/command/')).toEqual([
    expect.objectContaining({
      method: 'POST',
      path: `${vehiclePath}/command/${name}`,
      body,
    }),
  ]);
  expect(world.control.state(vin)).toMatchObject(after);
  expect(getQuestionTitles(owner)).toEqual(
    testCase.asks ? [testCase.asks] : [],
  );
  const log = await owner.log();
  expect(log).toMatchObject([
    { command: id, route: 'plain', result: 'ok', reason: null },
  ]);
  expect(JSON.stringify(log[0].params)).not.toMatch(/0937|52\.26/);
});
