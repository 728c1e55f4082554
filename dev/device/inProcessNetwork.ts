import type { Clock } from '../../src/types/common';
import type { Http, OpenSocket } from '../../src/types/transports';
import { sleep } from '../../src/utils/clock';
import { createEmitter } from '../../src/utils/emitter';
import type { CarService } from '../service';

/** Carries calls and sockets to a service in the same process. `latencyMs` is there and back. */
export function inProcessNetwork(
  service: CarService,
  clock: Clock,
  { latencyMs = 0, isUp = (): boolean => true } = {},
) {
  const cuts = createEmitter();
  const travel = () =>
    latencyMs > 0 ? sleep(clock, latencyMs / 2) : Promise.resolve();

  async function hop() {
    await travel();
    if (!isUp()) {
      throw new TypeError('Network request failed');
    }
  }

  const http: Http = (url, { signal, ...init }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
      hop()
        .then(() => service.fetch(new Request(url, init)).finally(hop))
        .then(resolve, reject);
    });

  const openSocket: OpenSocket = (url, listener) => {
    let open = true;
    const deliver = (action: () => void) => {
      void travel().then(() => open && (isUp() ? action() : drop()));
    };
    const handler = service.connect(url, {
      // The extra turn keeps the service's greeting behind `onOpen`.
      send: data =>
        Promise.resolve().then(() => deliver(() => listener.onMessage(data))),
      close: () => Promise.resolve().then(() => deliver(drop)),
    });
    const stopListening = cuts.listen(drop);

    function close() {
      open = false;
      stopListening();
      handler.onClose();
    }

    function drop() {
      close();
      listener.onClose();
    }

    deliver(() => listener.onOpen());
    return { send: text => deliver(() => handler.onMessage(text)), close };
  };

  return { http, openSocket, cutSockets: () => cuts.emit() };
}
