import initSqlJs from 'sql.js';
import { createServices, type Services } from '../src/services';
import type { Device, Region } from '../src/types/device';
import type { Ports } from '../src/types/ports';
import type { SqlDriver } from '../src/types/sql';
import { createRandom } from './car/random';
import { startAppProcess } from './device/appProcess';
import { createStandInBluetooth } from './device/bluetooth';
import { createFakeClock } from './device/fakeClock';
import { inProcessNetwork } from './device/inProcessNetwork';
import { createPhoneClock } from './device/phoneClock';
import { createScriptedOwner } from './device/scriptedOwner';
import { sqlJsDriver } from './device/sqlJsDriver';
import { createStandInPhone } from './device/standInPhone';
import { createCarService } from './service';
import type { Login } from './service/accounts';
import { bluetoothAddress, ROOT, standInHosts } from './service/hosts';
import { standInRecalls } from './service/recalls';

export interface WorldOptions {
  driver: SqlDriver;
  start?: number;
  zone?: string;
  locale?: string;
  platform?: Device['platform'];
  /** Decides the traffic that the cars meet, and the phone's random bytes. */
  seed?: number;
  /** With none, a reply needs no advance of the clock. */
  latencyMs?: number;
}

/** Nothing is sent there: calls go straight to the service's handler. */
const ORIGIN = 'https://stand-in.invalid';

const regionOf = (locale = 'en-GB', zone = 'Europe/Berlin'): Region => ({
  locale,
  decimalSeparator: (0.5).toLocaleString(locale).includes(',') ? ',' : '.',
  currency: 'EUR',
  uses24HourClock: true,
  timeZone: () => zone,
});

const failure = (message: string) => Promise.reject(new Error(message));

/** A phone and the car service in one process, on a fake clock. The app is not yet running. */
export function prepareWorld(options: WorldOptions) {
  const { driver, seed = 1, platform = 'android', latencyMs } = options;
  const clock = createFakeClock(options.start ?? Date.UTC(2026, 5, 1, 8));
  const service = createCarService(clock, ROOT, seed);
  const phone = createStandInPhone();
  const phoneClock = createPhoneClock(clock);
  const randomBytes = createRandom(seed).bytes;
  /** `network` leaves no way to the service, though the phone says it is connected. */
  const faults = { writes: false, keychainReads: false, network: false };
  const { http, openSocket, cutSockets } = inProcessNetwork(service, clock, {
    latencyMs,
    isUp: () => phone.ports.connected.get() && !faults.network,
  });
  const radio = inProcessNetwork(service, clock);
  const { owner, browser, files } = createScriptedOwner(
    service.control,
    http,
    randomBytes,
  );

  const hardware: Omit<Device, 'bluetooth'> = {
    ...phone.ports,
    ...{ platform, randomBytes, http, openSocket, browser, files },
    clock: phoneClock.clock,
    nextTurn: async () => undefined,
    region: regionOf(options.locale, options.zone),
    openDatabase: async () => ({
      query: (sql, params) => driver.query(sql, params),
      batch: writes =>
        faults.writes
          ? failure('database or disk is full')
          : driver.batch(writes),
    }),
    secrets: {
      ...phone.ports.secrets,
      get: name =>
        faults.keychainReads
          ? failure('The keychain is locked.')
          : phone.ports.secrets.get(name),
    },
  };

  function startProcess() {
    const { bind, sockets, kill } = startAppProcess();
    const bluetooth = createStandInBluetooth(
      sockets(radio.openSocket),
      bluetoothAddress(ORIGIN),
    );
    const ports: Ports = {
      device: bind({ ...hardware, bluetooth }),
      hosts: standInHosts(ORIGIN),
      recalls: standInRecalls,
    };
    return { ports, bluetooth, kill, services: null as Services | null };
  }

  let app = startProcess();

  const world = {
    ...{ clock, phone, owner, files, faults },
    control: service.control,
    get ports() {
      return app.ports;
    },
    get bluetooth() {
      return app.bluetooth;
    },
    get services() {
      if (!app.services) {
        throw new Error('The app is not running.');
      }
      return app.services;
    },
    /** Ends the app without a word. The database and the keychain stay. */
    kill() {
      app.kill();
      phone.state.notice = null;
      app = startProcess();
    },
    async relaunch() {
      world.kill();
      return (app.services = await createServices(app.ports));
    },
    /** Signs in as an owner would, and loads the list of cars. */
    signIn(login: Login = 'several'): Promise<boolean> {
      owner.login = login;
      return clock.until(world.services.account.getState().signIn());
    },
    setAirplaneMode(on = true) {
      phone.ports.connected.set(!on);
      if (on) {
        cutSockets();
      }
    },
    freezeTimers: phoneClock.freeze,
    jumpPhoneClock: phoneClock.jump,
  };
  return world;
}

/** A world with the real app running in it, by default on an empty database in memory. */
export async function createWorld(options: Partial<WorldOptions> = {}) {
  const driver =
    options.driver ?? sqlJsDriver(new (await initSqlJs()).Database());
  const world = prepareWorld({ ...options, driver });
  await world.relaunch();
  return world;
}
