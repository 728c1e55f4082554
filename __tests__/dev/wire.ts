import { strFromU8 } from 'fflate';
import { CARS } from '../../dev/car/profiles';
import { anUnlaunchedWorld } from '../support/world';

const REDIRECT = 'tesla://auth/callback';

/** A bare caller of the service, with nothing of the app's client in it. */
export function aCaller(options = {}) {
  const world = anUnlaunchedWorld(options);
  const { device, hosts } = world.ports;
  const { auth, api, stream } = hosts.owner.world;

  async function send(url, token, body) {
    const response = await device.http(url, {
      method: body ? 'POST' : 'GET',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
      signal: new AbortController().signal,
    });
    const { status, headers } = response;
    const text = await response.text();
    const parsed = text.startsWith('{') ? JSON.parse(text) : {};
    return { status, headers, text, ...parsed };
  }

  const caller = {
    world,
    control: world.control,
    clock: world.clock,
    send,
    tokens: {},
    authorize: (changes = {}) =>
      device.browser.authorize({
        authorizeUrl: `${auth}/oauth2/v3/authorize`,
        clientId: 'ownerapi',
        redirectUri: REDIRECT,
        scopes: ['openid', 'offline_access'],
        pkce: true,
        ...changes,
      }),
    grant: form =>
      send(`${auth}/oauth2/v3/token`, '', { client_id: 'ownerapi', ...form }),
    exchange: ({ code, verifier }) =>
      caller.grant({
        grant_type: 'authorization_code',
        code,
        code_verifier: verifier,
        redirect_uri: REDIRECT,
      }),
    call: (path, body) =>
      send(`${api}/api/1${path}`, caller.tokens.access_token, body),
    data: (car = CARS.s, query = '') =>
      caller.call(`/vehicles/${car.id}/vehicle_data${query}`),
    command: (name, body = {}, car = CARS.s) =>
      caller.call(`/vehicles/${car.id}/command/${name}`, body),
    async subscribe(value, token = caller.tokens.access_token) {
      const heard = [];
      const socket = device.openSocket(stream, {
        onOpen: () =>
          socket.send(
            JSON.stringify({
              msg_type: 'data:subscribe_oauth',
              token,
              value,
              tag: CARS.s.streamId,
            }),
          ),
        onMessage: bytes => heard.push(JSON.parse(strFromU8(bytes))),
        onClose: () => heard.push('closed'),
      });
      await world.clock.advance(0);
      return heard;
    },
  };
  return caller;
}

export async function aSignedInCaller(options = {}) {
  const caller = aCaller(options);
  caller.tokens = await caller.exchange(await caller.authorize());
  return caller;
}
