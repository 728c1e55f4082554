import type { Cancel } from '../types/common';
import type { BackgroundService, PhoneFix } from '../types/device';
import { SECOND } from '../utils/clock';
import type { RecorderPorts } from './ports';

/** Android drops updates that come too fast. */
const UPDATE_EVERY_MS = 3 * SECOND;

export type ServiceNotice = Parameters<BackgroundService['show']>[0];

/** The one foreground service and location watch that all cars share. */
export function createKeepAlive(
  { clock, device }: RecorderPorts,
  listener: { onFix(fix: PhoneFix): void; onRefused(): void },
) {
  const { backgroundService, location } = device;
  let permitted = false;
  let stopWatching: Cancel | null = null;
  let shown: (ServiceNotice & { at: number }) | null = null;

  /** A new title is a new activity, and shows at once. A new figure can wait. */
  const isDue = ({ title, body }: ServiceNotice) =>
    title !== shown?.title ||
    (body !== shown.body && clock.steady() - shown.at >= UPDATE_EVERY_MS);

  function run(notice: ServiceNotice) {
    stopWatching ??= location.watch(fix => {
      clock.pulse();
      listener.onFix(fix);
    });
    if (isDue(notice)) {
      shown = { ...notice, at: clock.steady() };
      backgroundService.show(notice).catch(listener.onRefused);
    }
  }

  function stop() {
    if (stopWatching) {
      stopWatching();
      stopWatching = shown = null;
      backgroundService.stop().catch(listener.onRefused);
    }
  }

  return {
    /** Only with the app on screen: Android starts no service from the background. */
    async askPermission(): Promise<boolean> {
      permitted = await location.requestPermission().catch(() => false);
      shown = null;
      return permitted;
    },
    /** Null once there is nothing to stay alive for. */
    show: (notice: ServiceNotice | null) =>
      notice && permitted ? run(notice) : stop(),
  };
}
