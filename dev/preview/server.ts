import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { WebSocketServer, type WebSocket } from 'ws';
import { ROOT } from '../service/hosts';
import type { BundleSource } from './bundle';
import { createLedService } from './ledService';
import { CLOCK_PATH, RESET_PATH } from './protocol';
import { createSite } from './site';

interface Options {
  /** With 0, the system picks a free one. */
  port: number;
  bundle: BundleSource;
  /** The simulated time is never before this. */
  earliest(): number;
}

const isForService = ({ url }: IncomingMessage) => url?.startsWith(`${ROOT}/`);

const isForSite = ({ url = '' }: IncomingMessage) =>
  /^\/(phone|preview\/.*)?(\?|$)/.test(url);

/** Serves the pages, the bundle and a new stand-in service on one loopback port. */
export async function startPreview({ port, bundle, earliest }: Options) {
  let service = createLedService(earliest());

  const site = createSite(bundle.url).post(RESET_PATH, c => {
    service = createLedService(earliest());
    return c.body(null, 204, { 'Clear-Site-Data': '"storage"' });
  });
  const serveSite = getRequestListener(site.fetch, {
    overrideGlobalObjects: false,
  });

  const clockLinks = new WebSocketServer({ noServer: true });
  let leader: WebSocket | undefined;
  /** Pages share the clock and the stored database, so only the newest one runs. */
  function follow(page: WebSocket) {
    leader?.close();
    leader = page;
    const led = service;
    void led.moveTo(earliest());
    page.on('error', () => page.terminate());
    page.on('message', async time =>
      page.send(JSON.stringify(await led.moveTo(Number(time)))),
    );
  }

  const server = createServer((request, response) => {
    if (isForService(request)) {
      void service.request(request, response);
    } else if (isForSite(request)) {
      void serveSite(request, response);
    } else {
      bundle.server.emit('request', request, response);
    }
  }).on('upgrade', (request, socket, head) => {
    if (isForService(request)) {
      service.upgrade(request, socket, head);
    } else if (request.url === CLOCK_PATH) {
      clockLinks.handleUpgrade(request, socket, head, follow);
    } else if (!bundle.server.emit('upgrade', request, socket, head)) {
      socket.destroy();
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    get control() {
      return service.control;
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}
