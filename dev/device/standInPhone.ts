import type {
  BackgroundService,
  Notice,
  PhoneFix,
  PhoneLocation,
  Secrets,
} from '../../src/types/device';
import { createEmitter } from '../../src/utils/emitter';

function switchable(value: boolean) {
  const changes = createEmitter<boolean>();
  return {
    get: () => value,
    set(next: boolean) {
      value = next;
      changes.emit(next);
    },
    watch(listener: (value: boolean) => void) {
      listener(value);
      return changes.listen(listener);
    },
  };
}

/**
 * The parts of a phone that stand in alike in Node and in the browser. `ports`
 * go to the app; the rest is for whoever plays the owner.
 */
export function createStandInPhone(keychain = new Map<string, string>()) {
  const changes = createEmitter();
  const fixes = createEmitter<PhoneFix>();
  const locationErrors = createEmitter();
  const stopPresses = createEmitter();
  const state = {
    keychain,
    locationAllowed: true,
    locationWatchers: 0,
    /** The notice of the running background service. */
    notice: null as Parameters<BackgroundService['show']>[0] | null,
    announced: [] as Notice[],
    clipboard: '',
  };
  const change = async (apply: () => unknown) => {
    apply();
    changes.emit();
  };

  const secrets: Secrets = {
    get: async name => keychain.get(name) ?? null,
    set: (name, value) => change(() => keychain.set(name, value)),
    remove: name => change(() => keychain.delete(name)),
    clear: () => change(() => keychain.clear()),
  };

  const location: PhoneLocation = {
    requestPermission: async () => state.locationAllowed,
    /** Simulates an owner who grants the permission there. */
    openSettings: () => change(() => (state.locationAllowed = true)),
    watch(onFix, onError) {
      const cancelFixes = fixes.listen(onFix);
      const cancelErrors = locationErrors.listen(onError);
      let watching = 1;
      void change(() => state.locationWatchers++);
      return () => {
        cancelFixes();
        cancelErrors();
        void change(() => (state.locationWatchers -= watching));
        watching = 0;
      };
    },
  };

  const backgroundService: BackgroundService = {
    requestPermission: async () => undefined,
    async show(notice) {
      if (!state.locationAllowed) {
        throw new Error('Android refuses this service without the permission.');
      }
      await change(() => (state.notice = notice));
    },
    stop: () => change(() => (state.notice = null)),
    onStopPressed: stopPresses.listen,
    announce: notice => change(() => state.announced.push(notice)),
  };

  return {
    ports: {
      secrets,
      location,
      backgroundService,
      connected: switchable(true),
      foreground: switchable(true),
      copyText(text: string) {
        void change(() => (state.clipboard = text));
      },
    },
    state,
    onChange: changes.listen,
    move: fixes.emit,
    emitLocationError: () => locationErrors.emit(),
    pressStop: () => stopPresses.emit(),
  };
}

export type StandInPhone = ReturnType<typeof createStandInPhone>;
