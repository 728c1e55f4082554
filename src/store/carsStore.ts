import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Database } from '../database';
import type { CarApi } from '../types/carApi';
import type { Clock } from '../types/common';
import type { Snapshot, Vehicle, VehicleState } from '../types/vehicle';
import { CarError, failedWith } from '../utils/carError';
import { MINUTE } from '../utils/clock';
import { createQueue } from '../utils/queue';
import { isListed, unlisted } from '../utils/vin';
import type { SettingsStore } from './settingsStore';
import { wakeCar } from './wakeCar';

/** How the last request for something went. */
interface Attempt {
  pending: boolean;
  error?: unknown;
}

export interface CarsState {
  /** Every stored car, also those known only from the history. */
  vehicles: Vehicle[];
  /** By VIN: the newest, then the one before it. */
  snapshots: Record<string, Snapshot[]>;
  /** Undefined until this account's list has been asked for. */
  listing?: Attempt;
  reads: Record<string, Attempt>;
  /** When the recorder last handed in a snapshot of each car. */
  fedAt: Record<string, number>;
  /** The VINs of the cars that are being woken. */
  waking: string[];
  refreshList(): Promise<void>;
  /** Refreshes the list, then reads each online car once. */
  refreshAll(): Promise<void>;
  checkState(vin: string): Promise<VehicleState>;
  /** Checks the state first, and gives null for a car that is not online. */
  refreshCar(
    vin: string,
    options?: { byHand: boolean },
  ): Promise<Snapshot | null>;
  /** False if the car did not wake within a minute. */
  wake(vin: string): Promise<boolean>;
  /** Takes in a snapshot that the recorder read. */
  takeSnapshot(snapshot: Snapshot): Promise<void>;
  /** Keeps what the car's answer to a command has shown. */
  setNeedsSigning(vin: string, needsSigning: boolean): Promise<void>;
  /** Keeps the cars as history, and drops any list that is still on its way. */
  leaveAccount(): Promise<void>;
  /** Reads cars and snapshots from the database again. */
  reload(): Promise<void>;
}

interface Parts {
  api: CarApi;
  database: Database;
  settings: SettingsStore;
  clock: Clock;
}

const CLOCK_SKEW_MS = 5 * MINUTE;

/** A held reading from the future has a wrong time, and must not block all others. */
const isOlder = (next: Snapshot, held: Snapshot) =>
  next.reading.t < held.reading.t &&
  held.reading.t < next.takenAt + CLOCK_SKEW_MS;

/** A list entry, with what the car itself has told before. */
const withKnown = (listed: Vehicle, known = listed): Vehicle => ({
  ...listed,
  displayName: listed.displayName ?? known.displayName,
  lastSeenAt: listed.lastSeenAt ?? known.lastSeenAt,
  needsSigning: listed.needsSigning || (isListed(known) && known.needsSigning),
});

