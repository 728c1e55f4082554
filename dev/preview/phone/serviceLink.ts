import { CLOCK_PATH, RESET_PATH, type ServiceReport } from '../protocol';

export interface ServiceLink {
  /** Moves the service's clock up to this time. Never settles once the link is lost. */
  report(now: number): Promise<ServiceReport>;
  /** Resolves when the server has gone, or has been taken over by another page. */
  lost: Promise<unknown>;
  /** Starts over with a new service and an empty phone. */
  reset(): Promise<void>;
}

export async function openServiceLink(): Promise<ServiceLink> {
  const socket = new WebSocket(`ws://${location.host}${CLOCK_PATH}`);
  const next = (event: 'open' | 'close') =>
    new Promise(resolve => socket.addEventListener(event, resolve));
  const waiting: ((report: ServiceReport) => void)[] = [];
  socket.onmessage = ({ data }) => waiting.shift()?.(JSON.parse(data));
  await next('open');
  return {
    report: now =>
      new Promise(resolve => {
        if (socket.readyState === WebSocket.OPEN) {
          waiting.push(resolve);
          socket.send(String(now));
        }
      }),
    lost: next('close'),
    async reset() {
      // This stops the clock, which would otherwise store its time again.
      socket.onmessage = null;
      await fetch(RESET_PATH, { method: 'POST' });
      location.reload();
    },
  };
}
