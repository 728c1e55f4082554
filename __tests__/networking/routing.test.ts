import { aSignedInWorld, carOf, connectFleet } from '../support/account';
import { pair } from '../support/keys';
import { S, THREE } from '../support/world';

let world;
const planRoute = (name, vin = THREE) =>
  world.clock.until(world.services.router.plan(carOf(world, vin), name));
const sendOverRoute = (route, name, body = {}) =>
  world.clock.until(
    world.services.router.send(carOf(world, THREE), route, { name, body }),
  );
const sendCommand = async (name, body) =>
  sendOverRoute((await planRoute(name)).route, name, body);
const listReceivedCommands = () =>
  world.control.commands(THREE).map(({ name, route }) => `${name} by ${route}`);

async function addFleetKey() {
  const keys = world.services.keys.getState();
  world.control.hostKeyFile(await keys.fleetPublicKey());
  world.control.openPairingLink('https://stand-in.invalid/_ak/example.com');
  keys.expectFleetKey(THREE);
}

beforeEach(async () => {
  world = await aSignedInWorld();
});

describe('with no key', () => {
  test('an older car takes plain commands while the phone is online', async () => {
    expect(await planRoute('door_lock', S)).toEqual({
      route: 'plain',
      wakeFirst: false,
    });
    world.setAirplaneMode();
    expect(await planRoute('door_lock', S)).toEqual({
      route: null,
      reason: 'offline',
    });
  });

  test('an older car has no route for a signed-only command', async () => {
    expect(await planRoute('set_low_power_mode', S)).toEqual({
      route: null,
      reason: 'unsupported',
    });
  });

  test('a newer car takes only a destination', async () => {
    expect(await planRoute('door_lock')).toEqual({
      route: null,
      reason: 'keyNeeded',
    });
    expect((await planRoute('navigation_request')).route).toBe('plain');
  });

  test('a refused plain command is remembered for the car', async () => {
    world.control.setListedSigning(THREE, 'allowed');
    await world.services.signOut();
    await world.signIn();
    await expect(sendCommand('door_lock')).rejects.toMatchObject({
      reason: 'signingRequired',
    });
    await world.relaunch();
    await world.services.cars.getState().refreshList();
    expect(await planRoute('door_lock')).toEqual({
      route: null,
      reason: 'keyNeeded',
    });
    expect(world.control.requests('command/')).toHaveLength(1);
  });
});

describe('over Bluetooth', () => {
  beforeEach(() => pair(world));

  test('commands work after a relaunch with no network', async () => {
    world.setAirplaneMode();
    await world.relaunch();
    expect(await sendCommand('door_unlock')).toEqual({ ok: true });
    expect(await sendCommand('set_sentry_mode', { on: true })).toEqual({
      ok: true,
    });
    expect(listReceivedCommands()).toEqual([
      'door_unlock by bluetooth',
      'set_sentry_mode by bluetooth',
    ]);
    expect(world.control.state(THREE).locked).toBe(false);
  });

  test('a sleeping car unlocks without a wake, and is woken for other commands', async () => {
    world.setAirplaneMode();
    world.control.sleep(THREE);
    expect(await planRoute('door_unlock')).toEqual({
      route: 'bluetooth',
      wakeFirst: false,
    });
    expect(await planRoute('honk_horn')).toEqual({
      route: 'bluetooth',
      wakeFirst: true,
    });
    expect(
      await world.clock.until(
        world.services.router.wake(carOf(world, THREE), 'bluetooth'),
      ),
    ).toBe(true);
    expect(await sendCommand('honk_horn')).toEqual({ ok: true });
  });

  test('a handshake that the booting car drops is repeated', async () => {
    world.control.sleep(THREE);
    world.clock.after(3000, () => world.control.wake(THREE));
    expect(await sendOverRoute('bluetooth', 'honk_horn')).toEqual({ ok: true });
    expect(listReceivedCommands()).toEqual(['honk_horn by bluetooth']);
  });

  test('waking times out after a minute', async () => {
    world.control.set(THREE, { wakeDelayS: 90 });
    world.control.sleep(THREE);
    expect(
      await world.clock.until(
        world.services.router.wake(carOf(world, THREE), 'bluetooth'),
      ),
    ).toBe(false);
  });

  test('a driver’s key is too weak for valet mode, and keyless start needs Fleet', async () => {
    await expect(
      sendCommand('set_valet_mode', { on: true, password: '1234' }),
    ).rejects.toMatchObject({
      reason: 'roleTooWeak',
      mayHaveRun: false,
    });
    expect(await planRoute('remote_start_drive')).toEqual({
      route: null,
      reason: 'fleetNeeded',
    });
  });

  test('out of range, nothing is sent', async () => {
    world.control.setBluetoothRange(THREE, false);
    expect(await planRoute('door_lock')).toEqual({
      route: null,
      reason: 'outOfRange',
    });
    await expect(sendOverRoute('bluetooth', 'door_lock')).rejects.toMatchObject(
      {
        reason: 'outOfRange',
        mayHaveRun: false,
      },
    );
  });

  test('a key deleted in the car leads back to pairing', async () => {
    await sendCommand('door_unlock');
    world.control.removeKeys(THREE);
    await expect(sendCommand('door_lock')).rejects.toMatchObject({
      reason: 'keyUnknown',
    });
    expect(await planRoute('door_lock')).toEqual({
      route: null,
      reason: 'keyNeeded',
    });
    await pair(world);
    expect(await sendCommand('door_lock')).toEqual({ ok: true });
  });

  test.each([3_600_000, -3_600_000])(
    'a jump of the phone’s clock by %i ms fails no command',
    async ms => {
      await sendCommand('door_unlock');
      await world.clock.advance(60_000);
      world.jumpPhoneClock(ms);
      expect(await sendCommand('door_lock')).toEqual({ ok: true });
      expect(listReceivedCommands()).toHaveLength(2);
    },
  );

  test('commands sent together share one link, which ends when the app is left', async () => {
    await world.clock.advance(10_000);
    await Promise.all([
      sendCommand('door_unlock'),
      sendCommand('honk_horn'),
      sendCommand('flash_lights'),
    ]);
    expect([
      listReceivedCommands().length,
      world.control.keyStatus(THREE).links,
    ]).toEqual([3, 1]);
    world.phone.ports.foreground.set(false);
    await world.clock.advance(0);
    expect(world.control.keyStatus(THREE).links).toBe(0);
  });
});

