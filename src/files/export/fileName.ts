/** Keeps a name with multi-byte characters under the 255-byte limit of both platforms. */
const MAX_PART_LENGTH = 24;

/** Letters and digits of any script, with their combining marks. */
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

const splitWords = (part: string): string[] =>
  part.slice(0, MAX_PART_LENGTH).match(WORD) ?? [];

/** Joins the words of `parts` into a file name without extension, such as `odowatt-blåbær-logbook-2026`. */
export const buildFileName = (parts: string[]): string =>
  ['odowatt', ...parts.flatMap(splitWords)].join('-').toLowerCase();
