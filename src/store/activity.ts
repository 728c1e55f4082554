import type { Cancel, Clock } from '../types/common';
import type { Signal } from '../types/device';
import { MINUTE, SECOND } from '../utils/clock';
import { POLL_SECONDS } from '../utils/polling';
import type { CarsStore } from './carsStore';
import type { ConnectionStore } from './connectionStore';
import { settingsOf, type SettingsStore } from './settingsStore';

const ATTENTION_MS = 5 * MINUTE;
/** Longer than the recorder ever takes between two snapshots. */
const FED_FOR_MS = (POLL_SECONDS.max + 15) * SECOND;

interface Parts {
  cars: CarsStore;
  connection: ConnectionStore;
  settings: SettingsStore;
  clock: Clock;
  foreground: Signal;
}

/**
 * Keeps the cars on screen fresh while the owner is there. Each read restarts
 * the car's idle timer, so reading stops five minutes after the last touch.
 */
export function createActivity(parts: Parts) {
  const { cars, connection, settings, clock, foreground } = parts;
  const watches = new Set<{ vin: string }>();
  const triedAt = new Map<string, number>();
  let onScreen = true;
  let touchedAt = clock.now();
  let cancelTimer: Cancel | undefined;

  function dueAt(vin: string): number {
    const { snapshots, fedAt } = cars.getState();
    const every = settingsOf(settings.getState(), vin).pollSeconds * SECOND;
    // A time ahead of now is from before the phone's clock was set back.
    const after = (ms: number, since = Infinity) =>
      since > clock.now() ? 0 : since + ms;
    return Math.max(
      after(every, triedAt.get(vin)),
      after(every, snapshots[vin]?.[0]?.takenAt),
      after(FED_FOR_MS, fedAt[vin]),
    );
  }

  function readIfDue(vin: string) {
    const { reads, waking, refreshCar } = cars.getState();
    if (dueAt(vin) > clock.now()) {
      return;
    }
    triedAt.set(vin, clock.now());
    if (!reads[vin]?.pending && !waking.includes(vin)) {
      // The store keeps the error for the screen.
      refreshCar(vin, { byHand: false }).catch(() => undefined);
    }
  }

  function step() {
    cancelTimer?.();
    cancelTimer = undefined;
    const attended = onScreen && clock.now() - touchedAt < ATTENTION_MS;
    if (attended && watches.size > 0) {
      const vins = [...watches].map(watch => watch.vin);
      vins.forEach(readIfDue);
      const next = Math.min(...vins.map(dueAt));
      cancelTimer = clock.after(next - clock.now(), step);
    }
  }

  function touch() {
    touchedAt = clock.now();
    if (!cancelTimer) {
      step();
    }
  }

  function tryAgainNow() {
    triedAt.clear();
    step();
  }

  foreground.watch(value => {
    onScreen = value;
    touchedAt = clock.now();
    step();
  });
  connection.subscribe((now, before) => {
    if ((before.offline || before.retryAt) && !now.offline && !now.retryAt) {
      tryAgainNow();
    }
  });
  cars.subscribe((now, before) => {
    if (now.waking.length < before.waking.length) {
      tryAgainNow();
    }
  });

  return {
    touch,
    /** Call while a screen shows the car's live state. Opening it is a touch. */
    watch(vin: string): Cancel {
      const watch = { vin };
      watches.add(watch);
      touchedAt = clock.now();
      step();
      return () => {
        watches.delete(watch);
        step();
      };
    },
  };
}
