import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** JSON, deflated, in base64. */
export const packJson = (value: unknown): string =>
  fromByteArray(deflateSync(strToU8(JSON.stringify(value))));

export const unpackJson = <T>(packed: string): T =>
  JSON.parse(strFromU8(inflateSync(toByteArray(packed))));
