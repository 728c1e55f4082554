import { CarError, type CarErrorReason } from '../utils/carError';
import { SECOND } from '../utils/clock';
import { parseFields } from './fields';
import type { Reply } from './transport';

/** The first row that matches the status, and the body if it has a pattern, applies. */
const REFUSALS: [number, CarErrorReason, RegExp?][] = [
  [401, 'mobileAccessOff', /mobile.access/i],
  [401, 'tokenRefused'],
  [402, 'paymentRequired'],
  [403, 'signingRequired', /Vehicle Command Protocol/i],
  [403, 'missingScopes', /missing scopes/i],
  [403, 'unsupportedVehicle', /unsupported vehicle/i],
  [403, 'accountDisabled', /account disabled/i],
  [403, 'mobileAccessOff', /mobile.access/i],
  [403, 'apiClosed', /fleet-?api/i],
  [404, 'notFound'],
  [405, 'inService', /in service/i],
  [408, 'carUnavailable'],
  [412, 'notRegistered', /registered/i],
  [412, 'apiClosed', /fleet-?api/i],
  [421, 'wrongRegion'],
  [423, 'accountLocked'],
  [451, 'privacyRefused'],
  [540, 'carFault'],
];

const DETAIL_LENGTH = 200;
const LIKE_A_TOKEN = /[\w.-]{40,}/g;

/** The service's own words, from a JSON or plain-text body. A web page has none. */
export function detailOf({ text }: Reply): string | undefined {
  const body = parseFields(text);
  const words = body.exists
    ? [body.text('error'), body.text('error_description')]
    : [text.includes('<') ? '' : text.trim()];
  const detail = words.filter(Boolean).join(': ').replace(LIKE_A_TOKEN, '…');
  return detail.slice(0, DETAIL_LENGTH) || undefined;
}

export function reasonOf({ status, text }: Reply): CarErrorReason {
  const row = REFUSALS.find(
    ([code, , pattern]) => code === status && (pattern?.test(text) ?? true),
  );
  return row?.[1] ?? (status >= 500 ? 'serviceFault' : 'badRequest');
}

/** `acts` says that the request would have made the car do something. */
export function refusalOf(reply: Reply, acts = false): CarError {
  const gaveUpWaiting =
    reply.status === 408 && !/vehicle unavailable/i.test(reply.text);
  return new CarError(reasonOf(reply), {
    detail: detailOf(reply),
    mayHaveRun: acts && (reply.status >= 500 || gaveUpWaiting),
  });
}

const USUAL_WAIT_S = 300;
/** No wait is this long, so a greater number is a time in epoch seconds. */
const EPOCH_FLOOR_S = 1e9;

function momentOf(value: string, now: number): number {
  const seconds = Number(value);
  if (Number.isNaN(seconds)) {
    return Date.parse(value);
  }
  return seconds * SECOND + (seconds > EPOCH_FLOOR_S ? 0 : now);
}

/** When a 429's wait ends. */
export function retryAtOf({ headers, text }: Reply, now: number): number {
  const resets = Object.keys(headers)
    .filter(name => /^ratelimit-.+-reset$/.test(name))
    .map(name => headers[name]);
  const stated = [
    headers['retry-after'],
    /retry in (\d+) second/i.exec(text)?.[1],
    headers['ratelimit-reset'],
    ...resets,
  ]
    .flatMap(value => (value ? momentOf(value, now) : []))
    .find(Number.isFinite);
  return Math.max(stated ?? now + USUAL_WAIT_S * SECOND, now + SECOND);
}
