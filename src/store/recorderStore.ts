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
  const store = createStore<RecorderState>()((set, get) => ({
    ...IDLE,
    ...actions,
    cutShort: null,
    async discard(vin) {
      await actions.discard(vin);
      if (vin === undefined) {
        set({ cutShort: null });
      }
    },
    dismissCutShort() {
      set({ cutShort: null });
      void markArmed(get().armed);
    },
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

  // `autoStart` stays set until the banner is dismissed: Android also launches the app
  // without a screen, to deliver a notification event.
  const disarmed = markedCars().length > 0;
  const recordings = await recover();
  if (disarmed || recordings > 0) {
    store.setState({ cutShort: { recordings, disarmed } });
  }
  store.subscribe(({ armed, cutShort }, before) => {
    if (armed !== before.armed) {
      void markArmed(armed);
    }
    if (armed.length > 0 && cutShort?.disarmed) {
      store.setState({
        cutShort: recordings > 0 ? { recordings, disarmed: false } : null,
      });
    }
  });
  return store;
}
