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
  /** A connection whose sign-in the service, and not the owner, has ended. */
  ended?: Connection;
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

  const store = createStore<AccountState>()(() => ({
    connections: [],
    async signIn() {
      const signedIn = await signIn.owner();
      if (signedIn) {
        // The vehicle list shows why, if this fails.
        await Promise.allSettled([cars.getState().refreshList()]);
      }
      return signedIn;
    },
    forget: vault.clear,
  }));

  function follow() {
    const before = store.getState();
    const connections = api.connections();
    const rejected = vault.peek()?.rejected;
    const ended = connections.some(name => name === rejected)
      ? undefined
      : rejected;
    if (ended !== before.ended || !shallow(connections, before.connections)) {
      store.setState({ connections, ended });
    }
  }
  follow();
  vault.onChange(follow);
  connection.subscribe(follow);
  return store;
}

export type AccountStore = ReturnType<typeof createAccountStore>;

export const isSignedIn = (account: AccountState): boolean =>
  account.connections.length > 0;
