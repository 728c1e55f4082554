import { LosslessNumber, parse } from 'lossless-json';

export type Branch = Record<string, unknown>;

/** An object or a list. */
export const isBranch = (value: unknown): value is Branch =>
  typeof value === 'object' &&
  value !== null &&
  !(value instanceof LosslessNumber);

/** Numbers keep their digits, so ids above 2^53 stay exact. A plain-text reply stays text. */
export function parseReply(text: string): unknown {
  try {
    return parse(text, null, { onDuplicateKey: ({ newValue }) => newValue });
  } catch {
    return text;
  }
}
