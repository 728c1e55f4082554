import type { CommandRequest } from '../../types/carApi';
import { SECOND } from '../../utils/clock';
import type { Payload } from './envelope';
import { FORMS } from './forms';
import { encode } from './proto';

/** Throws when the command, or one of its values, has no signed form. */
export function payloadOf(
  { name, body }: CommandRequest,
  now: number,
): Payload {
  const form = FORMS[name];
  if (!form) {
    throw new Error(`${name} has no signed form`);
  }
  const message = form.build(body, Math.floor(now / SECOND));
  return { domain: form.domain, bytes: encode(message) };
}
