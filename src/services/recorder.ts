import type { CarLink } from '../recorder/ports';
import { isSignedIn } from '../store/accountStore';
import { createRecorderStore } from '../store/recorderStore';
import { settingsOf } from '../store/settingsStore';
import { CarError, failedWith } from '../utils/carError';
import { vehicleFromVin } from '../utils/vin';
import type { CommandServices } from './commands';

/** The recorder, with recovery and automatic start. */
export async function withRecorder(services: CommandServices) {
  const { api, account, cars, settings, formatFor } = services;

  const carOf = (vin: string) =>
    cars.getState().vehicles.find(car => car.vin === vin) ??
    vehicleFromVin(vin);

  async function readDataIfOnline(vin: string) {
    const state = await api.readState(carOf(vin));
    if (state !== 'online') {
      if (state !== carOf(vin).state) {
        // Updates the state that the screens show. A failed write must not affect the recording.
        cars
          .getState()
          .saveState(vin, state)
          .catch(() => {});
      }
      throw new CarError('carUnavailable');
    }
    // `readState` has just succeeded, so a timeout means that the car is unreachable, not the service.
    return api.readData(carOf(vin)).catch(error => {
      throw failedWith(error, 'timeout')
        ? new CarError('carUnavailable')
        : error;
    });
  }

  const linkTo = (vin: string): CarLink => ({
    async read(checkStateFirst) {
      const snapshot = await (checkStateFirst
        ? readDataIfOnline(vin)
        : api.readData(carOf(vin)));
      // A snapshot that cannot be stored must not cost the sample.
      cars
        .getState()
        .takeSnapshot(snapshot)
        .catch(() => {});
      return snapshot.reading;
    },
    openStream: onEvent => api.openStream(carOf(vin), onEvent),
    connection: () => api.connections()[0],
    preferences: () => settingsOf(settings.getState(), vin),
  });

  const recorder = await createRecorderStore({
    ...services,
    linkTo,
    nameOf: vin => formatFor(vin).carName(carOf(vin)),
  });

  account.subscribe(state => {
    if (!isSignedIn(state)) {
      void recorder.getState().stopAll('signedOut');
    }
  });

  return { ...services, recorder };
}

export type RecorderServices = Awaited<ReturnType<typeof withRecorder>>;
