import { Hono, type HonoRequest, type MiddlewareHandler } from 'hono';
import { z } from 'zod';
import type { Connection } from '../../src/types/carApi';
import type { FleetRegion } from '../../src/types/ports';
import type { Backend } from './backend';
import { ENERGY_SITE, listEntryOf, summaryOf } from './summary';
import type { Grant } from './tokens';
import { vehicleRoutes } from './vehicleRoutes';
import { json, refusal } from './wire';

interface SignedIn {
  Variables: { body: unknown; grant: Grant };
}

const FLEET_DOCS = 'https://developer.tesla.com/docs/fleet-api';

const registration = z.object({ domain: z.hostname() });

const bearerOf = (request: HonoRequest) =>
  request.header('Authorization')?.match(/^Bearer (.+)/)?.[1];

const badToken = () => refusal(401, 'invalid bearer token');

const signedIn =
  ({ tokens }: Backend, connection: Connection): MiddlewareHandler<SignedIn> =>
  async (c, next) => {
    const grant = tokens.check('access', bearerOf(c.req));
    if (grant?.connection !== connection) {
      throw badToken();
    }
    const isJson = c.req.header('Content-Type')?.includes('application/json');
    if (c.req.method === 'POST' && !isJson) {
      throw refusal(406, 'Content-Type must be application/json');
    }
    c.set('grant', grant);
    await next();
  };

function pageOf<T>(all: T[], page: number, perPage: number) {
  const pages = Math.ceil(all.length / perPage);
  const response = all.slice((page - 1) * perPage, page * perPage);
  return {
    response,
    pagination: {
      previous: page > 1 ? page - 1 : null,
      next: page < pages ? page + 1 : null,
      current: page,
      per_page: perPage,
      count: all.length,
      pages,
    },
    count: response.length,
  };
}

export const ownerRoutes = (backend: Backend) =>
  new Hono<SignedIn>()
    .use(signedIn(backend, 'owner'), async ({ req: { url } }, next) => {
      if (!url.startsWith(`${backend.hostsFor(url).owner.api}/`)) {
        throw badToken();
      }
      if (backend.account.ownerApiClosed) {
        throw refusal(403, `forbidden, see ${FLEET_DOCS}`);
      }
      await next();
    })
    .get('/products', ({ var: { grant } }) => {
      const response = [
        ...backend.listedCars(grant.login).map(listEntryOf),
        ...(grant.login === 'several' ? [ENERGY_SITE] : []),
      ];
      return json({ response, count: response.length });
    })
    .get('/vehicles', () => {
      throw refusal(
        412,
        `Endpoint is only available on fleetapi. Visit ${FLEET_DOCS}`,
      );
    })
    .route('/vehicles/:id', vehicleRoutes(backend));

export const fleetRoutes = (backend: Backend, region: FleetRegion) =>
  new Hono<SignedIn>()
    .post('/partner_accounts', c => {
      if (!backend.tokens.check('partner', bearerOf(c.req))) {
        throw badToken();
      }
      const { data } = registration.safeParse(c.var.body);
      if (!data) {
        throw refusal(400, 'invalid_field');
      }
      backend.account.registered.push(region);
      return json({ response: { name: 'Stand-in app', ...data } });
    })
    .use(signedIn(backend, 'fleet'), async (c, next) => {
      const { account, hostsFor } = backend;
      if (region !== account.region) {
        const { api } = hostsFor(c.req.url).fleet;
        throw refusal(
          421,
          `user out of region, use base URL: ${api}, see ${FLEET_DOCS}`,
        );
      }
      const { registered = [] } = c.var.grant;
      if (![...account.registered, ...registered].includes(region)) {
        throw refusal(412, 'Account must be registered in the current region');
      }
      await next();
    })
    .get('/users/region', c => {
      const { api } = backend.hostsFor(c.req.url).fleet;
      return json({ response: { region, fleet_api_base_url: api } });
    })
    .get('/vehicles', c => {
      const { page = 1, per_page = 100 } = c.req.query();
      const cars = backend.listedCars(c.var.grant.login).map(summaryOf);
      const perPage = Math.min(Number(per_page), backend.account.longestPage);
      return json(pageOf(cars, Number(page), perPage));
    })
    .route('/vehicles/:id', vehicleRoutes(backend));
