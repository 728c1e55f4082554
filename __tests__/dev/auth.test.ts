import { CARS } from '../../dev/car/profiles';
import { FLEET_APP } from '../../dev/service/accounts';
import { HOUR } from '../../src/utils/clock';
import { aCaller, aSignedInCaller } from './wire';

describe('signing in to the owner API', () => {
  it.each([
    ['several', 4],
    ['one', 1],
    ['none', 0],
  ])('lists the products of the login "%s"', async (login, count) => {
    const caller = aCaller();
    caller.world.owner.login = login;
    caller.tokens = await caller.exchange(await caller.authorize());
    expect(await caller.call('/products')).toMatchObject({ count });
  });

  it('can be cancelled', async () => {
    const { world, authorize } = aCaller();
    world.owner.login = null;
    expect(await authorize()).toBeNull();
  });

  it('refuses another redirect address, and a sign-in without PKCE', async () => {
    const { authorize } = aCaller();
    await expect(authorize({ redirectUri: 'other://back' })).rejects.toThrow(
      'invalid_redirect_url',
    );
    await expect(authorize({ pkce: false })).rejects.toThrow('invalid_request');
  });

  it('refuses a wrong verifier, and a code that was used', async () => {
    const { authorize, exchange } = aCaller();
    const authorization = await authorize();
    expect(await exchange({ ...authorization, verifier: 'x' })).toMatchObject({
      status: 400,
      error: 'invalid_grant',
    });
    expect((await exchange(authorization)).error).toBe('invalid_auth_code');
  });

  it('takes a refresh token once', async () => {
    const { grant, tokens } = await aSignedInCaller();
    const { refresh_token } = tokens;
    const refresh = () => grant({ grant_type: 'refresh_token', refresh_token });
    expect(await refresh()).toMatchObject({ status: 200, expires_in: 28800 });
    expect(await refresh()).toMatchObject({
      status: 401,
      error: 'login_required',
    });
  });

  it('lets an access token expire after eight hours', async () => {
    const { call, clock } = await aSignedInCaller();
    await clock.advance(8 * HOUR - 1);
    expect((await call('/products')).status).toBe(200);
    await clock.advance(1);
    expect((await call('/products')).status).toBe(401);
  });

  it('takes the tokens of an earlier run, until they are revoked', async () => {
    const later = aCaller();
    later.tokens = (await aSignedInCaller()).tokens;
    expect((await later.call('/products')).status).toBe(200);
    later.control.revokeTokens();
    expect((await later.call('/products')).status).toBe(401);
  });
});

describe('the Fleet API', () => {
  async function aFleetCaller() {
    const { world, send, authorize, control } = aCaller();
    const { na, eu } = world.ports.hosts.fleet;
    const grant = form =>
      send(`${na.token}/oauth2/v3/token`, '', {
        client_id: FLEET_APP.clientId,
        client_secret: FLEET_APP.clientSecret,
        audience: na.api,
        ...form,
      });
    const redirect_uri = 'https://example.com/back';
    const { code } = await authorize({
      clientId: FLEET_APP.clientId,
      redirectUri: redirect_uri,
      scopes: ['vehicle_device_data', 'vehicle_cmds'],
      pkce: false,
    });
    const { access_token } = await grant({
      grant_type: 'authorization_code',
      code,
      redirect_uri,
    });
    return {
      ...{ na, eu, grant, control },
      call: (path, body, { api } = na) =>
        send(`${api}/api/1${path}`, access_token, body),
      async register() {
        const partner = await grant({ grant_type: 'client_credentials' });
        await send(`${na.api}/api/1/partner_accounts`, partner.access_token, {
          domain: FLEET_APP.domain,
        });
      },
    };
  }

  it('needs the secret, a registration and the right region', async () => {
    const { grant, call, register, na, eu } = await aFleetCaller();
    expect(
      await grant({ grant_type: 'client_credentials', client_secret: 'x' }),
    ).toMatchObject({ status: 400, error: 'unauthorized_client' });
    expect((await call('/vehicles')).status).toBe(412);
    await register();
    expect((await call('/users/region')).response.region).toBe('na');
    expect(await call('/vehicles', undefined, eu)).toMatchObject({
      status: 421,
      error: expect.stringContaining(`use base URL: ${na.api},`),
    });
  });

  it('pages its list', async () => {
    const { call, register } = await aFleetCaller();
    await register();
    expect(await call('/vehicles?page=2&per_page=2')).toMatchObject({
      response: [{ vin: CARS.x.vin }],
      pagination: { previous: 1, next: null, pages: 2 },
    });
  });

  it('refuses a missing scope, and a signed command to an old car', async () => {
    const { call, register } = await aFleetCaller();
    await register();
    const car = `/vehicles/${CARS.s.vin}`;
    expect(
      await call(`${car}/vehicle_data?endpoints=location_data`),
    ).toMatchObject({ status: 403, error: 'Unauthorized missing scopes' });
    expect((await call(`${car}/signed_command`, {})).status).toBe(422);
  });
});
