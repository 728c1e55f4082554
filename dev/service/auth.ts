import { createHash } from 'node:crypto';
import { Hono } from 'hono';
import { SECOND } from '../../src/utils/clock';
import { FLEET_APP, OWNER_APP, type Login } from './accounts';
import type { Backend } from './backend';
import { signInPage } from './signInPage';
import { LIFETIME, type Grant } from './tokens';
import type { Logged } from './traffic';
import { json, refusal } from './wire';

type Fields = Record<string, string | undefined>;

function connectionOf({ client_id }: Fields) {
  if (client_id !== OWNER_APP.clientId && client_id !== FLEET_APP.clientId) {
    throw refusal(400, 'unauthorized_client');
  }
  return client_id === OWNER_APP.clientId ? 'owner' : 'fleet';
}

function checkAuthorizeRequest(query: Fields) {
  const owner = connectionOf(query) === 'owner';
  const { redirect_uri = '', code_challenge, code_challenge_method } = query;
  if (
    owner ? redirect_uri !== OWNER_APP.redirectUri : !URL.canParse(redirect_uri)
  ) {
    throw refusal(400, 'invalid_redirect_url');
  }
  const pkce = code_challenge && code_challenge_method === 'S256';
  if (query.response_type !== 'code' || !query.state || (owner && !pkce)) {
    throw refusal(400, 'invalid_request');
  }
}

function checkSecret({ client_secret }: Fields) {
  if (client_secret !== FLEET_APP.clientSecret) {
    throw refusal(400, 'unauthorized_client');
  }
}

const challengeOf = (verifier = '') =>
  createHash('sha256').update(verifier).digest('base64url');

export function authRoutes({ tokens, account, hostsFor }: Backend) {
  const issuerFor = (url: string) => `${hostsFor(url).owner.auth}/oauth2/v3`;

  function callbackFor(query: Fields, issuer: string, login: Login | null) {
    const { redirect_uri = '', state = '', scope = '' } = query;
    const { searchParams, href } = new URL(redirect_uri);
    searchParams.set('state', state);
    if (login) {
      const code = tokens.issue('code', {
        iss: issuer,
        login,
        connection: connectionOf(query),
        scopes: scope.split(' '),
        redirectUri: redirect_uri,
        challenge: query.code_challenge,
      });
      searchParams.set('code', code);
      searchParams.set('issuer', issuer);
    } else {
      searchParams.set('error', 'login_cancelled');
    }
    return `${href.split('?')[0]}?${searchParams}`;
  }

  function exchange(form: Fields): Grant {
    const connection = connectionOf(form);
    if (connection === 'fleet') {
      checkSecret(form);
      if (!form.audience) {
        throw refusal(400, 'invalid_request');
      }
    }
    const code = tokens.spendToken('code', form.code);
    if (code?.connection !== connection) {
      throw refusal(400, 'invalid_auth_code');
    }
    const { redirectUri, challenge, ...grant } = code;
    if (form.redirect_uri !== redirectUri) {
      throw refusal(400, 'invalid_redirect_url');
    }
    if (challenge && challenge !== challengeOf(form.code_verifier)) {
      throw refusal(400, 'invalid_grant');
    }
    return grant;
  }

  function refresh(form: Fields): Grant {
    const grant = tokens.spendRefreshToken(form.refresh_token);
    if (grant?.connection !== connectionOf(form)) {
      throw refusal(401, 'login_required');
    }
    return grant;
  }

  function tokensFor(granted: Grant) {
    const registered = [
      ...new Set([...account.registered, ...(granted.registered ?? [])]),
    ];
    const grant = { ...granted, registered };
    return {
      access_token: tokens.issue('access', grant),
      refresh_token: grant.scopes.includes('offline_access')
        ? tokens.issue('refresh', grant)
        : undefined,
      id_token: 'stand-in',
    };
  }

  function answer(form: Fields, iss: string) {
    switch (form.grant_type) {
      case 'authorization_code':
        return tokensFor(exchange(form));
      case 'refresh_token':
        return tokensFor(refresh(form));
      case 'client_credentials':
        checkSecret(form);
        return {
          access_token: tokens.issue('partner', {
            iss,
            login: 'none',
            connection: 'fleet',
            scopes: [],
          }),
        };
      default:
        throw refusal(400, 'invalid_request');
    }
  }

  return new Hono<Logged>()
    .get('/authorize', c => {
      const query = c.req.query();
      checkAuthorizeRequest(query);
      const issuer = issuerFor(c.req.url);
      return c.html(signInPage(login => callbackFor(query, issuer, login)));
    })
    .post('/token', c => {
      const form: Fields = Object(c.var.body);
      const { owner, fleet } = hostsFor(c.req.url);
      const host = connectionOf(form) === 'owner' ? owner.auth : fleet.token;
      if (!c.req.url.startsWith(`${host}/`)) {
        throw refusal(400, 'invalid_request');
      }
      return json({
        ...answer(form, issuerFor(c.req.url)),
        expires_in: LIFETIME.access / SECOND,
        token_type: 'Bearer',
      });
    });
}
