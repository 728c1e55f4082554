import type { Vault } from '../networking/vault';
import type { Clock } from '../types/common';
import type { Signal } from '../types/device';
import { failedWith } from '../utils/carError';
import { SECOND, sleep } from '../utils/clock';
import { isSignedIn, type AccountStore } from './accountStore';
import type { CarsStore } from './carsStore';
import type { ConnectionStore } from './connectionStore';

const FIRST_WAIT_MS = 2 * SECOND;
const LONGEST_WAIT_MS = 30 * SECOND;

interface Parts {
  vault: Vault;
  account: AccountStore;
  cars: CarsStore;
  connection: ConnectionStore;
  clock: Clock;
  foreground: Signal;
}

/**
 * While the app is on screen and the service or the keychain does not answer,
 * asks for the list now and then. It is free, and keeps no car awake.
 */
export function recoverByItself(parts: Parts): void {
  const { vault, account, cars, connection, clock, foreground } = parts;
  let onScreen = true;
  let running = false;

  function needed(): boolean {
    const { phoneOnline, offline, retryAt } = connection.getState();
    const listError = cars.getState().listing?.error;
    const cutOff =
      offline || failedWith(listError, 'unreachable', 'timeout', 'rateLimited');
    return (
      onScreen &&
      isSignedIn(account.getState()) &&
      (!vault.peek() || (cutOff && phoneOnline && !retryAt))
    );
  }

  async function run() {
    if (running) {
      return;
    }
    running = true;
    for (let wait = FIRST_WAIT_MS; needed(); wait *= 2) {
      await sleep(clock, Math.min(wait, LONGEST_WAIT_MS));
      if (needed()) {
        await Promise.allSettled([cars.getState().refreshList()]);
      }
    }
    running = false;
  }

  connection.subscribe(run);
  foreground.watch(value => {
    onScreen = value;
    void run();
  });
}
