import { createStore } from 'zustand/vanilla';
import type { CarApi } from '../types/carApi';
import type { Snapshot, Vehicle, VehicleState } from '../types/vehicle';
import { failedWith } from '../utils/carError';
import {
  createStoredCars,
  type CarStorage,
  type StoredCars,
} from './storedCars';
import { wakeCar } from './wakeCar';

/** How the last request for something went. */
interface Attempt {
  pending: boolean;
  error?: unknown;
}

export interface CarsState extends StoredCars {
  /** Undefined until this account's list has been asked for. */
  listing?: Attempt;
  reads: Record<string, Attempt>;
  /** When the recorder last handed in a snapshot of each car. */
  fedAt: Record<string, number>;
  /** The VINs of the cars that are being woken. */
  waking: string[];
  refreshList(): Promise<void>;
  /** Refreshes the list, then reads each online car once. Never rejects. */
  refreshAll(): Promise<void>;
  checkState(vin: string): Promise<VehicleState>;
  /** Checks the state first, and gives null for a car that is not online. */
  refreshCar(
    vin: string,
    options?: { byHand: boolean },
  ): Promise<Snapshot | null>;
  /** False if the car did not wake within a minute. */
  wake(vin: string): Promise<boolean>;
  /** Stores a `state` that the recorder read. */
  saveState(vin: string, state: VehicleState): Promise<void>;
  /** Takes in a snapshot that the recorder read. */
  takeSnapshot(snapshot: Snapshot): Promise<void>;
  /** Keeps what the car's answer to a command has shown. */
  setNeedsSigning(vin: string, needsSigning: boolean): Promise<void>;
  /** Keeps the cars as history, and drops any list that is still on its way. */
  leaveAccount(): Promise<void>;
  /** Reads cars and snapshots from the database again, after a `change` to it. */
  reload(change?: () => Promise<void>): Promise<void>;
}

export async function createCarsStore(parts: CarStorage & { api: CarApi }) {
  const { api, clock } = parts;
  const wakes = new Map<string, Promise<boolean>>();
  let pendingList: Promise<Vehicle[]> | undefined;

  const get = (): CarsState => store.getState();
  const stored = createStoredCars(parts, get, (changes): void =>
    store.setState(changes),
  );
  const { carOf, saveList, saveState, saveSnapshot } = stored;

  async function readOnline(vin: string, options = { byHand: true }) {
    try {
      const snapshot = await api.readData(carOf(vin), options);
      await saveSnapshot(snapshot);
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

  async function readEachOnline(): Promise<void> {
    const online = get().vehicles.filter(car => car.state === 'online');
    await Promise.allSettled(
      online.map(({ vin }) => noted(vin, () => readOnline(vin))),
    );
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

    refreshAll: () =>
      get()
        .refreshList()
        .then(readEachOnline, () => undefined),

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
      return saveSnapshot(snapshot);
    },

    leaveAccount() {
      pendingList = undefined;
      set({ listing: undefined, reads: {} });
      return saveList([]);
    },

    saveState,
    setNeedsSigning: stored.setNeedsSigning,
    reload: stored.reload,
  }));

  await stored.reload();
  return store;
}

export type CarsStore = Awaited<ReturnType<typeof createCarsStore>>;
