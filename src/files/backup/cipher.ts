import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { createView, hexToBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import type { Job } from '../../types/common';
import type { Header } from './header';

/** One of OWASP's settings for scrypt: the one that needs 32 MB. */
const SCRYPT = { N: 2 ** 15, r: 8, p: 3, dkLen: 32 };
const NONCE_BYTES = 12;
/** How long scrypt blocks the JavaScript thread before it yields. */
const YIELD_INTERVAL_MS = 40;

/** With no passphrase the key is known to all, and the tags only reveal damage. */
const PUBLIC_KEY = new Uint8Array(SCRYPT.dkLen);

function deriveKey(passphrase: string, salt: string, job: Job) {
  // scrypt cannot wait for a step, so a cancel takes effect at the next one.
  let stopped: unknown;
  let reported = 0;
  // Keyboards spell the same accented letter in different ways.
  return scryptAsync(strToU8(passphrase.normalize('NFKC')), hexToBytes(salt), {
    ...SCRYPT,
    asyncTick: YIELD_INTERVAL_MS,
    onProgress(done) {
      if (stopped) {
        throw stopped;
      }
      if (done - reported >= 0.01) {
        reported = done;
        job.step(done).catch(error => (stopped = error));
      }
    },
  });
}

/** The cipher of each frame. Its number is the nonce, so none can be moved or dropped. */
export async function frameCiphers(
  { salt, bytes }: Header,
  passphrase: string,
  job: Job,
) {
  const key = salt ? await deriveKey(passphrase, salt, job) : PUBLIC_KEY;
  return (frame: number) => {
    const nonce = new Uint8Array(NONCE_BYTES);
    createView(nonce).setUint32(NONCE_BYTES - 4, frame);
    return chacha20poly1305(key, nonce, bytes);
  };
}

export type FrameCiphers = Awaited<ReturnType<typeof frameCiphers>>;
