import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { SignIn } from '../networking/signIn';
import type { Vault } from '../networking/vault';
import type { CarApi, Connection } from '../types/carApi';
import type { CarsStore } from './carsStore';
import type { ConnectionStore } from './connectionStore';

export interface AccountState {
  /** The signed-in connections. The first serves reads. */
  connections: Connection[];
  /** Whether the service, and not the owner, ended the last sign-in. */
  expired: boolean;
  /** Signs in to the owner API and loads its cars. False if cancelled. */
  signIn(): Promise<boolean>;
  /** Empties the keychain. */
  forget(): Promise<void>;
}

interface Parts {
  api: CarApi;
  vault: Vault;
  signIn: SignIn;
  cars: CarsStore;
  connection: ConnectionStore;
}

export function createAccountStore(parts: Parts) {
  const { api, vault, signIn, cars, connection } = parts;

  const store = createStore<AccountState>()(set => ({
    connections: api.connections(),
    expired: false,
    async signIn() {
      const signedIn = await signIn.owner();
      if (signedIn) {
        // The vehicle list shows why, if this fails.
        await Promise.allSettled([cars.getState().refreshList()]);
      }
      return signedIn;
    },
    async forget() {
      await vault.clear();
      set({ expired: false });
    },
  }));

  function follow() {
    const connections = api.connections();
    if (!shallow(connections, store.getState().connections)) {
      store.setState({ connections, expired: connections.length === 0 });
    }
  }
  vault.onChange(follow);
  connection.subscribe(follow);
  return store;
}

export type AccountStore = ReturnType<typeof createAccountStore>;

export const isSignedIn = (account: AccountState): boolean =>
  account.connections.length > 0;
