import { fromByteArray, toByteArray } from 'base64-js';
import type {
  Bluetooth,
  BluetoothState,
  OpenSocket,
} from '../../src/types/transports';

type StandInState = BluetoothState | 'locationOff';

interface StandInBluetooth extends Bluetooth {
  peekState(): StandInState;
  setState(state: StandInState): void;
}

/** Bluetooth that reaches the stand-in cars through the stand-in service's socket. */
export function createStandInBluetooth(
  openSocket: OpenSocket,
  url: string,
): StandInBluetooth {
  let state: StandInState = 'ready';

  function open(
    greeting: string,
    hear: (verb: string, value: string) => void,
    onClose = () => {},
  ) {
    const socket = openSocket(url, {
      onOpen: () => socket.send(greeting),
      onMessage(data) {
        const [verb = '', value = ''] = String(data).split(' ');
        hear(verb, value);
      },
      onClose,
    });
    return socket;
  }

  return {
    setState(next) {
      state = next;
    },
    peekState: () => state,
    requestPermission: async () => {},
    getState: async () => (state === 'locationOff' ? 'ready' : state),
    /** Simulates an owner who grants the permission there. */
    async openSettings() {
      state = 'ready';
    },
    scan(listener) {
      if (state === 'locationOff') {
        listener.onLocationOff();
        return () => {};
      }
      const socket = open('scan', (_, name) =>
        listener.onFound({ id: name, name }),
      );
      return () => socket.close();
    },
    connect: (id, _channel, listener) =>
      new Promise((resolve, reject) => {
        let onClose = () => reject(new Error('The car took no connection.'));
        const hear = (verb: string, value: string) => {
          if (verb === 'data') {
            return listener.onData(toByteArray(value));
          }
          onClose = listener.onClose;
          resolve({
            mtu: Number(value),
            write: async bytes => socket.send(`data ${fromByteArray(bytes)}`),
            close: () => socket.close(),
          });
        };
        const socket = open(`connect ${id}`, hear, () => onClose());
      }),
  };
}
