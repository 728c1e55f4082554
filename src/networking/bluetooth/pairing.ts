import type { Device } from '../../types/device';
import type { PairCar, PairingFailure, PairingWatcher } from '../../types/keys';
import { failedWith } from '../../utils/carError';
import { SECOND, sleep } from '../../utils/clock';
import {
  DRIVER,
  enrolmentRefusal,
  enrolmentRequest,
} from '../signing/enrolment';
import { SECURITY } from '../signing/envelope';
import type { SigningKey } from '../signing/key';
import type { Keyring } from '../signing/keyring';
import { createSigner } from '../signing/signer';
import type { Radio } from './radio';

const ASK_EVERY_MS = 2 * SECOND;
const CARD_WAIT_MS = 90 * SECOND;

export function createPairing(
  device: Pick<Device, 'bluetooth' | 'clock' | 'randomBytes' | 'platform'>,
  radio: Radio,
  keyring: Keyring,
): PairCar {
  const { clock } = device;

  async function carKnows(vin: string, key: SigningKey) {
    try {
      await createSigner(vin, key, device).greet(radio.linkTo(vin), SECURITY);
      return true;
    } catch (error) {
      if (failedWith(error, 'keyUnknown')) {
        return false;
      }
      throw error;
    }
  }

  /** A car need not report success, so only a handshake counts as proof. */
  async function enrol(vin: string, key: SigningKey, watcher: PairingWatcher) {
    const link = radio.linkTo(vin);
    const giveUpAt = clock.now() + CARD_WAIT_MS;
    let refusal: PairingFailure | undefined;
    const stopListening = link.onMessage(message => {
      refusal ??= message ? enrolmentRefusal(message) : undefined;
    });
    try {
      await link.post(enrolmentRequest(key, DRIVER, device.platform));
      watcher.onCardWanted();
      while (!refusal && watcher.isWanted() && clock.now() < giveUpAt) {
        await sleep(clock, ASK_EVERY_MS);
        if (await carKnows(vin, key)) {
          return null;
        }
      }
      return refusal ?? 'noCard';
    } finally {
      stopListening();
    }
  }

  const pair: PairCar = async (vin, watcher) => {
    await device.bluetooth.requestPermission();
    const range = await radio.linkTo(vin).checkRange();
    if (range !== 'near') {
      return range;
    }
    const key = await keyring.carKey(vin);
    if (!(await carKnows(vin, key))) {
      const failure = watcher.isWanted()
        ? await enrol(vin, key, watcher)
        : 'noCard';
      if (failure) {
        return failure;
      }
    }
    await keyring.setPaired(vin, true);
    return null;
  };

  return (vin, watcher) =>
    pair(vin, watcher).catch(error =>
      failedWith(error, 'keychainLocked') ? 'notSaved' : 'linkLost',
    );
}