export async function createCarsStore(parts: Parts) {
  const { api, database, settings, clock } = parts;
  const inTurn = createQueue();
  const wakes = new Map<string, Promise<boolean>>();
  let pendingList: Promise<Vehicle[]> | undefined;

  const get = (): CarsState => store.getState();
  const find = (vin: string) => get().vehicles.find(car => car.vin === vin);

  function carOf(vin: string): Vehicle {
    const car = find(vin);
    if (!car) {
      throw new CarError('notFound');
    }
    return car;
  }

  /** An unchanged car keeps its object, so that screens do not load again. */
  async function loadVehicles(): Promise<void> {
    const vehicles = (await database.vehicles.all()).map(car =>
      shallow(car, find(car.vin)) ? carOf(car.vin) : car,
    );
    if (!shallow(vehicles, get().vehicles)) {
      store.setState({ vehicles });
    }
  }

  const saveVehicles = (make: () => Vehicle[]) =>
    inTurn(async () => {
      const changed = make().filter(car => !shallow(car, find(car.vin)));
      if (changed.length > 0) {
        await database.vehicles.save(changed);
        await loadVehicles();
      }
    });

  const saveList = (listed: Vehicle[]) =>
    saveVehicles(() => [
      ...get()
        .vehicles.filter(({ vin }) => !listed.some(car => car.vin === vin))
        .map(unlisted),
      ...listed.map(car => withKnown(car, find(car.vin))),
    ]);

  const saveState = (vin: string, state: VehicleState, name?: string) =>
    saveVehicles(() => {
      const car = find(vin);
      if (!car || !isListed(car)) {
        return [];
      }
      const woke = state === 'online' && car.state !== 'online';
      const lastSeenAt = woke ? clock.now() : car.lastSeenAt;
      const displayName = name ?? car.displayName;
      return [{ ...car, state, lastSeenAt, displayName }];
    });

  async function keep(snapshot: Snapshot): Promise<void> {
    const { vin, reading } = snapshot;
    const [held] = get().snapshots[vin] ?? [];
    if (!find(vin)?.id || (held && isOlder(snapshot, held))) {
      return;
    }
    const latest = held ? [snapshot, held] : [snapshot];
    store.setState({ snapshots: { ...get().snapshots, [vin]: latest } });
    await Promise.all([
      settings.getState().adoptCar(vin, reading.display),
      database.snapshots.save(snapshot),
      saveState(vin, 'online', reading.name),
    ]);
  }

  async function readOnline(vin: string, options = { byHand: true }) {
    try {
      const snapshot = await api.readData(carOf(vin), options);
      await keep(snapshot);
      return snapshot;
    } catch (error) {
      if (!failedWith(error, 'carUnavailable')) {
        throw error;
      }
      await saveState(vin, 'offline');
      return null;
    }
  }

  const noteRead = (vin: string, attempt: Attempt) =>
    store.setState({ reads: { ...get().reads, [vin]: attempt } });

  async function noted<T>(vin: string, read: () => Promise<T>): Promise<T> {
    noteRead(vin, { ...get().reads[vin], pending: true });
    try {
      const result = await read();
      noteRead(vin, { pending: false });
      return result;
    } catch (error) {
      noteRead(vin, { pending: false, error });
      throw error;
    }
  }

  const store = createStore<CarsState>()(set => ({
    vehicles: [],
    snapshots: {},
    reads: {},
    fedAt: {},
    waking: [],

    async refreshList() {
      const list = (pendingList ??= api.listVehicles());
      const finish = (error?: unknown) => {
        if (pendingList === list) {
          pendingList = undefined;
          set({ listing: { pending: false, error } });
        }
      };
      set({ listing: { pending: true } });
      try {
        const listed = await list;
        if (pendingList === list) {
          await saveList(listed);
        }
        finish();
      } catch (error) {
        finish(error);
        throw error;
      }
    },

    async refreshAll() {
      await get().refreshList();
      await Promise.allSettled(
        get()
          .vehicles.filter(car => car.state === 'online')
          .map(({ vin }) => noted(vin, () => readOnline(vin))),
      );
    },

    async checkState(vin) {
      const state = await api.readState(carOf(vin));
      await saveState(vin, state);
      return state;
    },

    refreshCar: (vin, options) =>
      noted(vin, async () => {
        const state = await get().checkState(vin);
        return state === 'online' ? readOnline(vin, options) : null;
      }),

    wake(vin) {
      const send = async () => {
        const state = await api.wake(carOf(vin));
        await saveState(vin, state);
        return state;
      };
      const wake =
        wakes.get(vin) ??
        wakeCar(clock, send, () => get().checkState(vin)).finally(() => {
          wakes.delete(vin);
          set({ waking: [...wakes.keys()] });
        });
      wakes.set(vin, wake);
      set({ waking: [...wakes.keys()] });
      return wake;
    },

    takeSnapshot(snapshot) {
      set({ fedAt: { ...get().fedAt, [snapshot.vin]: clock.now() } });
      noteRead(snapshot.vin, { pending: false });
      return keep(snapshot);
    },

    setNeedsSigning: (vin, needsSigning) =>
      saveVehicles(() => [{ ...carOf(vin), needsSigning }]),

    leaveAccount() {
      pendingList = undefined;
      set({ listing: undefined, reads: {} });
      return saveList([]);
    },

    reload: () =>
      inTurn(async () => {
        await loadVehicles();
        const snapshots: CarsState['snapshots'] = {};
        for (const { vin } of get().vehicles) {
          snapshots[vin] = await database.snapshots.latest(vin);
        }
        set({ snapshots, fedAt: {} });
      }),
  }));

  await get().reload();
  // An import or a restore adds cars too.
  database.onChange(['vehicles'], () => inTurn(loadVehicles));
  return store;
}

export type CarsStore = Awaited<ReturnType<typeof createCarsStore>>;