describe('over Fleet', () => {
  beforeEach(async () => {
    await connectFleet(world);
    await addFleetKey();
  });

  test('a sleeping car is woken first, and one handshake serves later commands', async () => {
    world.control.sleep(THREE);
    await world.services.cars.getState().checkState(THREE);
    expect(await planRoute('door_unlock')).toEqual({
      route: 'fleet',
      wakeFirst: true,
    });
    await world.clock.until(
      world.services.router.wake(carOf(world, THREE), 'fleet'),
    );
    await sendCommand('door_unlock');
    await sendCommand('door_lock');
    expect(listReceivedCommands()).toEqual([
      'door_unlock by fleet',
      'door_lock by fleet',
    ]);
    expect(world.control.requests('signed_command')).toHaveLength(3);
  });

  test('a car without the Fleet key asks for one until it is added', async () => {
    world.control.removeKeys(THREE);
    await expect(sendCommand('door_unlock')).rejects.toMatchObject({
      reason: 'keyUnknown',
    });
    expect(await planRoute('door_unlock')).toEqual({
      route: null,
      reason: 'keyNeeded',
    });
    await addFleetKey();
    expect(await sendCommand('door_unlock')).toEqual({ ok: true });
  });

  describe('and Bluetooth', () => {
    beforeEach(() => pair(world));

    test('Bluetooth serves nearby, and Fleet serves PINs and the distance', async () => {
      await sendCommand('door_unlock');
      await sendCommand('set_valet_mode', { on: true, password: '1234' });
      world.control.setBluetoothRange(THREE, false);
      await sendCommand('door_lock');
      expect(listReceivedCommands()).toEqual([
        'door_unlock by bluetooth',
        'set_valet_mode by fleet',
        'door_lock by fleet',
      ]);
    });

    test.each([
      ['bluetooth', () => world.control.loseBluetoothReply(THREE)],
      ['fleet', () => world.control.loseReply('signed_command')],
    ])(
      'a reply lost over %s moves the trunk once',
      async (route, loseReply) => {
        await sendOverRoute(route, 'door_unlock');
        loseReply();
        await expect(
          sendOverRoute(route, 'actuate_trunk', { which_trunk: 'rear' }),
        ).rejects.toMatchObject({ mayHaveRun: true });
        await world.clock.advance(60_000);
        expect(listReceivedCommands()).toEqual([
          `door_unlock by ${route}`,
          `actuate_trunk by ${route}`,
        ]);
      },
    );
  });
});
