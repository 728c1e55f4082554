import type { Connection } from '../types/carApi';
import type { AuthorizeRequest } from '../types/device';
import type { CarHosts } from '../types/ports';
import { CarError } from '../utils/carError';
import { APP_REDIRECT } from '../utils/fleetSetup';
import type { Account } from './vault';

/** Where a connection signs in and calls, and as which client. */
export interface Endpoint extends AuthorizeRequest {
  api: string;
}

export const FLEET_CAR_SCOPES = [
  'vehicle_device_data',
  'vehicle_location',
  'vehicle_cmds',
  'vehicle_charging_cmds',
];

const oauthUrls = (auth: string, token = auth) => ({
  authorizeUrl: `${auth}/oauth2/v3/authorize`,
  tokenUrl: `${token}/oauth2/v3/token`,
});

export function credentialsOf({ credentials }: Account) {
  if (!credentials) {
    throw new CarError('signedOut');
  }
  return credentials;
}

/** Every address comes from `hosts`, and never from a reply. */
export function endpointOf(
  hosts: CarHosts,
  connection: Connection,
  account: Account,
): Endpoint {
  if (connection === 'owner') {
    const { auth, api } = hosts.owner[account.realm ?? 'world'];
    return {
      ...oauthUrls(auth),
      api,
      clientId: 'ownerapi',
      redirectUri: APP_REDIRECT,
      scopes: ['openid', 'email', 'offline_access'],
      pkce: true,
    };
  }
  const { region, clientId, redirectUri } = credentialsOf(account);
  const { auth, token, api } = hosts.fleet[region];
  return {
    ...oauthUrls(auth, token),
    api,
    clientId,
    redirectUri,
    scopes: ['openid', 'offline_access', ...FLEET_CAR_SCOPES],
    pkce: false,
  };
}
