import { SECOND } from '../../src/utils/clock';
import { aSignedInWorld } from './account';
import { samplesOf } from './database';
import { S } from './world';

export const STATIONARY_FIX = {
  lat: 48,
  lon: 11,
  speedKmh: null,
  accuracyM: 20,
};
export const MOVING_FIX = { ...STATIONARY_FIX, speedKmh: 50 };

const LOCATION_INTERVAL_MS = 5 * SECOND;

/** Creates a signed-in world, and returns accessors for the recorder and its stored data. */
export async function setUpRecorder({ source = 'stream', ...options } = {}) {
  const world = await aSignedInWorld(options);
  await world.services.settings.getState().changeCar(S, { source });

  const getRecorder = () => world.services.recorder.getState();
  const listRecordings = () => world.services.database.recordings.list();
  const readRecording = async () => (await listRecordings())[0];

  return {
    world,
    control: world.control,
    phone: world.phone.state,
    advance: world.clock.advance,
    getRecorder,
    listRecordings,
    /** Reads the newest recording. */
    readRecording,
    /** Reads the samples of the newest recording. */
    readSamples: async () =>
      samplesOf(world.services.database, (await readRecording()).id),
    getLiveState: (vin = S) => getRecorder().live[vin],
    countPolls: () => world.control.requests('vehicle_data').length,
    /** Starts a drive and its recording, and advances the clock by `durationMs`. */
    async recordDrive(durationMs) {
      world.control.drive(S);
      await getRecorder().start(S, 'drive');
      await world.clock.advance(durationMs);
    },
    /** Advances the clock by `durationMs`, and emits `fix` at each location interval. */
    async advanceWithLocation(durationMs, fix = STATIONARY_FIX) {
      for (
        let elapsedMs = 0;
        elapsedMs < durationMs;
        elapsedMs += LOCATION_INTERVAL_MS
      ) {
        await world.clock.advance(LOCATION_INTERVAL_MS);
        world.phone.move(fix);
      }
      await world.clock.advance(0);
    },
  };
}

export const getIntervals = samples =>
  samples.slice(1).map((sample, index) => sample.t - samples[index].t);

export const getMaxInterval = samples => Math.max(...getIntervals(samples));
