import { MINUTE, SECOND } from '../../utils/clock';
import type { RecorderEvent, Step } from './types';

/** The wait before each of the five reconnects. */
const BACKOFF_MS = [1, 3, 7, 15, 30].map(seconds => seconds * SECOND);
const FALLBACK_MS = 10 * MINUTE;
const SILENCE_MS = 30 * SECOND;
const HEALTHY_MS = 5 * MINUTE;
/** After this long with no frame, polls take over though the socket is open. */
const LULL_MS = 10 * SECOND;
/** Keeps a service that turns every subscription away at once from being flooded. */
const SUBSCRIBE_EVERY_MS = 5 * SECOND;

interface OpenLink {
  tag: 'open';
  subscribedAt: number;
  subscribed: boolean;
  heardAt: number;
  frameAt: number;
  /** An open socket is not yet success: health counts from its first answer. */
  healthySince: number | null;
}

type Link =
  { tag: 'off' } | OpenLink | { tag: 'backoff' | 'fallback'; until: number };

export interface Stream {
  link: Link;
  drops: number;
  /** The count when a poll last got through. Later drops may be the phone's fault. */
  provenDrops: number;
  tokenRefused: boolean;
}

export const NO_STREAM: Stream = {
  link: { tag: 'off' },
  drops: 0,
  provenDrops: 0,
  tokenRefused: false,
};

export const isFlowing = ({ link }: Stream, now: number): boolean =>
  link.tag === 'open' && now - link.frameAt < LULL_MS;

export const proveDrops = (stream: Stream): Stream => ({
  ...stream,
  provenDrops: stream.drops,
});

/** Clears the drop count, and cancels a backoff or fallback so that the next step reconnects. */
export const resetStream = ({ link }: Stream): Stream =>
  link.tag === 'open' ? { ...NO_STREAM, link } : NO_STREAM;

/** A token that is refused again after its refresh will not get better. */
function drop(stream: Stream, now: number, tokenRefused = false): Stream {
  const backoff = BACKOFF_MS[stream.drops];
  const link: Link =
    backoff && !(tokenRefused && stream.tokenRefused)
      ? { tag: 'backoff', until: now + backoff }
      : { tag: 'fallback', until: now + FALLBACK_MS };
  return { ...stream, link, drops: stream.drops + 1, tokenRefused };
}

function answered(stream: Stream, open: OpenLink, now: number): Stream {
  const healthySince = open.healthySince ?? now;
  const link = { ...open, heardAt: now, healthySince };
  return now - healthySince >= HEALTHY_MS
    ? { ...NO_STREAM, link }
    : { ...stream, link, tokenRefused: false };
}

export function hearStream(
  stream: Stream,
  event: RecorderEvent,
  now: number,
): Stream {
  const { link } = stream;
  if (link.tag !== 'open') {
    return stream;
  }
  switch (event.type) {
    case 'sample':
      return answered(stream, { ...link, frameAt: now }, now);
    case 'carDisconnected':
      return answered(stream, { ...link, subscribed: false }, now);
    case 'closed':
      return drop(stream, now, event.cause === 'tokenRefused');
    default:
      return stream;
  }
}

export function shutStream(stream: Stream): Step<Stream> {
  const off: Stream = { ...stream, link: { tag: 'off' } };
  return stream.link.tag === 'open' ? [off, { type: 'closeStream' }] : [off];
}

/** The phone's own outage is not the stream's fault: the drops it caused are taken back. */
export function excuseStream(stream: Stream): Step<Stream> {
  const { link, drops, provenDrops } = stream;
  return link.tag === 'fallback' && drops === provenDrops
    ? [stream]
    : shutStream({ ...stream, drops: provenDrops });
}

function connect(stream: Stream, now: number): Step<Stream> {
  const link: OpenLink = {
    tag: 'open',
    subscribedAt: now,
    subscribed: true,
    heardAt: now,
    frameAt: -Infinity,
    healthySince: null,
  };
  return [{ ...stream, link }, { type: 'openStream' }];
}

/** Does what is due for a stream that is wanted, on a phone that is online. */
export function tendStream(stream: Stream, now: number): Step<Stream> {
  const { link } = stream;
  if (link.tag !== 'open') {
    return link.tag === 'off' || now >= link.until
      ? connect(stream, now)
      : [stream];
  }
  if (now - link.heardAt >= SILENCE_MS) {
    return [drop(stream, now), { type: 'closeStream' }];
  }
  if (!link.subscribed && now - link.subscribedAt >= SUBSCRIBE_EVERY_MS) {
    return [
      { ...stream, link: { ...link, subscribed: true, subscribedAt: now } },
      { type: 'subscribeAgain' },
    ];
  }
  return [stream];
}
