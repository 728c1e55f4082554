import { stringify } from 'lossless-json';
import { isBranch, parseReply } from './json';
import type { RawNode } from './tree';

const MASK = '***';

const TOKEN = /token/i;
const PLACE =
  /(^|_)(lat|latitude|lng|lon|long|longitude|location|address|destination)$/i;
const VIN = /(?=\d*[A-Z])[A-HJ-NPR-Z0-9]{17}/g;
/** Beside a location these name the site, which gives away the car's position too. */
const SITE = /^(id|name|distance_miles)$/;

function masked(value: unknown, hidePrivate: boolean): unknown {
  if (Array.isArray(value)) {
    return value.map(item => masked(item, hidePrivate));
  }
  if (!isBranch(value)) {
    return hidePrivate && typeof value === 'string'
      ? value.replace(VIN, MASK)
      : value;
  }
  const isPrivate = (key: string) =>
    key === 'vin' || PLACE.test(key) || ('location' in value && SITE.test(key));
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => {
      const hidden = TOKEN.test(key) || (hidePrivate && isPrivate(key));
      return [
        key,
        hidden && field !== null ? MASK : masked(field, hidePrivate),
      ];
    }),
  );
}

/** A reply as it may leave the app: never with tokens, and if asked without VIN and position. */
export function maskReply(text: string, hidePrivate: boolean): string {
  const reply = parseReply(text);
  // In a reply that is not JSON, no token can be told from the text round it.
  const unsafe = typeof reply === 'string' && TOKEN.test(reply);
  return stringify(unsafe ? MASK : masked(reply, hidePrivate), null, 2) ?? '';
}

export const isToken = (node: RawNode): boolean =>
  TOKEN.test(node.path + node.text) && node.value !== null;

/** One value for the clipboard, with no quotes round it. */
export function maskValue(node: RawNode): string {
  if (isToken(node)) {
    return MASK;
  }
  return typeof node.value === 'string' ? node.value : node.text;
}
