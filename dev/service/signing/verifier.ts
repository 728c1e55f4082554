import {
  createCipheriv,
  createDecipheriv,
  createECDH,
  createHash,
  createHmac,
  randomBytes,
} from 'node:crypto';
import type { Clock } from '../../../src/types/common';
import { put, type Received } from './wire';

export const FAULT = {
  unknownKey: 3,
  badSignature: 5,
  usedCounter: 6,
  weakRole: 7,
  badDomain: 8,
  unknownCommand: 9,
  undecodable: 10,
  wrongEpoch: 15,
  expired: 17,
  livesTooLong: 20,
  needsAccount: 23,
};

const LONGEST_LIFE_S = 60;

/** Where each kind of signature keeps its parts. */
const AES = { type: 5, counter: 3, expiry: 4, tag: 5 };
const HMAC = { type: 8, counter: 2, expiry: 3, tag: 4 };

const hash = (name: string, data: Buffer) =>
  createHash(name).update(data).digest();

const keyed = (secret: Buffer, purpose: string, ...parts: Uint8Array[]) =>
  createHmac('sha256', createHmac('sha256', secret).update(purpose).digest())
    .update(Buffer.concat(parts))
    .digest();

const word = (value: number) =>
  Buffer.from(value.toString(16).padStart(8, '0'), 'hex');

const item = (tag: number, value: Uint8Array | number[]) => [
  tag,
  value.length,
  ...value,
];

const metadata = (...items: number[][]) => Buffer.from([...items.flat(), 0xff]);

function decrypt(secret: Buffer, about: Buffer, parts: Received, data: Buffer) {
  try {
    const cipher = createDecipheriv('aes-128-gcm', secret, parts.bytes(2))
      .setAAD(hash('sha256', about))
      .setAuthTag(parts.bytes(AES.tag));
    return Buffer.concat([cipher.update(data), cipher.final()]);
  } catch {
    return null;
  }
}

/** The signature of a request, in whichever kind it came. */
export function signatureOf(request: Received) {
  const signature = request.inner(13);
  const kind = signature.has(AES.type) ? AES : HMAC;
  const parts = signature.inner(kind.type);
  return {
    type: kind.type,
    encrypted: kind === AES,
    parts,
    signer: signature.inner(1).bytes(1),
    epoch: parts.bytes(1),
    counter: parts.whole(kind.counter),
    expiry: parts.fixed(kind.expiry),
    tag: parts.bytes(kind.tag),
  };
}

/** One domain of a car, with its own key, epoch, clock and counters. */
export function createVerifier(vin: string, domain: number, clock: Clock) {
  const own = createECDH('prime256v1');
  const publicKey = own.generateKeys();
  const addressed = [...item(1, [domain]), ...item(2, Buffer.from(vin))];
  const boot = () => ({
    epoch: randomBytes(16),
    at: clock.now(),
    counters: new Map<string, number>(),
  });
  let life = boot();

  const seconds = () => Math.floor((clock.now() - life.at) / 1000);
  const counterOf = (signer: Buffer) =>
    life.counters.get(signer.toString('hex')) ?? 0;
  const secretWith = (signer: Buffer) =>
    hash('sha1', own.computeSecret(signer)).subarray(0, 16);

  function authenticPayload(request: Received) {
    const signature = signatureOf(request);
    const secret = secretWith(signature.signer);
    const payload = request.bytes(10);
    const about = metadata(
      item(0, [signature.type]),
      addressed,
      item(3, signature.epoch),
      item(4, word(signature.expiry)),
      item(5, word(signature.counter)),
      request.flag(52) ? item(7, word(request.whole(52))) : [],
    );
    if (signature.encrypted) {
      return decrypt(secret, about, signature.parts, payload);
    }
    const tag = keyed(secret, 'authenticated command', about, payload);
    return tag.equals(signature.tag) ? payload : null;
  }

  return {
    restart() {
      life = boot();
    },

    /** The reply's fields that tell a signer where this domain stands. */
    sessionInfo(signer: Buffer, challenge: Buffer): Uint8Array[] {
      const info = [
        put.whole(1, counterOf(signer)),
        put.bytes(2, publicKey),
        put.bytes(3, life.epoch),
        put.fixed(4, seconds()),
      ];
      const about = metadata(
        item(0, [6]),
        item(2, Buffer.from(vin)),
        item(6, challenge),
      );
      const tag = keyed(secretWith(signer), 'session info', about, ...info);
      return [
        put.bytes(15, ...info),
        put.bytes(13, put.bytes(6, put.bytes(1, tag))),
      ];
    },

    /** Gives the payload and uses up the counter, or gives a fault. */
    verify(request: Received): Buffer | number {
      const { signer, epoch, counter, expiry } = signatureOf(request);
      if (!epoch.equals(life.epoch)) {
        return FAULT.wrongEpoch;
      }
      if (expiry < seconds()) {
        return FAULT.expired;
      }
      if (expiry > seconds() + LONGEST_LIFE_S) {
        return FAULT.livesTooLong;
      }
      const payload = authenticPayload(request);
      if (!payload) {
        return FAULT.badSignature;
      }
      if (counter <= counterOf(signer)) {
        return FAULT.usedCounter;
      }
      life.counters.set(signer.toString('hex'), counter);
      return payload;
    },

    /** The reply's fields for a payload that only the request's signer can read. */
    encrypt(request: Received, payload: Uint8Array): Uint8Array[] {
      const { type, signer, tag } = signatureOf(request);
      const about = metadata(
        item(0, [9]),
        addressed,
        item(5, word(1)),
        item(7, word(0)),
        item(8, [type, ...(domain === 2 ? tag.subarray(0, 16) : tag)]),
        item(9, word(0)),
      );
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-128-gcm', secretWith(signer), nonce);
      cipher.setAAD(hash('sha256', about));
      const sealed = put.bytes(10, cipher.update(payload), cipher.final());
      const parts = [
        put.bytes(1, nonce),
        put.whole(2, 1),
        put.bytes(3, cipher.getAuthTag()),
      ];
      return [sealed, put.bytes(13, put.bytes(9, ...parts))];
    },
  };
}
