import type { ServiceStatus } from '../types/carApi';
import type { Clock } from '../types/common';
import type { Http, HttpRequest } from '../types/transports';
import { CarError } from '../utils/carError';
import { SECOND } from '../utils/clock';
import { retryAtOf } from './refusals';

const TIMEOUT_MS = 15 * SECOND;

interface Request extends Omit<HttpRequest, 'signal'> {
  /** Whether it makes the car do something, so that a lost reply leaves doubt. */
  acts?: boolean;
}

export interface Reply {
  status: number;
  /** By lower-case name. */
  headers: Record<string, string>;
  text: string;
}

export type Send = (url: string, request: Request) => Promise<Reply>;

export const succeeded = ({ status }: Reply) => status >= 200 && status < 300;

export const jsonHeaders = (token: string) => ({
  Authorization: `Bearer ${token}`,
  'Content-Type': 'application/json',
});

export const encodeForm = (values: Record<string, string>): string =>
  Object.entries(values)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');

/** The one way to the service: it times out, and holds every caller after a 429. */
export function createTransport(
  http: Http,
  clock: Clock,
  status: ServiceStatus,
): Send {
  async function fetchReply(url: string, request: HttpRequest): Promise<Reply> {
    const response = await http(url, {
      ...request,
      // Replies hold the car's position, and the phone would cache them on disk.
      headers: { ...request.headers, 'Cache-Control': 'no-store' },
    });
    const headers: Reply['headers'] = {};
    response.headers.forEach((value, name) => {
      headers[name.toLowerCase()] = value;
    });
    return { status: response.status, headers, text: await response.text() };
  }

  const fetchInTime: Send = (url, { acts, ...request }) =>
    new Promise((resolve, reject) => {
      const aborter = new AbortController();
      const cancelTimeout = clock.after(TIMEOUT_MS, () => {
        reject(new CarError('timeout', { mayHaveRun: acts }));
        aborter.abort();
      });
      fetchReply(url, { ...request, signal: aborter.signal })
        .finally(cancelTimeout)
        .then(resolve, () =>
          reject(new CarError('unreachable', { mayHaveRun: acts })),
        );
    });

  return async (url, request) => {
    const heldUntil = status.heldUntil();
    if (heldUntil) {
      throw new CarError('rateLimited', { retryAt: heldUntil });
    }
    const reply = await fetchInTime(url, request).catch(error => {
      status.setReached(false);
      throw error;
    });
    status.setReached(true);
    if (reply.status === 429) {
      const retryAt = retryAtOf(reply, clock.now());
      status.holdUntil(retryAt);
      throw new CarError('rateLimited', { retryAt });
    }
    return reply;
  };
}
