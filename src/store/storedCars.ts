import { shallow } from 'zustand/vanilla/shallow';
import type { Database } from '../database';
import type { Clock } from '../types/common';
import type { Snapshot, Vehicle, VehicleState } from '../types/vehicle';
import { CarError } from '../utils/carError';
import { MINUTE } from '../utils/clock';
import { createQueue } from '../utils/queue';
import { isListed, unlisted } from '../utils/vin';
import type { SettingsStore } from './settingsStore';

export interface StoredCars {
  /** Every stored car, also those known only from the history. */
  vehicles: Vehicle[];
  /** By VIN: the newest, then the one before it. */
  snapshots: Record<string, Snapshot[]>;
}

export interface CarStorage {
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

/**
 * Keeps cars and snapshots alike in memory and in the database. Writes take
 * turns, so that a late reply never brings back what was deleted.
 */
export function createStoredCars(
  { database, settings, clock }: CarStorage,
  get: () => StoredCars,
  set: (changes: Partial<StoredCars>) => void,
) {
  const inTurn = createQueue();
  const find = (vin: string) => get().vehicles.find(car => car.vin === vin);
  const onAccount = (vin: string) =>
    get().vehicles.find(car => car.vin === vin && isListed(car));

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
      set({ vehicles });
    }
  }

  async function write(cars: Vehicle[]): Promise<void> {
    const changed = cars.filter(car => !shallow(car, find(car.vin)));
    if (changed.length > 0) {
      await database.vehicles.save(changed);
      await loadVehicles();
    }
  }

  async function writeState(vin: string, state: VehicleState, name?: string) {
    const car = onAccount(vin);
    if (car) {
      const woke = state === 'online' && car.state !== 'online';
      const lastSeenAt = woke ? clock.now() : car.lastSeenAt;
      const displayName = name ?? car.displayName;
      await write([{ ...car, state, lastSeenAt, displayName }]);
    }
  }

  async function writeSnapshot(snapshot: Snapshot): Promise<void> {
    const { vin, reading } = snapshot;
    const [held] = get().snapshots[vin] ?? [];
    if (!onAccount(vin) || (held && isOlder(snapshot, held))) {
      return;
    }
    const latest = held ? [snapshot, held] : [snapshot];
    set({ snapshots: { ...get().snapshots, [vin]: latest } });
    await settings.getState().adoptCar(vin, reading.display);
    await database.snapshots.save(snapshot);
    await writeState(vin, 'online', reading.name);
  }

  function writeList(listed: Vehicle[]): Promise<void> {
    const vins = listed.map(car => car.vin);
    const gone = get().vehicles.filter(car => !vins.includes(car.vin));
    return write([
      ...gone.map(unlisted),
      ...listed.map(car => withKnown(car, find(car.vin))),
    ]);
  }

  // An import or a restore adds cars too.
  database.onChange(['vehicles'], () => inTurn(loadVehicles));

  return {
    carOf,
    saveList: (listed: Vehicle[]) => inTurn(() => writeList(listed)),
    saveState: (vin: string, state: VehicleState) =>
      inTurn(() => writeState(vin, state)),
    saveSnapshot: (snapshot: Snapshot) => inTurn(() => writeSnapshot(snapshot)),
    setNeedsSigning: (vin: string, needsSigning: boolean) =>
      inTurn(() => write([{ ...carOf(vin), needsSigning }])),
    reload: (change?: () => Promise<void>) =>
      inTurn(async () => {
        await change?.();
        await loadVehicles();
        const snapshots: StoredCars['snapshots'] = {};
        for (const { vin } of get().vehicles) {
          snapshots[vin] = await database.snapshots.latest(vin);
        }
        set({ snapshots });
      }),
  };
}
