import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { getRequestListener } from '@hono/node-server';
import { WebSocketServer } from 'ws';
import type { CarService } from '.';

/** Listeners for a Node server's `request` and `upgrade` events. */
export function nodeHandlers(service: CarService) {
  const sockets = new WebSocketServer({ noServer: true });
  return {
    request: getRequestListener(service.fetch, {
      overrideGlobalObjects: false,
    }),
    upgrade(request: IncomingMessage, socket: Duplex, head: Buffer) {
      sockets.handleUpgrade(request, socket, head, peer => {
        const handler = service.connect(request.url ?? '', peer);
        peer.on('message', data => handler.onMessage(String(data)));
        peer.on('close', handler.onClose);
        peer.on('error', handler.onClose);
      });
    },
  };
}
