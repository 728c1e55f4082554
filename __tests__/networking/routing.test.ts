import { connectFleet } from '../support/account';
import { pair } from '../support/keys';
import { aWorld, S, THREE } from '../support/world';

let world;
const car = (vin = THREE) =>
  world.services.cars.getState().vehicles.find(each => each.vin === vin);
const plan = (name, vin) =>
  world.clock.until(world.services.router.plan(car(vin), name));
const sendBy = (route, name, body = {}) =>
  world.clock.until(world.services.router.send(car(), route, { name, body }));
const send = async (name, body) => sendBy((await plan(name)).route, name, body);
const heard = () =>
  world.control.commands(THREE).map(({ name, route }) => `${name} by ${route}`);
const blocked = reason => ({ route: null, reason });

async function addFleetKey() {
  const keys = world.services.keys.getState();
  world.control.hostKeyFile(await keys.fleetPublicKey());
  world.control.openPairingLink('https://stand-in.invalid/_ak/example.com');
  keys.expectFleetKey(THREE);
}

beforeEach(async () => {
  world = await aWorld();
  await world.signIn();
});

describe('with no key', () => {
  test('an older car takes plain commands while the phone is online', async () => {
    expect(await plan('door_lock', S)).toEqual({
      route: 'plain',
      wakeFirst: false,
    });
    world.setAirplaneMode();
    expect(await plan('door_lock', S)).toEqual(blocked('offline'));
  });

  test('an older car has no route for a signed-only command', async () => {
    expect(await plan('set_low_power_mode', S)).toEqual(blocked('unsupported'));
  });

  test('a newer car takes only a destination', async () => {
    expect(await plan('door_lock')).toEqual(blocked('keyNeeded'));
    expect((await plan('navigation_request')).route).toBe('plain');
  });

  test('a refused plain command is remembered for the car', async () => {
    world.control.setListedSigning(THREE, 'allowed');
    await world.services.signOut();
    await world.signIn();
    await expect(send('door_lock')).rejects.toMatchObject({
      reason: 'signingRequired',
    });
    await world.relaunch();
    await world.services.cars.getState().refreshList();
    expect(await plan('door_lock')).toEqual(blocked('keyNeeded'));
    expect(world.control.requests('command/')).toHaveLength(1);
  });
});

describe('over Bluetooth', () => {
  beforeEach(() => pair(world));

  test('commands work after a relaunch with no network', async () => {
    world.setAirplaneMode();
    await world.relaunch();
    expect(await send('door_unlock')).toEqual({ ok: true });
    expect(await send('set_sentry_mode', { on: true })).toEqual({ ok: true });
    expect(heard()).toEqual([
      'door_unlock by bluetooth',
      'set_sentry_mode by bluetooth',
    ]);
    expect(world.control.state(THREE).locked).toBe(false);
  });

  test('a sleeping car unlocks as it is, and is woken for the rest', async () => {
    world.setAirplaneMode();
    world.control.sleep(THREE);
    expect(await plan('door_unlock')).toEqual({
      route: 'bluetooth',
      wakeFirst: false,
    });
    expect(await plan('honk_horn')).toEqual({
      route: 'bluetooth',
      wakeFirst: true,
    });
    expect(
      await world.clock.until(world.services.router.wake(car(), 'bluetooth')),
    ).toBe(true);
    expect(await send('honk_horn')).toEqual({ ok: true });
  });

  test('a handshake that the booting car drops is repeated', async () => {
    world.control.sleep(THREE);
    world.clock.after(3000, () => world.control.wake(THREE));
    expect(await sendBy('bluetooth', 'honk_horn')).toEqual({ ok: true });
    expect(heard()).toEqual(['honk_horn by bluetooth']);
  });

  test('waking is given up after a minute', async () => {
    world.control.set(THREE, { wakeDelayS: 90 });
    world.control.sleep(THREE);
    expect(
      await world.clock.until(world.services.router.wake(car(), 'bluetooth')),
    ).toBe(false);
  });

  test('a driver’s key is too weak for valet mode, and keyless start needs Fleet', async () => {
    await expect(
      send('set_valet_mode', { on: true, password: '1234' }),
    ).rejects.toMatchObject({
      reason: 'roleTooWeak',
      mayHaveRun: false,
    });
    expect(await plan('remote_start_drive')).toEqual(blocked('fleetNeeded'));
  });

  test('out of range, nothing is sent', async () => {
    world.control.setBluetoothRange(THREE, false);
    expect(await plan('door_lock')).toEqual(blocked('outOfRange'));
    await expect(sendBy('bluetooth', 'door_lock')).rejects.toMatchObject({
      reason: 'outOfRange',
      mayHaveRun: false,
    });
  });

  test('a key deleted in the car leads back to pairing', async () => {
    await send('door_unlock');
    world.control.removeKeys(THREE);
    await expect(send('door_lock')).rejects.toMatchObject({
      reason: 'keyUnknown',
    });
    expect(await plan('door_lock')).toEqual(blocked('keyNeeded'));
    await pair(world);
    expect(await send('door_lock')).toEqual({ ok: true });
  });

  test.each([3_600_000, -3_600_000])(
    'a jump of the phone’s clock by %i ms costs no command',
    async ms => {
      await send('door_unlock');
      await world.clock.advance(60_000);
      world.jumpPhoneClock(ms);
      expect(await send('door_lock')).toEqual({ ok: true });
      expect(heard()).toHaveLength(2);
    },
  );

  test('commands sent together share one link, which ends when the app is left', async () => {
    await world.clock.advance(10_000);
    await Promise.all([
      send('door_unlock'),
      send('honk_horn'),
      send('flash_lights'),
    ]);
    expect([heard().length, world.control.keyStatus(THREE).links]).toEqual([
      3, 1,
    ]);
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
    expect(await plan('door_unlock')).toEqual({
      route: 'fleet',
      wakeFirst: true,
    });
    await world.clock.until(world.services.router.wake(car(), 'fleet'));
    await send('door_unlock');
    await send('door_lock');
    expect(heard()).toEqual(['door_unlock by fleet', 'door_lock by fleet']);
    expect(world.control.requests('signed_command')).toHaveLength(3);
  });

  test('a car without the Fleet key asks for one until it is added', async () => {
    world.control.removeKeys(THREE);
    await expect(send('door_unlock')).rejects.toMatchObject({
      reason: 'keyUnknown',
    });
    expect(await plan('door_unlock')).toEqual(blocked('keyNeeded'));
    await addFleetKey();
    expect(await send('door_unlock')).toEqual({ ok: true });
  });

  describe('and Bluetooth', () => {
    beforeEach(() => pair(world));

    test('Bluetooth serves nearby, and Fleet serves PINs and the distance', async () => {
      await send('door_unlock');
      await send('set_valet_mode', { on: true, password: '1234' });
      world.control.setBluetoothRange(THREE, false);
      await send('door_lock');
      expect(heard()).toEqual([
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
        await sendBy(route, 'door_unlock');
        loseReply();
        await expect(
          sendBy(route, 'actuate_trunk', { which_trunk: 'rear' }),
        ).rejects.toMatchObject({ mayHaveRun: true });
        await world.clock.advance(60_000);
        expect(heard()).toEqual([
          `door_unlock by ${route}`,
          `actuate_trunk by ${route}`,
        ]);
      },
    );
  });
});
