import { createStore } from 'zustand/vanilla';
import type { SignIn } from '../networking/signIn';
import type { Account, Vault } from '../networking/vault';
import type { FleetCredentials } from '../types/fleet';
import { readCallback, type PasteFault } from '../utils/fleetSetup';
import type { CarsStore } from './carsStore';

/** The steps of setting up the Fleet API, in their order. */
export interface FleetState {
  credentials?: FleetCredentials;
  registered?: boolean;
  /** Why these credentials could not be registered. */
  registerError?: unknown;
  /** Starts the set-up anew. */
  saveCredentials(credentials: FleetCredentials): Promise<void>;
  /** False if it failed with `registerError`. */
  register(): Promise<boolean>;
  /** For a redirect that leads back to the app. False if cancelled. */
  signIn(): Promise<boolean>;
  /** For a redirect to a web address, which the owner then pastes. */
  openSignInPage(): Promise<void>;
  /** Gives what is wrong with the address, or null once signed in. */
  signInWith(address: string): Promise<PasteFault | null>;
  /** Removes the tokens and the credentials. The key stays, as the cars know it. */
  disconnect(): Promise<void>;
}

interface Parts {
  vault: Vault;
  signIn: SignIn;
  cars: CarsStore;
  newId(): string;
}

const NO_FLEET: Account = {
  fleet: undefined,
  credentials: undefined,
  registered: undefined,
  awaitedState: undefined,
  rejected: undefined,
};

export function createFleetStore({ vault, signIn, cars, newId }: Parts) {
  const progress = () => {
    const { credentials, registered } = vault.peek() ?? {};
    return { credentials, registered };
  };

  // The vehicle list shows why, if this fails.
  const loadCars = () => Promise.allSettled([cars.getState().refreshList()]);

  const store = createStore<FleetState>()(set => ({
    ...progress(),
    saveCredentials(credentials) {
      set({ registerError: undefined });
      return vault.update({ ...NO_FLEET, credentials });
    },
    async register() {
      set({ registerError: undefined });
      try {
        await signIn.registerFleet();
        return true;
      } catch (registerError) {
        set({ registerError });
        return false;
      }
    },
    async signIn() {
      const signedIn = await signIn.fleet();
      if (signedIn) {
        await loadCars();
      }
      return signedIn;
    },
    async openSignInPage() {
      const awaitedState = newId();
      await vault.update({ awaitedState });
      await signIn.openFleetPage(awaitedState);
    },
    async signInWith(address) {
      const callback = readCallback(address, vault.peek()?.awaitedState);
      if ('fault' in callback) {
        return callback.fault;
      }
      await signIn.fleetWithCode(callback.code);
      await loadCars();
      return null;
    },
    disconnect: () => vault.update(NO_FLEET),
  }));

  vault.onChange(() => store.setState(progress()));
  return store;
}
