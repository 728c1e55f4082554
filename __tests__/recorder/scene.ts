import { SECOND } from '../../src/utils/clock';
import { samplesOf } from '../support/database';
import { aWorld, S } from '../support/world';

export const STILL = { lat: 48, lon: 11, speedKmh: null, accuracyM: 20 };
export const MOVING = { ...STILL, speedKmh: 50 };

/** A signed-in world, with short ways to the recorder and to what it has stored. */
export async function aScene({ source = 'stream', ...options } = {}) {
  const world = await aWorld(options);
  await world.signIn();
  await world.services.settings.getState().changeCar(S, { source });
  world.control.clearRequests();

  const recorder = () => world.services.recorder.getState();
  const stored = () => world.services.database.recordings.list();
  const newest = async () => (await stored())[0];
  return {
    world,
    control: world.control,
    phone: world.phone.state,
    advance: world.clock.advance,
    recorder,
    stored,
    newest,
    live: (vin = S) => recorder().live[vin],
    samples: async () => samplesOf(world.services.database, (await newest()).id),
    reads: () => world.control.requests('vehicle_data').length,
    async driveFor(ms) {
      world.control.drive(S);
      await recorder().start(S, 'drive');
      await world.clock.advance(ms);
    },
    /** Lets time pass with a location update every five seconds. */
    async carryPhone(ms, fix = STILL) {
      for (let passed = 0; passed < ms; passed += 5 * SECOND) {
        await world.clock.advance(5 * SECOND);
        world.phone.move(fix);
      }
      await world.clock.advance(0);
    },
  };
}

export const stepsOf = samples =>
  samples.slice(1).map((sample, index) => sample.t - samples[index].t);

export const longestStep = samples => Math.max(...stepsOf(samples));
