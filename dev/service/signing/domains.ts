import type { Clock } from '../../../src/types/common';
import { infotainmentAction, securityAction } from './actions';
import type { KeyList } from './keyList';
import { createVerifier, FAULT, signatureOf } from './verifier';
import { put, Received } from './wire';

type Route = 'bluetooth' | 'fleet';

interface Outcome {
  result: boolean;
  reason?: string;
}

/** The simulated car, as its signed side needs it. */
export interface SignedCar {
  vin: string;
  clock: Clock;
  isAwake(): boolean;
  wake(): void;
  run(name: string, body: Record<string, unknown>, route: Route): Outcome;
}

const ACCESS_CONTROLS = /pin|valet|speed_limit|guest_mode/;
const NEED_ACCOUNT = ['remote_start_drive', 'set_pin_to_drive'];
const SECURITY_ERRORS: Record<string, number> = {
  closures_open: 2,
  already_set: 3,
  not_in_park: 5,
};

const fault = (code: number) =>
  put.bytes(12, put.whole(1, 2), put.whole(2, code));

const securityReply = ({ result, reason = '' }: Outcome) =>
  result
    ? Buffer.alloc(0)
    : put.bytes(46, put.whole(1, SECURITY_ERRORS[reason] ?? 1));

const infotainmentReply = ({ result, reason = '' }: Outcome) =>
  result
    ? put.bytes(1)
    : put.bytes(
        1,
        put.whole(1, 1),
        put.bytes(2, put.bytes(1, Buffer.from(reason))),
      );

/** The car's two computers: security (2), which never sleeps, and infotainment (3). */
export function createDomains(car: SignedCar, keys: KeyList) {
  const domains = [
    { id: 2, actionOf: securityAction, replyTo: securityReply },
    { id: 3, actionOf: infotainmentAction, replyTo: infotainmentReply },
  ].map(domain => ({
    ...domain,
    ...createVerifier(car.vin, domain.id, car.clock),
  }));
  type Domain = (typeof domains)[number];

  function roleOf(key: Buffer, route: Route) {
    const role = keys.roleOf(key);
    return role === 'fleet' && route === 'bluetooth' ? undefined : role;
  }

  function command(domain: Domain, request: Received, route: Route) {
    const { signer, encrypted } = signatureOf(request);
    const role = roleOf(signer, route);
    if (!role) {
      return [fault(FAULT.unknownKey)];
    }
    const payload =
      encrypted && route === 'fleet'
        ? FAULT.badSignature
        : domain.verify(request);
    if (typeof payload === 'number') {
      return [fault(payload), ...domain.sessionInfo(signer, request.bytes(51))];
    }
    const [name, body = {}] = domain.actionOf(new Received(payload)) ?? [];
    if (!name) {
      return [fault(FAULT.unknownCommand)];
    }
    if (route === 'bluetooth' && NEED_ACCOUNT.includes(name)) {
      return [fault(FAULT.needsAccount)];
    }
    if (role === 'driver' && ACCESS_CONTROLS.test(name)) {
      return [fault(FAULT.weakRole)];
    }
    if (name === 'wake_up') {
      car.wake();
    }
    const reply = domain.replyTo(
      name === 'wake_up' ? { result: true } : car.run(name, body, route),
    );
    return request.whole(52) === 2
      ? domain.encrypt(request, reply)
      : [put.bytes(10, reply)];
  }

  function fieldsFor(request: Received, route: Route): Uint8Array[] {
    const domain = domains.find(({ id }) => id === request.inner(6).whole(1));
    if (!domain) {
      return [fault(FAULT.badDomain)];
    }
    if (request.has(14)) {
      const key = request.inner(14).bytes(1);
      return roleOf(key, route)
        ? domain.sessionInfo(key, request.bytes(51))
        : [put.bytes(15, put.whole(5, 1))];
    }
    if (domain.id === 2 && !request.has(13) && request.inner(10).has(1)) {
      return [put.bytes(10, put.bytes(1, put.whole(3, car.isAwake() ? 1 : 2)))];
    }
    return command(domain, request, route);
  }

  return {
    restart: () => domains.forEach(domain => domain.restart()),
    answer(message: Uint8Array, route: Route): Uint8Array {
      try {
        const request = new Received(message);
        const fromSecurity = request.inner(6).whole(1) === 2;
        return Buffer.concat([
          put.bytes(6, request.bytes(7)),
          put.bytes(7, request.bytes(6)),
          ...fieldsFor(request, route),
          ...(fromSecurity ? [] : [put.bytes(50, request.bytes(51))]),
        ]);
      } catch {
        return fault(FAULT.undecodable);
      }
    },
  };
}
