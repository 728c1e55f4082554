import type { CarApi } from '../../types/carApi';
import type { Vehicle } from '../../types/vehicle';
import { CarError } from '../../utils/carError';

/** A way for signed messages to reach one car. */
export interface Carrier {
  /** Whether commands are encrypted, or only tagged. */
  encrypts: boolean;
  /** How long a command stays valid: less than the wait for its reply, so none runs late. */
  lifetimeS: number;
  /**
   * Sends once, and offers each message from the car to `take` until it gives a
   * value. Rejects with a `CarError` if it never does.
   */
  exchange<T>(
    message: Uint8Array,
    take: (reply: Uint8Array) => T | undefined,
  ): Promise<T>;
}

/** The Fleet API reads each command to check its scope, and relays one reply. */
export const fleetCarrier = (api: CarApi, vehicle: Vehicle): Carrier => ({
  encrypts: false,
  lifetimeS: 10,
  async exchange(message, take) {
    const answer = take(await api.sendSigned(vehicle, message));
    if (answer === undefined) {
      throw new CarError('badReply', { mayHaveRun: true });
    }
    return answer;
  },
});
