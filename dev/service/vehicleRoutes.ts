import { Hono } from 'hono';
import { z } from 'zod';
import type { Groups } from '../car/feed';
import type { Backend } from './backend';
import { EXTRAS } from './extras';
import type { ServedCar } from './servedCar';
import { summaryOf } from './summary';
import type { Grant } from './tokens';
import { json, refusal } from './wire';

interface AtCar {
  Variables: { body: unknown; grant: Grant; served: ServedCar };
}

const POSITION_FIELD = /^(native_|latitude|longitude|heading|gps_as_of)/;

/** These have no signed form, so even a newer car takes them plain. */
const NEVER_SIGNED = /^(share|navigation_)/;

/** The two services know the sending of an address by different names. */
const UNKNOWN_TO = { owner: 'navigation_request', fleet: 'share' };

const signedBody = z.object({ routable_message: z.base64() });

const unavailable = () =>
  refusal(408, 'vehicle unavailable: vehicle is offline or asleep');

function requireScope(grant: Grant, scope: string) {
  if (grant.connection === 'fleet' && !grant.scopes.includes(scope)) {
    throw refusal(403, 'Unauthorized missing scopes');
  }
}

/** Counts a call that is meant for the car itself, and refuses it if the car would. */
function callCar(served: ServedCar) {
  const { state } = served.car.now();
  served.awakeCalls++;
  if (!state.mobileAccess) {
    throw refusal(401, 'mobile_access_disabled');
  }
  if (state.inService) {
    throw refusal(405, 'vehicle is currently in service');
  }
  return state;
}

function callAwakeCar(served: ServedCar) {
  const state = callCar(served);
  if (served.feed.presence() !== 'online') {
    throw unavailable();
  }
  served.car.touch();
  return state;
}

/** With no list, the reply has the usual groups. The position comes only when asked for. */
function selectGroups(groups: Groups, endpoints: string[] | undefined) {
  const located = endpoints?.includes('location_data');
  const isWanted = (name: string) =>
    (name === 'drive_state' && located) ||
    (endpoints?.includes(name) ?? !name.endsWith('_schedule_data'));
  const drive_state = Object.fromEntries(
    Object.entries(groups.drive_state ?? {}).filter(
      ([field]) => located || !POSITION_FIELD.test(field),
    ),
  );
  return Object.fromEntries(
    Object.entries({ ...groups, drive_state }).filter(([name]) =>
      isWanted(name),
    ),
  );
}

function vehicleData(served: ServedCar, endpoints: string[] | undefined) {
  callCar(served);
  const groups = served.feed.read();
  if (!groups) {
    throw unavailable();
  }
  return served.fixedData === null
    ? json({
        response: { ...summaryOf(served), ...selectGroups(groups, endpoints) },
      })
    : new Response(served.fixedData);
}

function plainCommand(name: string, call: AtCar['Variables']) {
  const { served, grant, body } = call;
  if (name === UNKNOWN_TO[grant.connection]) {
    throw refusal(400, 'invalid_command');
  }
  if (served.profile.needsSigning && !NEVER_SIGNED.test(name)) {
    throw refusal(
      403,
      'Tesla Vehicle Command Protocol required, please refer to the documentation',
    );
  }
  callAwakeCar(served);
  const response = served.run(name, Object(body), 'plain');
  if (response.reason.startsWith('invalid_')) {
    throw refusal(400, response.reason);
  }
  return json({ response });
}

function signedCommand({ served, grant, body }: AtCar['Variables']) {
  if (grant.connection === 'owner') {
    throw refusal(404, 'not_found');
  }
  if (!served.keys) {
    throw refusal(422, 'vehicle does not support signed commands');
  }
  const { data } = signedBody.safeParse(body);
  if (!data) {
    throw refusal(400, 'invalid_request');
  }
  callAwakeCar(served);
  const message = Buffer.from(data.routable_message, 'base64');
  const reply = served.keys.answerFleet(Uint8Array.from(message));
  return json({ response: Buffer.from(reply).toString('base64') });
}

/** The calls under `/vehicles/:id`. */
export const vehicleRoutes = ({ carsOf }: Backend) =>
  new Hono<AtCar>()
    .use(async (c, next) => {
      const { login, connection } = c.var.grant;
      const asked = c.req.param('id');
      const served = carsOf(login).find(
        ({ id, profile }) =>
          asked === id || (connection === 'fleet' && asked === profile.vin),
      );
      if (!served) {
        throw refusal(404, 'not_found');
      }
      requireScope(
        c.var.grant,
        c.req.path.includes('command') ? 'vehicle_cmds' : 'vehicle_device_data',
      );
      c.set('served', served);
      await next();
    })
    .get('/', c => json({ response: summaryOf(c.var.served) }))
    .get('/vehicle_data', c => {
      const endpoints = c.req.query('endpoints')?.split(';');
      if (endpoints?.includes('location_data')) {
        requireScope(c.var.grant, 'vehicle_location');
      }
      return vehicleData(c.var.served, endpoints);
    })
    .post('/wake_up', ({ var: { served } }) => {
      if (callCar(served).inCoverage) {
        served.car.wake();
      }
      return json({ response: summaryOf(served) });
    })
    .post('/command/:name', c => plainCommand(c.req.param('name'), c.var))
    .post('/signed_command', c => signedCommand(c.var))
    .get('/:extra', c => {
      const read = EXTRAS[c.req.param('extra')];
      return read
        ? json({ response: read(callAwakeCar(c.var.served)) })
        : c.notFound();
    });
