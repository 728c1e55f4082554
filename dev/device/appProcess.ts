import type { Cancel } from '../../src/types/common';
import type { Device } from '../../src/types/device';
import type { OpenSocket } from '../../src/types/transports';

const never = () => new Promise<never>(() => undefined);

/**
 * One run of the app. Once it is killed, its timers, sockets and subscriptions
 * are gone, and whatever it asks of the device is neither done nor answered.
 */
export function startAppProcess() {
  const held = new Set<Cancel>();
  let alive = true;

  function hold(cancel: Cancel): Cancel {
    const release = () => {
      held.delete(release);
      cancel();
    };
    held.add(release);
    return release;
  }

  const call =
    <Args extends unknown[], Result>(act: (...args: Args) => Promise<Result>) =>
    (...args: Args) =>
      alive ? act(...args).finally(() => alive || never()) : never();

  const subscription =
    <Listeners extends unknown[]>(
      subscribe: (...listeners: Listeners) => Cancel,
    ) =>
    (...listeners: Listeners) =>
      alive ? hold(subscribe(...listeners)) : () => undefined;

  const sockets =
    (open: OpenSocket): OpenSocket =>
    (url, listener) => {
      const socket = open(url, listener);
      if (!alive) {
        socket.close();
      }
      return { ...socket, close: hold(socket.close) };
    };

  const bind = (device: Device): Device => ({
    ...device,
    clock: {
      now: device.clock.now,
      after: (ms, run) => device.clock.after(ms, () => alive && run()),
    },
    nextTurn: call(device.nextTurn),
    async openDatabase() {
      const { query, batch } = await device.openDatabase();
      return { query: call(query), batch: call(batch) };
    },
    secrets: {
      get: call(device.secrets.get),
      set: call(device.secrets.set),
      remove: call(device.secrets.remove),
      clear: call(device.secrets.clear),
    },
    http: call(device.http),
    openSocket: sockets(device.openSocket),
    connected: { watch: subscription(device.connected.watch) },
    foreground: { watch: subscription(device.foreground.watch) },
    location: {
      requestPermission: call(device.location.requestPermission),
      openSettings: call(device.location.openSettings),
      watch: subscription(device.location.watch),
    },
    backgroundService: {
      requestPermission: call(device.backgroundService.requestPermission),
      show: call(device.backgroundService.show),
      stop: call(device.backgroundService.stop),
      announce: call(device.backgroundService.announce),
      onStopPressed: subscription(device.backgroundService.onStopPressed),
    },
  });

  return {
    bind,
    sockets,
    kill() {
      alive = false;
      held.forEach(release => release());
    },
  };
}
