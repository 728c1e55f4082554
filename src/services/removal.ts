import { isSignedIn } from '../store/accountStore';
import { isListed } from '../utils/vin';
import type { HistoryServices } from './history';

/** Set once the owner has chosen to delete all recordings. */
const DELETED_ALL = 'deletedAll';

/**
 * Sign-out and deletion, which reach into every other service. Signing out
 * and deleting all recordings, in either order, leave the app empty.
 */
export async function withRemoval(services: HistoryServices) {
  const {
    account,
    cars,
    database,
    device,
    fleetUsage,
    importer,
    keys,
    recorder,
    runExclusively,
    settings,
  } = services;

  async function forgetSecrets() {
    await keys.getState().forgetAll();
    await account.getState().forget();
  }

  async function eraseEverything() {
    // Resetting saves the defaults, so it comes before the erasing.
    await settings.getState().reset();
    await cars.getState().reload(database.erase.everything);
    fleetUsage.getState().reset();
    await device.files.clear();
  }

  async function signOutEmptiesApp(): Promise<boolean> {
    const recordings = await database.recordings.list({ limit: 1 });
    const chosen = await database.settings.getItem(DELETED_ALL);
    return recordings.length === 0 && chosen !== null;
  }

  async function deleteAllRecordings() {
    const emptiesApp = !isSignedIn(account.getState());
    await recorder.getState().discard();
    await importer.discard();
    if (emptiesApp) {
      await eraseEverything();
      await forgetSecrets();
    } else {
      await database.erase.allRecordings();
      await database.settings.setItem(DELETED_ALL, 'true');
      await device.files.clear();
    }
  }

  /** A car that is on the account stays listed, and keeps its key. */
  async function deleteCar(vin: string) {
    const car = cars.getState().vehicles.find(known => known.vin === vin);
    await recorder.getState().discard(vin);
    await importer.discard();
    await settings.getState().forgetCar(vin);
    await cars.getState().reload(async () => {
      await database.erase.car(vin);
      await (car && isListed(car)
        ? database.vehicles.save([car])
        : keys.getState().forgetCar(vin));
    });
    await device.files.clear();
  }

  return {
    ...services,
    signOutEmptiesApp,

    async signOut() {
      // Asked first, as the dialog did: stopping may drop a recording that is empty.
      const emptiesApp = await signOutEmptiesApp();
      await recorder.getState().stopAll();
      await forgetSecrets();
      await (emptiesApp
        ? runExclusively(eraseEverything)
        : cars.getState().leaveAccount());
    },

    deleteAllRecordings: () => runExclusively(deleteAllRecordings),
    deleteCar: (vin: string) => runExclusively(() => deleteCar(vin)),
  };
}

export type RemovalServices = Awaited<ReturnType<typeof withRemoval>>;
