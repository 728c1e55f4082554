import type { Device } from '../../types/device';
import type { PairingFailure } from '../../types/keys';
import type { SigningKey } from './key';
import { encode, ifIntact } from './proto';

/** A driver's key cannot manage other keys, nor change the car's PINs. */
export const DRIVER = 3;

const FORM_FACTORS = { ios: 6, android: 7 };

/** Added, or there already. */
const ACCEPTED = [0, 13];

const REFUSALS: Record<number, PairingFailure> = {
  3: 'listFull',
  4: 'listFull',
  24: 'denied',
  25: 'noCard',
  26: 'noCard',
  27: 'valet',
  28: 'denied',
};

/** Asks the car to add a key once a key card is tapped. It travels in no envelope. */
export function enrolmentRequest(
  { publicKey }: SigningKey,
  role: number,
  platform: Device['platform'],
): Uint8Array {
  const addKey = {
    5: { 1: { 1: publicKey }, 4: role },
    6: { 1: FORM_FACTORS[platform] },
  };
  return encode({ 1: { 2: { 16: addKey }, 3: 2 } });
}

/** Why the car will not add the key, if this message says so, in an envelope or bare. */
export const enrolmentRefusal = ifIntact(message => {
  const payload = message.has(10) ? message.message(10) : message;
  const result = payload.message(4).message(3).number(1);
  return ACCEPTED.includes(result) ? undefined : (REFUSALS[result] ?? 'denied');
});
