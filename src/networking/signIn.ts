import type { Browser } from '../types/device';
import type { CarHosts } from '../types/ports';
import { CarError } from '../utils/carError';
import {
  credentialsOf,
  endpointOf,
  FLEET_CAR_SCOPES,
  type Endpoint,
} from './endpoints';
import { refusalOf } from './refusals';
import { moveRegion } from './region';
import { requestTokens } from './tokens';
import { encodeForm, jsonHeaders, succeeded } from './transport';
import type { Wire } from './wire';

/** The issuer only chooses among our own hosts. */
const realmOf = (hosts: CarHosts, issuer = '') =>
  `${issuer}/`.startsWith(`${hosts.owner.china.auth}/`) ? 'china' : 'world';

/** The ways into an account. Those that use the browser give false if cancelled. */
export function createSignIn(wire: Wire, browser: Browser) {
  const { hosts, vault, status, send } = wire;

  const authorize = (endpoint: Endpoint) =>
    browser.authorize(endpoint).catch(() => {
      throw new CarError('signInFailed');
    });

  const redeem = (endpoint: Endpoint, proof: Record<string, string>) =>
    requestTokens(
      wire,
      endpoint,
      {
        grant_type: 'authorization_code',
        redirect_uri: endpoint.redirectUri,
        ...proof,
      },
      'signInFailed',
    );

  async function fleetClient() {
    const account = await vault.open();
    const endpoint = endpointOf(hosts, 'fleet', account);
    const { clientSecret, domain } = credentialsOf(account);
    const proof = { client_secret: clientSecret, audience: endpoint.api };
    return { endpoint, proof, domain };
  }

  /** Makes the application's domain, and the key on it, known in its region. */
  async function registerFleet(): Promise<void> {
    const { endpoint, proof, domain } = await fleetClient();
    const scope = ['openid', ...FLEET_CAR_SCOPES].join(' ');
    const partner = await requestTokens(
      wire,
      endpoint,
      { grant_type: 'client_credentials', scope, ...proof },
      'credentialsRefused',
    );
    const reply = await send(`${endpoint.api}/api/1/partner_accounts`, {
      method: 'POST',
      headers: jsonHeaders(partner.accessToken),
      body: JSON.stringify({ domain }),
    });
    if (!succeeded(reply)) {
      throw refusalOf(reply);
    }
    await vault.update({ registered: true });
  }

  /** The account may be in another region than the one that the owner chose. */
  async function settleRegion(accessToken: string): Promise<void> {
    const { endpoint } = await fleetClient();
    const reply = await send(`${endpoint.api}/api/1/users/region`, {
      method: 'GET',
      headers: jsonHeaders(accessToken),
    });
    if (await moveRegion(wire, reply)) {
      await registerFleet();
    }
  }

  async function fleetWithCode(code: string): Promise<void> {
    const { endpoint, proof } = await fleetClient();
    const fleet = await redeem(endpoint, { ...proof, code });
    await vault.update({ fleet, awaitedState: undefined });
    // If this fails, a later 421 moves the region, and set-up asks to register.
    await settleRegion(fleet.accessToken).catch(() => undefined);
  }

  return {
    async owner(): Promise<boolean> {
      const granted = await authorize(endpointOf(hosts, 'owner', {}));
      if (granted) {
        const realm = realmOf(hosts, granted.issuer);
        const owner = await redeem(endpointOf(hosts, 'owner', { realm }), {
          code: granted.code,
          code_verifier: granted.verifier ?? '',
        });
        status.setOwnerClosed(false);
        await vault.update({ owner, realm });
      }
      return granted !== null;
    },

    async fleet(): Promise<boolean> {
      const granted = await authorize((await fleetClient()).endpoint);
      if (granted) {
        await fleetWithCode(granted.code);
      }
      return granted !== null;
    },

    /** For a redirect to a web address, from which the owner brings the code back. */
    async openFleetPage(state: string): Promise<void> {
      const { endpoint } = await fleetClient();
      const query = encodeForm({
        response_type: 'code',
        client_id: endpoint.clientId,
        redirect_uri: endpoint.redirectUri,
        scope: endpoint.scopes.join(' '),
        prompt_missing_scopes: 'true',
        state,
      });
      await browser.open(`${endpoint.authorizeUrl}?${query}`);
    },

    fleetWithCode,
    registerFleet,
  };
}

export type SignIn = ReturnType<typeof createSignIn>;
