export type CarErrorReason =
  | 'unreachable'
  | 'timeout'
  | 'signedOut'
  | 'signInFailed'
  | 'credentialsRefused'
  | 'tokenRefused'
  | 'keychainLocked'
  | 'rateLimited'
  | 'carUnavailable'
  | 'inService'
  | 'mobileAccessOff'
  | 'signingRequired'
  | 'signingUnsupported'
  | 'keyUnknown'
  | 'roleTooWeak'
  | 'signatureRefused'
  | 'commandExpired'
  | 'outOfRange'
  | 'apiClosed'
  | 'fleetOnly'
  | 'missingScopes'
  | 'unsupportedVehicle'
  | 'accountDisabled'
  | 'accountLocked'
  | 'paymentRequired'
  | 'notRegistered'
  | 'wrongRegion'
  | 'privacyRefused'
  | 'capReached'
  | 'notFound'
  | 'badRequest'
  | 'serviceFault'
  | 'carFault'
  | 'badReply';

interface CarErrorFacts {
  /** The service's own words. Never holds a token. */
  detail?: string;
  /** When a rate limit ends. */
  retryAt?: number;
  /** Whether the request may have reached the car all the same. */
  mayHaveRun?: boolean;
}

/** Why the car service, or the way to it, failed. */
export class CarError extends Error {
  readonly reason: CarErrorReason;
  readonly detail?: string;
  readonly retryAt?: number;
  readonly mayHaveRun: boolean;

  constructor(reason: CarErrorReason, facts: CarErrorFacts = {}) {
    super(facts.detail ? `${reason}: ${facts.detail}` : reason);
    this.name = 'CarError';
    this.reason = reason;
    this.detail = facts.detail;
    this.retryAt = facts.retryAt;
    this.mayHaveRun = facts.mayHaveRun ?? false;
  }
}

export const failedWith = (
  error: unknown,
  ...reasons: CarErrorReason[]
): boolean => error instanceof CarError && reasons.includes(error.reason);

/** Whether it concerns every call, so that the connection banner already says it. */
export const isConnectionFault = (error: unknown): boolean =>
  failedWith(
    error,
    'unreachable',
    'timeout',
    'rateLimited',
    'apiClosed',
    'capReached',
  );
