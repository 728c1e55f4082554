import type { Connection } from '../types/carApi';
import type { Secrets } from '../types/device';
import type { FleetCredentials } from '../types/fleet';
import type { CarHosts } from '../types/ports';
import { CarError } from '../utils/carError';
import { createEmitter } from '../utils/emitter';
import { createQueue } from '../utils/queue';

const ENTRY = 'account';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  expiresAt: number;
}

export interface Account {
  owner?: Tokens;
  /** Which of the owner API's hosts issued its tokens. */
  realm?: keyof CarHosts['owner'];
  fleet?: Tokens;
  credentials?: FleetCredentials;
  registered?: boolean;
  /** The `state` of a Fleet sign-in under way. The app may be closed meanwhile. */
  awaitedState?: string;
  /** The connection whose grant the service last rejected. */
  rejected?: Connection;
}

/** The account's secrets: one keychain entry, and its copy in memory. */
export function createVault(secrets: Secrets, freshInstall: boolean) {
  const changes = createEmitter();
  const inTurn = createQueue();
  let account: Account | undefined;
  let unsaved = false;

  const inKeychain = <T>(task: () => Promise<T>) =>
    inTurn(task).catch(() => {
      throw new CarError('keychainLocked');
    });

  function hold(next: Account): Account {
    account = next;
    changes.emit();
    return next;
  }

  const load = () =>
    inKeychain(async () => {
      if (account) {
        return account;
      }
      // The keychain outlives an uninstall.
      const stored = await (freshInstall
        ? secrets.clear()
        : secrets.get(ENTRY));
      return hold(stored ? JSON.parse(stored) : {});
    });

  const save = () =>
    inKeychain(async () => {
      unsaved = true;
      await (account?.owner || account?.credentials
        ? secrets.set(ENTRY, JSON.stringify(account))
        : secrets.remove(ENTRY));
      unsaved = false;
    });

  return {
    /** Undefined until the keychain has been read. */
    peek: () => account,
    /** Also makes up for a read or a save that failed before. */
    async open(): Promise<Account> {
      if (unsaved) {
        await save().catch(() => undefined);
      }
      return account ?? load();
    },
    /** Takes effect even if it rejects: a spent refresh token has no way back. */
    async update(change: Account): Promise<void> {
      hold({ ...(account ?? (await load())), ...change });
      await save();
    },
    /** Empties the app's whole keychain, signing keys included. */
    clear: () =>
      inKeychain(async () => {
        await secrets.clear();
        hold({});
      }),
    onChange: changes.listen,
  };
}

export type Vault = ReturnType<typeof createVault>;
