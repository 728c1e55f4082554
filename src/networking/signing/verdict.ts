import { strFromU8 } from 'fflate';
import type { CommandReply } from '../../types/carApi';
import { CarError, type CarErrorReason } from '../../utils/carError';
import { faultOf, SECURITY, type Domain } from './envelope';
import type { Fields } from './proto';

/** `again` means that nothing ran, and that a fresh signature may succeed. */
export type Verdict = CommandReply | CarError | 'again';

const WAIT = 1;
export const USED_COUNTER = 6;

/** Busy, or a signature with a stale tag, counter, epoch or time. */
const TURNED_AWAY = [1, 5, USED_COUNTER, 15, 17, 20];

/** A timeout or a failure inside the car, or a reply too large to send. */
const MAY_HAVE_RUN = [2, 11, 25];

const FINAL_FAULTS: Record<number, CarErrorReason> = {
  3: 'keyUnknown',
  4: 'keyUnknown',
  7: 'roleTooWeak',
  21: 'mobileAccessOff',
};

const REFUSING_FAULTS: Record<number, string> = {
  9: 'not_supported',
  23: 'not_allowed_over_transport',
};

const SECURITY_REFUSALS: Record<number, string> = {
  2: 'closures_open',
  3: 'already_on',
  4: 'disabled_for_user',
  5: 'not_in_park',
  6: 'unauthorized',
  7: 'not_allowed_over_transport',
};

/** What the envelope of a reply says, if the request got no further. */
export function envelopeVerdict(reply: Fields): Verdict | undefined {
  const fault = faultOf(reply);
  const refusal = REFUSING_FAULTS[fault];
  if (reply.message(15).number(5) === 1) {
    return new CarError('keyUnknown');
  }
  if (fault === 0) {
    return reply.message(12).number(1) === WAIT ? 'again' : undefined;
  }
  if (TURNED_AWAY.includes(fault)) {
    return 'again';
  }
  if (MAY_HAVE_RUN.includes(fault)) {
    return new CarError('carFault', { mayHaveRun: true });
  }
  return refusal
    ? { ok: false, reason: refusal }
    : new CarError(FINAL_FAULTS[fault] ?? 'signatureRefused');
}

function securityVerdict(payload: Fields): Verdict | undefined {
  if (payload.has(46)) {
    const reason = SECURITY_REFUSALS[payload.message(46).number(1)] ?? '';
    return { ok: false, reason };
  }
  if (payload.has(4)) {
    return payload.message(4).number(1) === WAIT ? 'again' : undefined;
  }
  return { ok: true };
}

/** What the car made of a command. Undefined when a further reply is to come. */
export function payloadVerdict(
  domain: Domain,
  payload: Fields,
): Verdict | undefined {
  if (domain === SECURITY) {
    return securityVerdict(payload);
  }
  const status = payload.message(1);
  return status.number(1) === 0
    ? { ok: true }
    : { ok: false, reason: strFromU8(status.message(2).bytes(1)) };
}
