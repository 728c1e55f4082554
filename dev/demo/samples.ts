import type { LiveSource } from '../../src/types/recording';
import type { ChargeCurrent, Sample } from '../../src/types/sample';
import { MINUTE, SECOND } from '../../src/utils/clock';
import { charge, plugIn, unplug } from '../car/battery';
import { passTime } from '../car/cabin';
import { PLACES, type PlaceName } from '../car/places';
import { CARS } from '../car/profiles';
import { createRandom, type Random } from '../car/random';
import { newCar, type Car } from '../car/state';
import { park, startTrip } from '../car/trip';
import { polledSample, streamedSample } from './sampleOf';

const START = Date.UTC(2026, 5, 1, 8);

const PACE = {
  stream: { stepMs: 250, jitterMs: 2, pollMs: 30 * SECOND },
  poll: { stepMs: 2530, jitterMs: 15, pollMs: 20 * SECOND },
};

/** Sparse, so that a year loads quickly, yet short of a gap. */
const CHARGE_POLL_MS = { AC: 110 * SECOND, DC: 30 * SECOND };

interface Drive {
  /** Visited in turn. */
  stops: PlaceName[];
  source: LiveSource;
  random: Random;
  /** When the car parks, even short of its last stop. */
  until?: number;
}

/** Drives the car, and gives the samples from before it sets off until it is parked. */
export function recordDrive(car: Car, drive: Drive): Sample[] {
  const { stops, source, random, until = Infinity } = drive;
  const { stepMs, jitterMs, pollMs } = PACE[source];
  const { state } = car;
  const samples = [polledSample(car)];
  let polledAt = state.t;

  function takeSample() {
    const poll = state.t - polledAt >= pollMs && polledSample(car);
    const frame = source === 'stream' && streamedSample(car);
    const sample = poll && frame ? { ...poll, ...frame } : poll || frame;
    polledAt = poll ? state.t : polledAt;
    if (sample) {
      samples.push(sample);
    }
  }

  for (const stop of stops) {
    const trip = startTrip(car, PLACES[stop].point, random);
    let underWay = true;
    while (underWay && state.t < until) {
      const ms = stepMs + Math.round(random.noise(jitterMs));
      passTime(state, ms);
      underWay = trip.advance(ms / SECOND);
      takeSample();
    }
  }
  park(car);
  passTime(state, stepMs);
  samples.push(polledSample(car));
  return samples;
}

/** Charges the car to `limit` percent, and unplugs it. */
export function recordCharge(car: Car, current: ChargeCurrent, limit: number) {
  const pollMs = CHARGE_POLL_MS[current];
  car.state.chargeLimit = limit;
  plugIn(car, current);
  const samples = [polledSample(car)];
  while (car.state.chargingState === 'Charging') {
    passTime(car.state, pollMs);
    charge(car, pollMs / SECOND);
    samples.push(polledSample(car));
  }
  unplug(car);
  return samples;
}

/** A streamed drive of any length: four frames a second, and a poll's fields every 30 s. */
export function driveSamples({ seed = 1, minutes = 60, start = START } = {}) {
  const tour: PlaceName[] = ['office', 'gym', 'lake', 'market', 'home'];
  // A drive of many hours gets a battery that lasts.
  const newCapacityKwh = Math.max(CARS.s.newCapacityKwh, minutes / 2);
  return recordDrive(newCar({ ...CARS.s, newCapacityKwh }, start), {
    // One tour takes over an hour.
    stops: Array.from({ length: Math.ceil(minutes / 60) }, () => tour).flat(),
    source: 'stream',
    random: createRandom(seed),
    until: start + minutes * MINUTE,
  });
}

export function chargeSamples({
  current = 'AC' as ChargeCurrent,
  fromSoc = 20,
  toSoc = 80,
  start = START,
} = {}) {
  const car = newCar({ ...CARS.s, soc: fromSoc }, start);
  return recordCharge(car, current, toSoc);
}
