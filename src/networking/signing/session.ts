import { gcm } from '@noble/ciphers/aes.js';
import { equalBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import { SECOND } from '../../utils/clock';
import { faultOf, SECURITY, type Payload } from './envelope';
import type { SigningKey } from './key';
import { decode, fixed32, type Fields, type Message } from './proto';

/** Where one domain of a car stands with one key. */
export interface Session {
  vin: string;
  key: SigningKey;
  carKey: Uint8Array;
  epoch: Uint8Array;
  /** The last one used. */
  counter: number;
  /** The domain's own clock, as it read at `heardAt`. */
  clockS: number;
  heardAt: number;
}

const TYPE = { aes: 5, sessionInfo: 6, hmac: 8, reply: 9 };
const TAG_BYTES = 16;

/** Tag, length and value of each fact that a signature covers, by rising tag. */
const metadata = (facts: Record<number, Uint8Array | false>) =>
  concatBytes(
    ...Object.entries(facts).flatMap(([tag, value]) =>
      value ? [Uint8Array.of(Number(tag), value.length), value] : [],
    ),
    byte(0xff),
  );

const byte = (value: number) => Uint8Array.of(value);
const word = (value: number) => numberToBytesBE(value, 4);

const tagFor = (secret: Uint8Array, purpose: string, ...parts: Uint8Array[]) =>
  hmac(sha256, hmac(sha256, secret, strToU8(purpose)), concatBytes(...parts));

/** The session that a reply describes, or null unless the car vouches for it. */
export function readSession(
  reply: Fields,
  challenge: Uint8Array,
  { vin, key, heardAt }: Pick<Session, 'vin' | 'key' | 'heardAt'>,
): Session | null {
  const info = reply.message(15);
  if (!info.has(2)) {
    return null;
  }
  const carKey = info.bytes(2);
  const expected = tagFor(
    key.agree(carKey),
    'session info',
    metadata({ 0: byte(TYPE.sessionInfo), 2: strToU8(vin), 6: challenge }),
    reply.bytes(15),
  );
  const state = {
    counter: info.number(1),
    epoch: info.bytes(3),
    clockS: info.number(4),
  };
  return equalBytes(expected, reply.message(13).message(6).bytes(1))
    ? { vin, key, heardAt, carKey, ...state }
    : null;
}

/** Takes over what a car says of a session, unless that goes back on what it said. */
export function updateSession(known: Session, heard: Session): Session {
  const wentBack =
    equalBytes(known.epoch, heard.epoch) && heard.clockS < known.clockS;
  return wentBack || !equalBytes(known.carKey, heard.carKey)
    ? known
    : { ...heard, counter: Math.max(known.counter, heard.counter) };
}

interface Terms {
  now: number;
  lifetimeS: number;
  flags: number;
  /** With a nonce the command is encrypted. Without, it is only tagged. */
  nonce?: Uint8Array;
}

/** Signs with the session's counter, which the caller must never use again. */
export function sign(session: Session, payload: Payload, terms: Terms) {
  const { key, epoch, counter } = session;
  const { flags, nonce } = terms;
  const secret = key.agree(session.carKey);
  const elapsedS = Math.floor((terms.now - session.heardAt) / SECOND);
  const expiry = session.clockS + Math.max(0, elapsedS) + terms.lifetimeS;
  const type = nonce ? TYPE.aes : TYPE.hmac;
  const recipient = { 1: byte(payload.domain), 2: strToU8(session.vin) };
  const covered = metadata({
    0: byte(type),
    ...recipient,
    3: epoch,
    4: word(expiry),
    5: word(counter),
    7: flags > 0 && word(flags),
  });

  const sealed =
    nonce && gcm(secret, nonce, sha256(covered)).encrypt(payload.bytes);
  const tag =
    sealed?.subarray(-TAG_BYTES) ??
    tagFor(secret, 'authenticated command', covered, payload.bytes);
  const content: Message = {
    10: sealed?.subarray(0, -TAG_BYTES) ?? payload.bytes,
    13: {
      1: { 1: key.publicKey },
      [type]: nonce
        ? { 1: epoch, 2: nonce, 3: counter, 4: fixed32(expiry), 5: tag }
        : { 1: epoch, 2: counter, 3: fixed32(expiry), 4: tag },
    },
    52: flags,
  };
  const requestHash = concatBytes(
    byte(type),
    payload.domain === SECURITY ? tag.subarray(0, TAG_BYTES) : tag,
  );
  return {
    content,
    open: replyOpener(secret, { ...recipient, 8: requestHash }),
  };
}

/** Gives the payloads of one request's replies. Throws on a forged or repeated one. */
function replyOpener(secret: Uint8Array, request: Record<number, Uint8Array>) {
  const seen = new Set<number>();
  return (reply: Fields): Fields => {
    // Firmware before 2024.38 answers in the clear.
    if (!reply.message(13).has(TYPE.reply)) {
      return reply.message(10);
    }
    const signature = reply.message(13).message(TYPE.reply);
    const counter = signature.number(2);
    if (seen.has(counter)) {
      throw new Error('The reply is a repeat.');
    }
    const covered = metadata({
      ...request,
      0: byte(TYPE.reply),
      5: word(counter),
      7: word(reply.number(52)),
      9: word(faultOf(reply)),
    });
    const plain = gcm(secret, signature.bytes(1), sha256(covered)).decrypt(
      concatBytes(reply.bytes(10), signature.bytes(3)),
    );
    seen.add(counter);
    return decode(plain);
  };
}
