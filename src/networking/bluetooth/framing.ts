import { bytesToNumberBE, numberToBytesBE } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { Clock } from '../../types/common';
import { splitBytes } from '../../utils/chunks';
import { SECOND } from '../../utils/clock';

const LENGTH_BYTES = 2;
const WRITE_OVERHEAD = 3;
const LONGEST_MESSAGE = 1024;
const LONGEST_PAUSE_MS = SECOND;

/** Prefixes `message` with its length, and splits it into writes that fit `mtu`. */
export function fragmentMessage(
  message: Uint8Array,
  mtu: number,
): Uint8Array[] {
  const framed = concatBytes(
    numberToBytesBE(message.length, LENGTH_BYTES),
    message,
  );
  return splitBytes(framed, mtu - WRITE_OVERHEAD);
}

/** Joins received pieces into messages. Drops one that stalls or is too long. */
export function createJoiner(
  clock: Clock,
  onMessage: (message: Uint8Array) => void,
) {
  let held: Uint8Array = new Uint8Array();
  let heardAt = 0;
  return (piece: Uint8Array) => {
    const stalled = clock.now() - heardAt > LONGEST_PAUSE_MS;
    held = stalled ? piece : concatBytes(held, piece);
    heardAt = clock.now();
    while (held.length >= LENGTH_BYTES) {
      const length = Number(bytesToNumberBE(held.subarray(0, LENGTH_BYTES)));
      const message = held.slice(LENGTH_BYTES, LENGTH_BYTES + length);
      if (length > LONGEST_MESSAGE) {
        held = new Uint8Array();
      } else if (message.length < length) {
        return;
      } else {
        held = held.subarray(LENGTH_BYTES + length);
        onMessage(message);
      }
    }
  };
}
