import { http, openSocket } from '../../../src/device/network';
import type { Http, OpenSocket } from '../../../src/types/transports';
import type { StandInPhone } from '../../device/standInPhone';
import type { SharedClock } from './sharedClock';

/** The app's own transports, with the clock waiting for them. */
export function createNetwork(
  clock: SharedClock,
  connected: StandInPhone['ports']['connected'],
) {
  const whenCut = (cut: () => void) =>
    connected.watch(online => online || queueMicrotask(cut));

  /** Airplane mode leaves these open, so Bluetooth travels on one. */
  const openNearbySocket: OpenSocket = (url, listener) => {
    let answered = () => {};
    void clock.waitFor(new Promise<void>(resolve => (answered = resolve)));
    const thenCall = (next: () => void) => () => {
      answered();
      next();
    };
    const socket = openSocket(url, {
      onMessage: listener.onMessage,
      onOpen: thenCall(listener.onOpen),
      onClose: thenCall(listener.onClose),
    });
    return { send: socket.send, close: thenCall(socket.close) };
  };

  const openInternetSocket: OpenSocket = (url, listener) => {
    let open = true;
    const close = () => {
      open = false;
      stopWatching();
      socket.close();
    };
    const onClose = () => {
      if (open) {
        close();
        listener.onClose();
      }
    };
    const socket = openNearbySocket(url, { ...listener, onClose });
    const stopWatching = whenCut(onClose);
    return { send: socket.send, close };
  };

  const request: Http = async (url, options) => {
    const response =
      connected.get() && (await clock.waitFor(http(url, options)));
    if (!response || !connected.get()) {
      throw new Error('The phone is in airplane mode.');
    }
    return response;
  };

  return { http: request, openSocket: openInternetSocket, openNearbySocket };
}
