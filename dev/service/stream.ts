import { strToU8 } from 'fflate';
import { z } from 'zod';
import type { Cancel } from '../../src/types/common';
import { MINUTE, SECOND } from '../../src/utils/clock';
import type { Feed } from '../car/feed';
import { frameOf, type Gauges } from '../car/gauges';
import type { Backend } from './backend';
import type { Peer, SocketHandler } from './peer';
import { parseJson } from './wire';

const IDLE_AFTER = 10 * SECOND;

const ERRORS = {
  idle: { error_type: 'vehicle_disconnected', value: 'disconnected' },
  car: { error_type: 'vehicle_error', value: 'Vehicle is offline' },
  token: { error_type: 'client_error', value: "Can't validate token. " },
  tag: { error_type: 'client_error', value: 'owner_api error: not_found' },
};

const request = z.object({
  msg_type: z.enum(['data:subscribe_oauth', 'data:unsubscribe']),
  tag: z.string(),
  token: z.string().default(''),
  value: z.string().default(''),
});

type Subscription = z.infer<typeof request>;
type Garble = 'garbage' | 'repeated' | 'stale';
type Refusal = 'token' | 'car' | 'close';

interface Faults {
  silent: boolean;
  refusals: Refusal[];
}

function openStream(backend: Backend, faults: Faults, peer: Peer) {
  const { clock, tokens, carsOf } = backend;
  let asked: Subscription | undefined;
  let latest: Gauges | undefined;
  let stopWatching: Cancel | null = null;
  let cancelIdle: Cancel | undefined;

  function send(message: object) {
    if (!faults.silent) {
      peer.send(strToU8(JSON.stringify(message)));
    }
  }

  const fail = (kind: keyof typeof ERRORS) =>
    send({ msg_type: 'data:error', tag: asked?.tag, ...ERRORS[kind] });

  const update = (value: string) =>
    send({ msg_type: 'data:update', tag: asked?.tag, value });

  function sendFrame(gauges: Gauges) {
    const frame: Record<string, unknown> = frameOf(gauges);
    const cells = asked?.value.split(',').map(column => frame[column]) ?? [];
    update([gauges.t_ms, ...cells].join());
  }

  function unsubscribe() {
    stopWatching?.();
    cancelIdle?.();
  }

  function awaitChange(feed: Feed) {
    cancelIdle?.();
    cancelIdle = clock.after(IDLE_AFTER, () => {
      fail('idle');
      return feed.lingers ? awaitChange(feed) : unsubscribe();
    });
  }

  function subscribe({ token, tag }: Subscription) {
    const refusal = faults.refusals.shift();
    if (refusal) {
      return refusal === 'close' ? peer.close() : fail(refusal);
    }
    const grant = tokens.check('access', token);
    if (grant?.connection !== 'owner') {
      return fail('token');
    }
    const served = carsOf(grant.login).find(
      ({ profile }) => profile.streamId === tag,
    );
    if (!served) {
      return fail('tag');
    }
    stopWatching = served.feed.watch(gauges => {
      sendFrame((latest = gauges));
      awaitChange(served.feed);
    });
    return stopWatching ? awaitChange(served.feed) : fail('car');
  }

  send({ msg_type: 'control:hello', connection_timeout: 0 });

  return {
    peer,
    unsubscribe,
    onMessage(text: string) {
      unsubscribe();
      asked = request.safeParse(parseJson(text)).data;
      if (!asked) {
        peer.close();
      } else if (asked.msg_type === 'data:subscribe_oauth') {
        subscribe(asked);
      }
    },
    garble(kind: Garble) {
      if (kind === 'garbage') {
        peer.send(Uint8Array.of(0xff, 0x7b, 0x00));
        update('soon,fast,,NaN');
      } else if (latest) {
        const age = kind === 'stale' ? MINUTE : 0;
        sendFrame({ ...latest, t_ms: latest.t_ms - age });
      }
    },
  };
}

/** The owner API's stream. */
export function createStreams(backend: Backend) {
  const open = new Set<ReturnType<typeof openStream>>();
  const faults: Faults = { silent: false, refusals: [] };
  return {
    connect(peer: Peer): SocketHandler {
      const stream = openStream(backend, faults, peer);
      open.add(stream);
      return {
        onMessage: stream.onMessage,
        onClose() {
          stream.unsubscribe();
          open.delete(stream);
        },
      };
    },
    control: {
      openStreams: () => open.size,
      dropStream: () => open.forEach(({ peer }) => peer.close()),
      /** Sockets stay open, and carry nothing. */
      silenceStream(on = true) {
        faults.silent = on;
      },
      garbleStream: (kind: Garble = 'garbage') =>
        open.forEach(stream => stream.garble(kind)),
      /** Turns the next subscriptions down. */
      refuseStream(refusal: Refusal, times = 1) {
        faults.refusals = Array(times).fill(refusal);
      },
    },
  };
}
