import { createStore } from 'zustand/vanilla';
import {
  createRecorder,
  IDLE,
  type Recorder,
  type RecorderStatus,
} from '../recorder';
import type { Wording } from '../recorder/notices';
import type { RecorderPorts } from '../recorder/ports';
import type { SettingsStore } from './settingsStore';

/** What the last kill cut short, until the owner has seen it. */
interface CutShort {
  recordings: number;
  disarmed: boolean;
}

export interface RecorderState
  extends RecorderStatus, Omit<Recorder, 'recover'> {
  cutShort: CutShort | null;
  dismissCutShort(): void;
}

export async function createRecorderStore(
  ports: RecorderPorts & Wording & { settings: SettingsStore },
) {
  const { recover, ...actions } = createRecorder(ports, status =>
    store.setState(status),
  );
  const store = createStore<RecorderState>()(set => ({
    ...IDLE,
    ...actions,
    cutShort: null,
    dismissCutShort: () => set({ cutShort: null }),
  }));

  const markedCars = () =>
    Object.entries(ports.settings.getState().cars)
      .filter(([, car]) => car.autoStart)
      .map(([vin]) => vin);

  /** The mark only lets the next launch tell of a kill, so a failed save is no loss. */
  function markArmed(armed: string[]) {
    const { changeCar } = ports.settings.getState();
    return Promise.allSettled(
      [...new Set([...markedCars(), ...armed])].map(vin =>
        changeCar(vin, { autoStart: armed.includes(vin) }),
      ),
    );
  }

  const disarmed = markedCars().length > 0;
  const recordings = await recover();
  await markArmed([]);
  if (disarmed || recordings > 0) {
    store.setState({ cutShort: { recordings, disarmed } });
  }
  store.subscribe(({ armed }, before) => {
    if (armed !== before.armed) {
      void markArmed(armed);
    }
  });
  return store;
}
