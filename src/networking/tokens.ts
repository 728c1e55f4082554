import type { Connection } from '../types/carApi';
import { CarError, failedWith, type CarErrorReason } from '../utils/carError';
import { MINUTE, SECOND } from '../utils/clock';
import { endpointOf, type Endpoint } from './endpoints';
import { parseFields } from './fields';
import { detailOf, refusalOf } from './refusals';
import { encodeForm, succeeded, type Reply } from './transport';
import type { Account, Tokens } from './vault';
import type { Wire } from './wire';

const USUAL_LIFE_S = 28_800;
const RENEW_EARLY_MS = MINUTE;

/** OAuth error codes that describe the server, not the grant. */
const TRANSIENT_OAUTH_ERRORS = ['server_error', 'temporarily_unavailable'];

/** A gateway or proxy can also answer 400 or 401, but sends no OAuth error code. */
function isGrantRejected({ status, text }: Reply): boolean {
  const errorCode = parseFields(text).text('error');
  return (
    (status === 400 || status === 401) &&
    errorCode !== undefined &&
    !TRANSIENT_OAUTH_ERRORS.includes(errorCode)
  );
}

/** Trades a grant for tokens. If the service rejects the grant, the reason is `rejected`. */
export async function requestTokens(
  { send, clock }: Wire,
  endpoint: Endpoint,
  grant: Record<string, string>,
  rejected: CarErrorReason,
): Promise<Tokens> {
  const reply = await send(endpoint.tokenUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: encodeForm({ ...grant, client_id: endpoint.clientId }),
  });
  if (isGrantRejected(reply)) {
    throw new CarError(rejected, { detail: detailOf(reply) });
  }
  if (!succeeded(reply)) {
    throw refusalOf(reply);
  }
  const body = parseFields(reply.text);
  const accessToken = body.text('access_token');
  if (!accessToken) {
    throw new CarError('badReply');
  }
  const life = body.number('expires_in') ?? USUAL_LIFE_S;
  return {
    accessToken,
    refreshToken: body.text('refresh_token') ?? grant.refresh_token ?? '',
    expiresAt: clock.now() + life * SECOND,
  };
}

/** Gives a good access token, and never the one that the service has `refused`. */
export type TokenSource = (refused?: string) => Promise<string>;

/** A refresh token works once, so all callers share one refresh. */
export function createTokenSource(
  wire: Wire,
  connection: Connection,
): TokenSource {
  const { vault, hosts, clock } = wire;
  let refreshing: Promise<void> | undefined;

  function held(): Tokens {
    const tokens = vault.peek()?.[connection];
    if (!tokens) {
      throw new CarError('signedOut');
    }
    return tokens;
  }

  async function refresh(account: Account, old: Tokens): Promise<void> {
    const endpoint = endpointOf(hosts, connection, account);
    const grant = {
      grant_type: 'refresh_token',
      refresh_token: old.refreshToken,
      ...(connection === 'owner' && { scope: endpoint.scopes.join(' ') }),
    };
    const fresh = await requestTokens(wire, endpoint, grant, 'signedOut').catch(
      error => {
        if (!failedWith(error, 'signedOut')) {
          throw error;
        }
      },
    );
    // The owner may have signed out, or in again, in the meantime.
    if (vault.peek()?.[connection] === old) {
      // If this save fails, the vault tries again on its next use.
      await vault
        .update({
          [connection]: fresh,
          ...(!fresh && { rejected: connection }),
        })
        .catch(() => undefined);
    }
  }

  return async refused => {
    const account = await vault.open();
    const tokens = held();
    const expired = tokens.expiresAt - RENEW_EARLY_MS <= clock.now();
    if (expired || tokens.accessToken === refused) {
      refreshing ??= refresh(account, tokens).finally(() => {
        refreshing = undefined;
      });
    }
    await refreshing;
    return held().accessToken;
  };
}
