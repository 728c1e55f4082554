import type { Clock } from '../../src/types/common';
import type { ChargeCurrent } from '../../src/types/sample';
import { MINUTE, SECOND } from '../../src/utils/clock';
import { charge, plugIn, unplug } from './battery';
import { isConditioning, passTime } from './cabin';
import { metresApart } from './landscape';
import { PLACES, type PlaceName } from './places';
import type { Profile } from './profiles';
import { createRandom } from './random';
import { installUpdate } from './software';
import { newCar, type Car, type Presence } from './state';
import { park, startTrip, type Trip } from './trip';

/** With neither, the car drives between home and office until it is parked. */
export interface DriveOptions {
  to?: PlaceName;
  minutes?: number;
}

export const TICK_MS = 250;

const SLEEPS_AFTER = 15 * MINUTE;

/** A car that sets no timers: it catches up with the clock whenever it is looked at. */
export function createSimulatedCar(profile: Profile, clock: Clock, seed = 1) {
  const car = newCar(profile, clock.now());
  const { state } = car;
  const random = createRandom(seed);
  let journey: { trip: Trip; roams: boolean; until: number } | null = null;

  function headFor(name?: PlaceName) {
    const atOffice = metresApart(state.point, PLACES.office.point) < 1000;
    state.destination = PLACES[name ?? (atOffice ? 'home' : 'office')];
    return startTrip(car, state.destination.point, random);
  }

  function stop() {
    if (journey) {
      journey = null;
      park(car);
    }
  }

  function travel(seconds: number) {
    if (!journey || state.t >= journey.until) {
      stop();
    } else if (!journey.trip.advance(seconds)) {
      if (journey.roams) {
        journey.trip = headFor();
      } else {
        stop();
      }
    }
  }

  function stir() {
    state.presence = 'online';
    state.wakesAt = null;
    state.idleSince = state.t;
  }

  function step(ms: number) {
    passTime(state, ms);
    travel(ms / SECOND);
    installUpdate(state);
    const charging = state.chargingState === 'Charging';
    if (charging) {
      charge(car, ms / SECOND);
    }
    if (state.presence !== 'online') {
      if (state.t >= (state.wakesAt ?? Infinity)) {
        stir();
      }
    } else if (charging || state.sentry || isConditioning(state)) {
      stir();
    } else if (state.t - state.idleSince >= SLEEPS_AFTER) {
      state.presence = 'asleep';
    }
  }

  function longestStep() {
    if (journey) {
      return TICK_MS;
    }
    const sleepsOn = state.presence !== 'online' && state.wakesAt === null;
    return sleepsOn ? Infinity : 10 * SECOND;
  }

  function now(): Car {
    let ticks = Math.floor((clock.now() - state.t) / TICK_MS);
    while (ticks > 0) {
      const taken = Math.min(ticks, longestStep() / TICK_MS);
      step(taken * TICK_MS);
      ticks -= taken;
    }
    return car;
  }

  /** What somebody does at the car, which wakes it at once. */
  const byHand =
    <Args extends unknown[]>(act: (...args: Args) => void) =>
    (...args: Args) => {
      now();
      stir();
      act(...args);
    };

  return {
    now,
    presence: (): Presence =>
      now().state.inCoverage ? state.presence : 'offline',
    /** Wakes the car at once, and restarts its idle timer. */
    touch: byHand(() => undefined),
    /** Wakes the car after its delay. */
    wake() {
      now().state.wakesAt ??= state.t + state.wakeDelayS * SECOND;
      if (state.presence === 'online') {
        stir();
      }
    },
    sleep: byHand((presence: Presence) => {
      stop();
      state.presence = presence;
    }),
    drive: byHand(({ to, minutes = Infinity }: DriveOptions) => {
      unplug(car);
      state.doorsOpen = false;
      const until = state.t + minutes * MINUTE;
      journey = { trip: headFor(to), roams: !to, until };
    }),
    jam: byHand((seconds: number) => journey?.trip.hold(seconds)),
    park: byHand(stop),
    plugIn: byHand((cable: ChargeCurrent) => {
      stop();
      plugIn(car, cable);
    }),
    unplug: byHand(() => unplug(car)),
  };
}

export type SimulatedCar = ReturnType<typeof createSimulatedCar>;
