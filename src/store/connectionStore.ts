import { createStore } from 'zustand/vanilla';
import type { ServiceStatus } from '../types/carApi';
import type { Cancel, Clock } from '../types/common';
import type { Signal } from '../types/device';

export interface ConnectionState extends ServiceStatus {
  /** Whether the phone has a network. */
  phoneOnline: boolean;
  /** The phone has no network, or the service does not answer. */
  offline: boolean;
  /** When a rate limit ends. Null again from then on. */
  retryAt: number | null;
  /** Whether the owner API refuses this account. */
  apiClosed: boolean;
  /** Drops what held only for the account that has left. */
  reset(): void;
}

export function createConnectionStore(connected: Signal, clock: Clock) {
  let cancelRelease: Cancel | undefined;

  const store = createStore<ConnectionState>()((set, get) => ({
    phoneOnline: true,
    offline: false,
    retryAt: null,
    apiClosed: false,
    setReached(reached) {
      const offline = !reached || !get().phoneOnline;
      set(state => (state.offline === offline ? state : { offline }));
    },
    heldUntil() {
      const { retryAt } = get();
      return retryAt && retryAt > clock.now() ? retryAt : null;
    },
    holdUntil(until) {
      const retryAt = Math.max(until, get().retryAt ?? 0);
      cancelRelease?.();
      cancelRelease = clock.after(retryAt - clock.now(), () =>
        set({ retryAt: null }),
      );
      set({ retryAt });
    },
    ownerClosed: () => get().apiClosed,
    setOwnerClosed: apiClosed =>
      set(state => (state.apiClosed === apiClosed ? state : { apiClosed })),
    reset: () =>
      set({ offline: !get().phoneOnline, retryAt: null, apiClosed: false }),
  }));

  connected.watch(phoneOnline =>
    store.setState({ phoneOnline, offline: !phoneOnline }),
  );
  return store;
}

export type ConnectionStore = ReturnType<typeof createConnectionStore>;
