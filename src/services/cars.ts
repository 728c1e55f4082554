import { createCarApi } from '../networking/carApi';
import { createSignIn } from '../networking/signIn';
import { createTransport } from '../networking/transport';
import { createVault } from '../networking/vault';
import { createAccountStore, isSignedIn } from '../store/accountStore';
import { createActivity } from '../store/activity';
import { createCarsStore } from '../store/carsStore';
import { createConnectionStore } from '../store/connectionStore';
import { createFleetStore } from '../store/fleetStore';
import { createFleetUsageStore } from '../store/fleetUsageStore';
import { recoverByItself } from '../store/recovery';
import type { CoreServices } from './core';

/** The car client, the account and the cars. */
export async function withCars(services: CoreServices) {
  const { device, hosts, clock, database } = services;

  const vault = createVault(device.secrets, database.isNew);
  // A locked keychain is read again later.
  await vault.open().catch(() => undefined);

  const connection = createConnectionStore(device.connected, clock);
  const status = connection.getState();
  const send = createTransport(device.http, clock, status);
  const wire = { hosts, clock, status, send, vault };

  const fleetUsage = await createFleetUsageStore(database, clock);
  const api = createCarApi(wire, fleetUsage.getState(), services);
  const signIn = createSignIn(wire, device.browser);
  const cars = await createCarsStore({ ...services, api });

  const { foreground } = device;
  const parts = {
    ...services,
    foreground,
    vault,
    signIn,
    api,
    cars,
    connection,
  };
  const account = createAccountStore(parts);
  recoverByItself({ ...parts, account });

  /** The next account must not be shown this one's cars, or be held by its limits. */
  async function tidyIfSignedOut() {
    if (!isSignedIn(account.getState())) {
      status.reset();
      await cars.getState().leaveAccount();
    }
  }
  account.subscribe(tidyIfSignedOut);
  await tidyIfSignedOut();

  return {
    ...services,
    api,
    account,
    cars,
    connection,
    fleetUsage,
    fleet: createFleetStore(parts),
    activity: createActivity(parts),
  };
}

export type CarServices = Awaited<ReturnType<typeof withCars>>;
