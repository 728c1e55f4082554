import type { Device, PhoneFix } from '../../../src/types/device';
import type { Ports } from '../../../src/types/ports';
import { SECOND, sleep, systemClock } from '../../../src/utils/clock';
import { CARS } from '../../car/profiles';
import { createStandInBluetooth } from '../../device/bluetooth';
import { createPhoneClock } from '../../device/phoneClock';
import { createStandInPhone } from '../../device/standInPhone';
import { bluetoothAddress, standInHosts } from '../../service/hosts';
import { standInRecalls } from '../../service/recalls';
import { remoteControl } from '../../service/remoteControl';
import { createNetwork } from './network';
import { browserRegion } from './region';
import type { ServiceLink } from './serviceLink';
import { createSharedClock } from './sharedClock';
import { openStoredDatabase } from './storedDatabase';
import { createSystemSheets } from './systemSheets';

const FIX_EVERY_MS = 2 * SECOND;

/** For each answer about recalls, a stand-in car that gets it. */
const RECALL_CARS = { items: CARS.s, none: CARS.three, notProvided: CARS.x };

export type RecallAnswer = keyof typeof RECALL_CARS;

const randomBytes = (length: number) =>
  crypto.getRandomValues(new Uint8Array(length));

function withStoredKeychain() {
  const keychain = new Map<string, string>(
    JSON.parse(localStorage.getItem('keychain') ?? '[]'),
  );
  const phone = createStandInPhone(keychain);
  phone.onChange(() =>
    localStorage.setItem('keychain', JSON.stringify([...keychain])),
  );
  return phone;
}

/** Carries on from the time last reached, so that stored history is never in the future. */
async function startClock(link: ServiceLink, onFix: (fix: PhoneFix) => void) {
  let latest = await link.report(Number(localStorage.getItem('time')));
  const clock = createSharedClock(latest.now, async now => {
    latest = await link.report(now);
    localStorage.setItem('time', String(now));
    return latest;
  });
  const sendFix = () => {
    clock.after(FIX_EVERY_MS, sendFix);
    onFix(latest.fix);
  };
  sendFix();
  void clock.run();
  return clock;
}

/** A phone made of stand-ins. `ports` go to the app; the rest is for the panel and for tests. */
export async function createBrowserPhone(link: ServiceLink) {
  const { ports: parts, state, move, pressStop } = withStoredKeychain();
  const switches = {
    /** Whether location updates come from the car that is being driven. */
    ridesAlong: true,
    /** Whether timers stall in the background, as on a dozing phone. */
    dozes: false,
    /** With null, each car gets its own answer. */
    recalls: null as RecallAnswer | null,
  };
  const clock = await startClock(link, fix => switches.ridesAlong && move(fix));
  const appClock = createPhoneClock(clock);
  const control = remoteControl(location.origin);
  const { openNearbySocket, ...network } = createNetwork(
    clock,
    parts.connected,
  );
  const { opened, ...sheets } = createSystemSheets(control, randomBytes);
  const bluetooth = createStandInBluetooth(
    openNearbySocket,
    bluetoothAddress(location.origin),
  );

  const device: Device = {
    ...parts,
    ...network,
    ...sheets,
    platform: 'android',
    clock: appClock.clock,
    nextTurn: () => sleep(systemClock, 0),
    region: browserRegion(),
    openDatabase: () => openStoredDatabase(clock),
    randomBytes,
    bluetooth,
  };

  const ports: Ports = {
    device,
    hosts: standInHosts(location.origin),
    recalls(vehicle) {
      const { vin } = switches.recalls
        ? RECALL_CARS[switches.recalls]
        : vehicle;
      return standInRecalls({ ...vehicle, vin });
    },
  };

  const stallTimers = () =>
    appClock.freeze(switches.dozes && !parts.foreground.get());
  parts.foreground.watch(stallTimers);

  return {
    ports,
    clock,
    control,
    bluetooth,
    state,
    opened,
    move,
    pressStop,
    connected: parts.connected,
    foreground: parts.foreground,
    exportFiles: sheets.files.names,
    switches: switches as Readonly<typeof switches>,
    setSwitches(changes: Partial<typeof switches>) {
      Object.assign(switches, changes);
      stallTimers();
    },
  };
}

export type BrowserPhone = Awaited<ReturnType<typeof createBrowserPhone>>;
