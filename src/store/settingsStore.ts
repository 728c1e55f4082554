import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Database } from '../database';
import type {
  AppSettings,
  CarPreferences,
  CarSettings,
  Units,
} from '../types/settings';
import { clamp } from '../utils/numbers';
import { POLL_SECONDS } from '../utils/polling';
import { METRIC } from '../utils/units';

const FIRST_PREFERENCES: CarPreferences = {
  ...METRIC,
  pollSeconds: POLL_SECONDS.usual,
  source: 'stream',
};

interface StoredSettings extends AppSettings {
  cars: Record<string, CarSettings>;
  lastUsed: CarPreferences | null;
}

const EMPTY: StoredSettings = {
  activeVin: null,
  appearance: 'system',
  currency: null,
  lastBackupAt: null,
  locationExplained: false,
  cars: {},
  lastUsed: null,
};

/** Each action takes effect at once, and rejects if it could not be saved. */
export interface SettingsState extends StoredSettings {
  change(changes: Partial<AppSettings>): Promise<void>;
  /** With no car, changes only what the next one starts from. */
  changeCar(vin: string | null, changes: Partial<CarSettings>): Promise<void>;
  /** Gives a new car its settings: those last used, or else its own display's. */
  adoptCar(vin: string, display: Partial<Units>): Promise<void>;
  forgetCar(vin: string): Promise<void>;
  reset(): Promise<void>;
}

export const settingsOf = (
  state: StoredSettings,
  vin: string | null,
): CarSettings => state.cars[vin ?? ''] ?? state.lastUsed ?? FIRST_PREFERENCES;

const preferencesOf = (car: CarSettings): CarPreferences => ({
  distanceUnit: car.distanceUnit,
  tempUnit: car.tempUnit,
  pressureUnit: car.pressureUnit,
  pollSeconds: clamp(car.pollSeconds, POLL_SECONDS.min, POLL_SECONDS.max),
  source: car.source,
});

export async function createSettingsStore(database: Database) {
  let loadError: unknown;
  const store = createStore<SettingsState>()(
    persist(
      (set, get) => {
        const save = async (changes: Partial<StoredSettings>) => {
          await set(changes);
        };
        return {
          ...EMPTY,
          change: save,
          changeCar(vin, changes) {
            const car = { ...settingsOf(get(), vin), ...changes };
            const lastUsed = preferencesOf(car);
            const changed = vin && { [vin]: { ...car, ...lastUsed } };
            return save({ cars: { ...get().cars, ...changed }, lastUsed });
          },
          async adoptCar(vin, display) {
            const { cars, lastUsed, changeCar } = get();
            if (!cars[vin]) {
              await changeCar(
                vin,
                lastUsed ?? {
                  distanceUnit: display.distanceUnit ?? METRIC.distanceUnit,
                  tempUnit: display.tempUnit ?? METRIC.tempUnit,
                  pressureUnit:
                    display.pressureUnit ??
                    (display.distanceUnit === 'mi' ? 'psi' : 'bar'),
                },
              );
            }
          },
          forgetCar(vin) {
            const cars = { ...get().cars };
            delete cars[vin];
            return save({ cars });
          },
          reset: () => save(EMPTY),
        };
      },
      {
        name: 'settings',
        storage: createJSONStorage(() => database.settings),
        skipHydration: true,
        onRehydrateStorage: () => (_, error) => {
          loadError = error;
        },
      },
    ),
  );
  await store.persist.rehydrate();
  // Going on with defaults would save them over the owner's settings.
  if (loadError) {
    throw loadError;
  }
  return store;
}

export type SettingsStore = Awaited<ReturnType<typeof createSettingsStore>>;
