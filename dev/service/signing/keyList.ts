import { createPublicKey } from 'node:crypto';
import type { Cancel, Clock } from '../../../src/types/common';
import { put, Received } from './wire';

export type Role = 'owner' | 'driver' | 'fleet';

const MOST_KEYS = 19;
const CARD_WAIT_MS = 60_000;
const POINT_BYTES = 65;
const RESULT = { added: 0, full: 4, known: 13, denied: 24, timedOut: 25 };

const report = (result: number) =>
  put.bytes(
    4,
    put.whole(1, result ? 2 : 0),
    put.bytes(3, put.whole(1, result)),
  );

/** The keys that a car knows, and the one that waits for a key card. */
export function createKeyList(clock: Clock) {
  const roles = new Map<string, Role>();
  let waiting: {
    key: string;
    role: Role;
    reply(message: Uint8Array): void;
    stopTimer: Cancel;
  } | null = null;

  function settle(result: number) {
    if (waiting && result === RESULT.added) {
      roles.set(waiting.key, waiting.role);
    }
    waiting?.stopTimer();
    waiting?.reply(report(result));
    waiting = null;
  }

  return {
    roleOf: (key: Buffer) => roles.get(key.toString('hex')),
    status: () => ({ keys: [...roles.values()], waitingForCard: !!waiting }),

    request(message: Received, reply: (message: Uint8Array) => void) {
      const entry = new Received(message.inner(1).bytes(2)).inner(16).inner(5);
      const key = entry.inner(1).bytes(1).toString('hex');
      if (roles.has(key) || roles.size >= MOST_KEYS) {
        return reply(report(roles.has(key) ? RESULT.known : RESULT.full));
      }
      waiting?.stopTimer();
      waiting = {
        key,
        role: entry.whole(4) === 2 ? 'owner' : 'driver',
        reply,
        stopTimer: clock.after(CARD_WAIT_MS, () => settle(RESULT.timedOut)),
      };
      reply(put.bytes(4, put.whole(1, 1)));
    },

    /** What the owner does, in the car or in the carmaker's app. */
    owner: {
      tapKeyCard: () => settle(RESULT.added),
      denyKey: () => settle(RESULT.denied),
      removeKeys: () => roles.clear(),
      enrolFleetKey(pem: string) {
        const der = createPublicKey(pem).export({
          type: 'spki',
          format: 'der',
        });
        roles.set(der.subarray(-POINT_BYTES).toString('hex'), 'fleet');
      },
    },
  };
}

export type KeyList = ReturnType<typeof createKeyList>;
