import type { Clock } from '../types/common';
import type { VehicleState } from '../types/vehicle';
import { failedWith } from '../utils/carError';
import { MINUTE, SECOND, sleep } from '../utils/clock';

const CHECK_EVERY_MS = 3 * SECOND;
const PATIENCE_MS = MINUTE;

type Ask = () => Promise<VehicleState>;

/** A car that is starting up often leaves the service without an answer. */
const isAwake = (ask: Ask) =>
  ask().then(
    state => state === 'online',
    error => {
      if (failedWith(error, 'carUnavailable', 'timeout', 'serviceFault')) {
        return false;
      }
      throw error;
    },
  );

/** Sends one wake, which is rationed and billed, then only checks the state. */
export async function wakeCar(
  clock: Clock,
  wake: Ask,
  check: Ask,
): Promise<boolean> {
  const deadline = clock.now() + PATIENCE_MS;
  let awake = await isAwake(wake);
  while (!awake && clock.now() < deadline) {
    await sleep(clock, Math.min(CHECK_EVERY_MS, deadline - clock.now()));
    awake = await isAwake(check);
  }
  return awake;
}
