import type { FleetRegion } from '../../src/types/ports';
import type { ChargeCurrent } from '../../src/types/sample';
import type { LogRow } from '../car/log';
import { createLogFeed } from '../car/logFeed';
import type { DriveOptions } from '../car/simulatedCar';
import type { CarState } from '../car/state';
import type { Backend } from './backend';
import type { createStreams } from './stream';
import type { createTraffic } from './traffic';

function find({ cars }: Backend, vin: string) {
  const served = cars.find(({ profile }) => profile.vin === vin);
  if (!served) {
    throw new Error(`The stand-in has no car with the VIN ${vin}.`);
  }
  return served;
}

function carControl(backend: Backend) {
  const served = (vin: string) => find(backend, vin);
  const car = (vin: string) => served(vin).car;
  function set(vin: string, changes: Partial<CarState>) {
    Object.assign(car(vin).now().state, changes);
  }
  return {
    drive: (vin: string, options: DriveOptions = {}) => car(vin).drive(options),
    park: (vin: string) => car(vin).park(),
    /** A driving car stands in gear for this long. */
    jam: (vin: string, seconds: number) => car(vin).jam(seconds),
    plugIn: (vin: string, current: ChargeCurrent = 'AC') =>
      car(vin).plugIn(current),
    unplug: (vin: string) => car(vin).unplug(),
    sleep: (vin: string, shownAs: 'asleep' | 'offline' = 'asleep') =>
      car(vin).sleep(shownAs),
    wake: (vin: string) => car(vin).touch(),
    /** Parks the car this far north of its garage. */
    moveAway(vin: string, km = 20) {
      car(vin).park();
      set(vin, { point: { x: 0, y: km * 1000 } });
    },
    set,
    state: (vin: string): CarState =>
      JSON.parse(JSON.stringify(car(vin).now().state)),
    /** What the car was told to do, over any route. */
    commands: (vin: string) => [...served(vin).commands],
    awakeCalls: (vin: string) => served(vin).awakeCalls,
    /** Gives the new id. */
    changeId: (vin: string) =>
      (served(vin).id = String(BigInt(served(vin).id) + BigInt(1000))),
    /** Changes only the list entry: a newer car still refuses plain commands. */
    setListedSigning(vin: string, value: 'required' | 'allowed' | 'off') {
      served(vin).listedSigning = value;
    },
    serveData(vin: string, text: string | null) {
      served(vin).fixedData = text;
    },
    playLog(vin: string, rows: LogRow[], dueTimes?: number[]) {
      served(vin).feed = createLogFeed(rows, backend.clock, dueTimes);
    },
  };
}

const accountControl = ({ tokens, account }: Backend) => ({
  expireTokens: () => tokens.voidAll('access'),
  enableRefreshGrace: tokens.enableRefreshGrace,
  /** As a changed password does. */
  revokeTokens() {
    tokens.voidAll('access');
    tokens.voidAll('refresh');
  },
  closeOwnerApi(closed = true) {
    account.ownerApiClosed = closed;
  },
  /** Lists come back without cars. */
  hideCars(hidden = true) {
    account.carsHidden = hidden;
  },
  setRegion(region: FleetRegion) {
    account.region = region;
  },
  /** The most cars on one page of the Fleet list. */
  setLongestPage(cars: number) {
    account.longestPage = cars;
  },
});

function keyControl(backend: Backend) {
  const { account, cars } = backend;
  const keys = (vin: string) => find(backend, vin).keys;
  return {
    setBluetoothRange: (vin: string, near: boolean) =>
      keys(vin)?.setNearby(near),
    tapKeyCard: (vin: string) => keys(vin)?.tapKeyCard(),
    denyKey: (vin: string) => keys(vin)?.denyKey(),
    removeKeys: (vin: string) => keys(vin)?.removeKeys(),
    /** Starts new signing epochs. */
    restartCar: (vin: string) => keys(vin)?.restart(),
    loseBluetoothReply: (vin: string) => keys(vin)?.loseNextReply(),
    /** Null for a car that takes no signed commands. */
    keyStatus: (vin: string) => keys(vin)?.status() ?? null,
    /** The owner puts the public key file on their domain. */
    hostKeyFile(pem: string) {
      account.keyFile = pem;
    },
    /** The owner approves the hosted key in the carmaker's app. */
    openPairingLink(url: string) {
      const vin = new URL(url).searchParams.get('vin');
      for (const car of cars) {
        if (account.keyFile && (!vin || vin === car.profile.vin)) {
          car.keys?.enrolFleetKey(account.keyFile);
        }
      }
    },
  };
}

export const createControl = (
  backend: Backend,
  traffic: ReturnType<typeof createTraffic>,
  streams: ReturnType<typeof createStreams>,
) => ({
  ...carControl(backend),
  ...accountControl(backend),
  ...keyControl(backend),
  ...traffic.control,
  ...streams.control,
});

/** Plays the world around the app. Every argument and result is plain JSON. */
export type Control = ReturnType<typeof createControl>;
