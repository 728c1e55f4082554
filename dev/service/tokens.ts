import type { Connection } from '../../src/types/carApi';
import type { Clock } from '../../src/types/common';
import type { FleetRegion } from '../../src/types/ports';
import { DAY, HOUR } from '../../src/utils/clock';
import type { Login } from './accounts';
import { parseJson } from './wire';

export const LIFETIME = {
  code: HOUR,
  access: 8 * HOUR,
  partner: 8 * HOUR,
  refresh: 90 * DAY,
};

/** Tesla documents this grace period for the Fleet API's last used refresh token. */
const REFRESH_GRACE_MS = DAY;

type Kind = keyof typeof LIFETIME;

export interface Grant {
  iss: string;
  login: Login;
  connection: Connection;
  scopes: string[];
  /** Where the Fleet app was registered when this was issued. */
  registered?: FleetRegion[];
  redirectUri?: string;
  challenge?: string;
}

type Claims = Grant & { kind: Kind; expiresAt: number };

const encode = (value: object) =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

const decode = (token: string) =>
  parseJson(Buffer.from(token.split('.')[1] ?? '', 'base64url').toString()) as
    Claims | undefined;

/**
 * A token says all about itself, so the service takes those of an earlier run
 * too. It remembers only which ones are no longer good.
 */
export function createTokens(clock: Clock) {
  const spent = new Set<string>();
  /** Once a kind has been voided, only those issued since count. */
  const issuedSince: Partial<Record<Kind, Set<string>>> = {};
  let serial = 0;
  let hasRefreshGrace = false;
  let lastRefresh: { token: string; grant: Grant; usedAt: number } | undefined;

  function check(kind: Kind, token = ''): Grant | undefined {
    const claims = decode(token);
    const current = issuedSince[kind]?.has(token) ?? true;
    return claims?.kind === kind &&
      clock.now() < claims.expiresAt &&
      current &&
      !spent.has(token)
      ? claims
      : undefined;
  }

  /** Checks a token that works once. */
  function spendToken(kind: Kind, token = '') {
    const grant = check(kind, token);
    spent.add(token);
    return grant;
  }

  function spendRefreshToken(token = ''): Grant | undefined {
    if (
      hasRefreshGrace &&
      lastRefresh?.token === token &&
      clock.now() - lastRefresh.usedAt < REFRESH_GRACE_MS
    ) {
      return lastRefresh.grant;
    }
    const grant = spendToken('refresh', token);
    if (grant) {
      lastRefresh = { token, grant, usedAt: clock.now() };
    }
    return grant;
  }

  return {
    issue(kind: Kind, grant: Grant) {
      const expiresAt = clock.now() + LIFETIME[kind];
      const claims = { ...grant, kind, expiresAt, serial: ++serial };
      const token = `${encode({ alg: 'none' })}.${encode(claims)}.stand-in`;
      spent.delete(token);
      issuedSince[kind]?.add(token);
      return token;
    },
    check,
    spendToken,
    spendRefreshToken,
    enableRefreshGrace() {
      hasRefreshGrace = true;
    },
    voidAll(kind: Kind) {
      issuedSince[kind] = new Set();
    },
  };
}
