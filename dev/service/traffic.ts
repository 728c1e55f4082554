import type { HonoRequest, MiddlewareHandler } from 'hono';
import type { Clock } from '../../src/types/common';
import { SECOND } from '../../src/utils/clock';
import { parseJson, refusal } from './wire';

interface LoggedRequest {
  t: number;
  method: string;
  /** From the host's name on, such as `/owner/api/1/products`. */
  path: string;
  query: Record<string, string>;
  /** The parsed JSON or form. */
  body: unknown;
  /** Null while there is no answer. */
  status: number | null;
}

/** Given in place of carrying a call out. */
export type Failure =
  | 'silence'
  | { status: number; body?: unknown; headers?: Record<string, string> };

export type RateLimitForm = 'retryAfter' | 'reset' | 'text';

export interface Logged {
  Variables: { body: unknown };
}

const never = () => new Promise<never>(() => undefined);

async function bodyOf(request: HonoRequest) {
  const text = await request.text();
  return request.header('Content-Type')?.includes('urlencoded')
    ? Object.fromEntries(new URLSearchParams(text))
    : (parseJson(text) ?? null);
}

function tooManyRequests(seconds: number, form: RateLimitForm) {
  if (form === 'text') {
    return new Response(`Retry in ${seconds} seconds`, { status: 429 });
  }
  const response = refusal(429, 'too many requests').getResponse();
  const header = form === 'reset' ? 'RateLimit-Reset' : 'Retry-After';
  response.headers.set(header, String(seconds));
  return response;
}

function responseOf(failure: Failure) {
  if (failure === 'silence') {
    return never();
  }
  const { body, ...init } = failure;
  return new Response(
    typeof body === 'string' ? body : JSON.stringify(body),
    init,
  );
}

/** Logs every call, and spoils those that it was told to. A route is any piece of a path. */
export function createTraffic(clock: Clock, root: string) {
  let requests: LoggedRequest[] = [];
  let faults: { route: string; failure: Failure | 'lost'; left: number }[] = [];
  let limit: { until: number; form: RateLimitForm } | null = null;

  function takeFault(path: string) {
    const fault = faults.find(({ route }) => path.includes(route));
    if (fault && --fault.left <= 0) {
      faults = faults.filter(other => other !== fault);
    }
    return fault?.failure;
  }

  const middleware: MiddlewareHandler<Logged> = async (c, next) => {
    const request: LoggedRequest = {
      t: clock.now(),
      method: c.req.method,
      path: c.req.path.slice(root.length),
      query: { ...c.req.query() },
      body: await bodyOf(c.req),
      status: null,
    };
    requests.push(request);
    c.set('body', request.body);

    const failure = takeFault(request.path);
    const waitS = Math.ceil(((limit?.until ?? 0) - request.t) / SECOND);
    if (failure && failure !== 'lost') {
      c.res = await responseOf(failure);
    } else if (limit && waitS > 0 && request.path.includes('/api/')) {
      c.res = tooManyRequests(waitS, limit.form);
    } else {
      await next();
    }
    if (failure === 'lost') {
      await never();
    }
    request.status = c.res.status;
  };

  return {
    middleware,
    control: {
      requests: (route = '') =>
        requests.filter(({ path }) => path.includes(route)),
      clearRequests() {
        requests = [];
      },
      failNext(route: string, failure: Failure, times = 1) {
        faults.push({ route, failure, left: times });
      },
      /** The next such call is carried out, and never answered. */
      loseReply(route: string) {
        faults.push({ route, failure: 'lost', left: 1 });
      },
      rateLimit(seconds: number, form: RateLimitForm = 'retryAfter') {
        limit = { until: clock.now() + seconds * SECOND, form };
      },
    },
  };
}
