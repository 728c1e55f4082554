import { Hono } from 'hono';
import type { Clock } from '../../src/types/common';
import { fleetRoutes, ownerRoutes } from './api';
import { authRoutes } from './auth';
import { createBackend } from './backend';
import { createControl, type Control } from './control';
import { ROOT } from './hosts';
import type { Peer, SocketHandler } from './peer';
import { openBluetooth } from './signing';
import { createStreams } from './stream';
import { createTraffic } from './traffic';
import { refusal } from './wire';

function controlRoutes(control: Control) {
  const routes = new Hono().onError((error, c) => c.text(error.message, 400));
  for (const [name, action] of Object.entries(control)) {
    routes.post(`/${name}`, async c =>
      c.json(Reflect.apply(action, control, await c.req.json()) ?? null),
    );
  }
  return routes;
}

/** The carmaker's service at the wire, under the path `root`. `seed` decides the traffic. */
export function createCarService(clock: Clock, root = ROOT, seed?: number) {
  const backend = createBackend(clock, root, seed);
  const traffic = createTraffic(clock, root);
  const streams = createStreams(backend);
  const control = createControl(backend, traffic, streams);
  const radios = backend.cars.flatMap(({ keys }) => keys ?? []);

  const app = new Hono()
    .notFound(() => refusal(404, 'not_found').getResponse())
    .basePath(root)
    .route('/control', controlRoutes(control))
    .use(traffic.middleware)
    .route('/:host/oauth2/v3', authRoutes(backend))
    .route('/owner/api/1', ownerRoutes(backend))
    .route('/owner-cn/api/1', ownerRoutes(backend))
    .route('/fleet-na/api/1', fleetRoutes(backend, 'na'))
    .route('/fleet-eu/api/1', fleetRoutes(backend, 'eu'))
    .route('/fleet-cn/api/1', fleetRoutes(backend, 'cn'));

  return {
    control,
    fetch: async (request: Request) => app.fetch(request),
    connect: (url: string, peer: Peer): SocketHandler =>
      url.endsWith('/bluetooth')
        ? openBluetooth(() => radios, peer)
        : streams.connect(peer),
  };
}

export type CarService = ReturnType<typeof createCarService>;
