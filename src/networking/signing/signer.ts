import { equalBytes } from '@noble/curves/utils.js';
import type { CommandReply } from '../../types/carApi';
import type { Device } from '../../types/device';
import { CarError } from '../../utils/carError';
import { MINUTE, SECOND, sleep } from '../../utils/clock';
import { createQueue } from '../../utils/queue';
import type { Carrier } from './carrier';
import {
  createEnvelope,
  ENCRYPT_REPLY,
  faultOf,
  type Domain,
  type Payload,
} from './envelope';
import type { SigningKey } from './key';
import type { Fields } from './proto';
import { readSession, sign, updateSession, type Session } from './session';
import { envelopeVerdict, payloadVerdict, USED_COUNTER } from './verdict';

const ATTEMPTS = 3;
const RETRY_MS = SECOND;

/** A suspended app can resume hours later, and must not sign a pending command then. */
const SIGNING_TIMEOUT_MS = MINUTE;

/**
 * Whether a rejection answers a second delivery of the command. Only this phone
 * has the key, so a car that has consumed `session.counter` accepted the first.
 */
function rejectsDuplicate(reply: Fields, session: Session): boolean {
  if (!reply.has(15)) {
    return faultOf(reply) === USED_COUNTER;
  }
  const sessionInfo = reply.message(15);
  return (
    faultOf(reply) !== 0 &&
    sessionInfo.number(1) === session.counter &&
    equalBytes(sessionInfo.bytes(3), session.epoch)
  );
}

const isBluetoothReplyLost = (error: unknown) =>
  error instanceof CarError &&
  error.reason === 'outOfRange' &&
  error.mayHaveRun;

/** Talks to one car with one key: shakes hands when it must, signs, and reads replies. */
export function createSigner(
  vin: string,
  key: SigningKey,
  { clock, randomBytes }: Pick<Device, 'clock' | 'randomBytes'>,
  flags = ENCRYPT_REPLY,
) {
  const sessions = new Map<Domain, Session>();
  /** Persists after a session is deleted: the car's counter excludes commands that it never received. */
  const lastCounters = new Map<Domain, number>();
  const inTurn = createQueue();

  function startRequest(carrier: Carrier, domain: Domain) {
    const envelope = createEnvelope(domain, randomBytes);
    const staleAt = clock.now() + carrier.lifetimeS * SECOND;
    return {
      ...envelope,
      sessionIn(reply: Fields) {
        const heardAt = clock.now();
        return heardAt < staleAt
          ? readSession(reply, envelope.uuid, { vin, key, heardAt })
          : null;
      },
    };
  }

  async function persist<T>(attempt: () => Promise<T | CarError | 'again'>) {
    for (let left = ATTEMPTS - 1; ; left--) {
      const result = await attempt();
      if (result instanceof CarError) {
        throw result;
      }
      if (result !== 'again') {
        return result;
      }
      if (left === 0) {
        throw new CarError('signatureRefused');
      }
      await sleep(clock, RETRY_MS);
    }
  }

  function askForSession(carrier: Carrier, domain: Domain) {
    const request = startRequest(carrier, domain);
    const read = (reply: Fields) => {
      const verdict = envelopeVerdict(reply);
      return verdict instanceof CarError && !verdict.mayHaveRun
        ? verdict
        : (request.sessionIn(reply) ?? 'again');
    };
    return carrier.exchange(
      request.wrap({ 14: { 1: key.publicKey } }),
      request.onReply(read),
    );
  }

  async function shakeHands(carrier: Carrier, domain: Domain) {
    const requestSession = () =>
      persist<Session>(() => askForSession(carrier, domain));
    try {
      // A domain that is still booting drops requests, and a handshake is safe to repeat.
      return await requestSession().catch(error =>
        isBluetoothReplyLost(error) ? requestSession() : Promise.reject(error),
      );
    } catch (error) {
      // However a handshake fails, the command itself has not left the phone.
      throw error instanceof CarError
        ? new CarError(error.reason, { ...error, mayHaveRun: false })
        : error;
    }
  }

  async function sendOnce(
    carrier: Carrier,
    payload: Payload,
    deadline: number,
  ) {
    const { domain } = payload;
    const known = sessions.get(domain) ?? (await shakeHands(carrier, domain));
    if (clock.now() > deadline) {
      throw new CarError('commandExpired');
    }
    const counter = Math.max(known.counter, lastCounters.get(domain) ?? 0) + 1;
    const session = { ...known, counter };
    lastCounters.set(domain, counter);
    sessions.set(domain, session);

    const request = startRequest(carrier, domain);
    const { content, open } = sign(session, payload, {
      flags,
      now: clock.now(),
      lifetimeS: carrier.lifetimeS,
      nonce: carrier.encrypts ? randomBytes(12) : undefined,
    });
    const read = (reply: Fields) => {
      const answer = open(reply);
      const heard = request.sessionIn(reply);
      if (heard) {
        sessions.set(domain, updateSession(session, heard));
      }
      if (rejectsDuplicate(reply, session)) {
        return new CarError('signatureRefused', { mayHaveRun: true });
      }
      return envelopeVerdict(reply) ?? payloadVerdict(domain, answer);
    };
    return carrier.exchange(request.wrap(content), request.onReply(read));
  }

  return {
    /** Rejects with `keyUnknown` unless the car knows this key. */
    greet: (carrier: Carrier, domain: Domain) =>
      inTurn(async () => {
        sessions.set(domain, await shakeHands(carrier, domain));
      }),
    /** Signs and sends again only when the car's reply proves that nothing ran. */
    send(carrier: Carrier, payload: Payload) {
      const deadline = clock.now() + SIGNING_TIMEOUT_MS;
      return inTurn(async () => {
        try {
          return await persist<CommandReply>(() =>
            sendOnce(carrier, payload, deadline),
          );
        } catch (error) {
          // The session may be the cause, as when a car's computer was replaced.
          sessions.delete(payload.domain);
          throw error;
        }
      });
    },
  };
}

export type Signer = ReturnType<typeof createSigner>;
