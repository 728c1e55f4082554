import { p256 } from '@noble/curves/nist.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';
import type { Device } from '../../types/device';

/** A P-256 key as the keychain holds it, in hex. */
export interface KeyPair {
  privateKey: string;
  publicKey: string;
}

/** A key in use. Its private half cannot be read from here. */
export interface SigningKey {
  publicKey: Uint8Array;
  /** The secret shared with one of a car's keys. Slow, so worked out once for each. */
  agree(carKey: Uint8Array): Uint8Array;
}

const SEED_BYTES = 48;

/** The DER that precedes every uncompressed P-256 point in a public key file. */
const PUBLIC_KEY_PREFIX =
  '3059301306072a8648ce3d020106082a8648ce3d030107034200';

export function createKeyPair(random: Device['randomBytes']): KeyPair {
  // The usual lookup table pays off over many keys. For one, it only stalls the screen.
  p256.Point.BASE.precompute(1);
  const privateKey = p256.utils.randomSecretKey(random(SEED_BYTES));
  return {
    privateKey: bytesToHex(privateKey),
    publicKey: bytesToHex(p256.getPublicKey(privateKey, false)),
  };
}

export function signingKeyOf({ privateKey, publicKey }: KeyPair): SigningKey {
  const secrets: Record<string, Uint8Array> = {};
  const sharedX = (carKey: Uint8Array) =>
    p256.getSharedSecret(hexToBytes(privateKey), carKey).subarray(1);
  return {
    publicKey: hexToBytes(publicKey),
    agree: carKey =>
      (secrets[bytesToHex(carKey)] ??= sha1(sharedX(carKey)).slice(0, 16)),
  };
}

export function publicPem({ publicKey }: SigningKey): string {
  const text = fromByteArray(
    concatBytes(hexToBytes(PUBLIC_KEY_PREFIX), publicKey),
  );
  return [
    '-----BEGIN PUBLIC KEY-----',
    text.slice(0, 64),
    text.slice(64),
    '-----END PUBLIC KEY-----\n',
  ].join('\n');
}
