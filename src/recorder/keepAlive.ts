import type { Cancel } from '../types/common';
import type { BackgroundService, PhoneFix } from '../types/device';
import { SECOND } from '../utils/clock';
import type { RecorderPorts } from './ports';

/** Android drops updates that come too fast. */
const UPDATE_EVERY_MS = 3 * SECOND;

export type ServiceNotice = Parameters<BackgroundService['show']>[0];

interface KeepAliveListener {
  onFix(fix: PhoneFix): void;
  /** Called with true when the location watch or the service fails, and false when both work again. */
  onForegroundOnly(foregroundOnly: boolean): void;
}

type Component = 'location' | 'service';

/** The one foreground service and location watch that all cars share. */
export function createKeepAlive(
  { clock, device }: RecorderPorts,
  listener: KeepAliveListener,
) {
  const { backgroundService, location } = device;
  const failures = new Set<Component>();
  let permitted = false;
  let stopWatching: Cancel | null = null;
  let shown: (ServiceNotice & { at: number }) | null = null;

  function reportFailure(component: Component) {
    failures.add(component);
    listener.onForegroundOnly(true);
  }

  function clearFailure(component: Component) {
    if (failures.delete(component)) {
      listener.onForegroundOnly(failures.size > 0);
    }
  }

  function onFix(fix: PhoneFix) {
    clearFailure('location');
    clock.pulse();
    listener.onFix(fix);
  }

  const watchLocation = () =>
    location.watch(onFix, () => reportFailure('location'));

  function showNotice(notice: ServiceNotice): Promise<void> {
    shown = { ...notice, at: clock.steady() };
    return backgroundService.show(notice).then(
      () => clearFailure('service'),
      () => reportFailure('service'),
    );
  }

  /** A new title is a new activity, and shows at once. A new figure can wait. */
  const isDue = ({ title, body }: ServiceNotice) =>
    title !== shown?.title ||
    (body !== shown.body && clock.steady() - shown.at >= UPDATE_EVERY_MS);

  /** The service starts before the notification prompt, which may never be answered. */
  async function startService(notice: ServiceNotice) {
    stopWatching = watchLocation();
    await showNotice(notice);
    await backgroundService.requestPermission().catch(() => {});
    // Android 13 discards a notice that was posted before the grant.
    if (shown) {
      await showNotice(shown);
    }
  }

  function stopService() {
    if (stopWatching) {
      stopWatching();
      stopWatching = shown = null;
      backgroundService.stop().catch(() => reportFailure('service'));
    }
  }

  return {
    /**
     * Also retries a failed watch or service. Call it only with the app on
     * screen: Android starts no service from the background.
     */
    async requestPermission(): Promise<boolean> {
      permitted = await location.requestPermission().catch(() => false);
      if (permitted && stopWatching && failures.has('location')) {
        stopWatching();
        stopWatching = watchLocation();
      }
      failures.clear();
      shown = null;
      return permitted;
    },
    /** Runs the service with this notice, or stops it if `notice` is null. */
    setNotice(notice: ServiceNotice | null) {
      if (!notice || !permitted) {
        stopService();
      } else if (!stopWatching) {
        void startService(notice);
      } else if (isDue(notice)) {
        void showNotice(notice);
      }
    },
  };
}
