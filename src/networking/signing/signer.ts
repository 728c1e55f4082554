import type { CommandReply } from '../../types/carApi';
import type { Device } from '../../types/device';
import { CarError } from '../../utils/carError';
import { SECOND, sleep } from '../../utils/clock';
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

/** Talks to one car with one key: shakes hands when it must, signs, and reads replies. */
export function createSigner(
  vin: string,
  key: SigningKey,
  { clock, randomBytes }: Pick<Device, 'clock' | 'randomBytes'>,
  flags = ENCRYPT_REPLY,
) {
  const sessions = new Map<Domain, Session>();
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
    try {
      return await persist<Session>(() => askForSession(carrier, domain));
    } catch (error) {
      // However a handshake fails, the command itself has not left the phone.
      throw error instanceof CarError
        ? new CarError(error.reason, { ...error, mayHaveRun: false })
        : error;
    }
  }

  async function sendOnce(carrier: Carrier, payload: Payload) {
    const { domain } = payload;
    const known = sessions.get(domain) ?? (await shakeHands(carrier, domain));
    const session = { ...known, counter: known.counter + 1 };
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
      // Only this phone has the key, so the network delivered this very command twice.
      if (
        faultOf(reply) === USED_COUNTER &&
        heard?.counter === session.counter
      ) {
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
    send: (carrier: Carrier, payload: Payload) =>
      inTurn(() =>
        persist<CommandReply>(() => sendOnce(carrier, payload)).catch(error => {
          // The session may be the cause, as when a car's computer was replaced.
          sessions.delete(payload.domain);
          throw error;
        }),
      ),
  };
}

export type Signer = ReturnType<typeof createSigner>;
