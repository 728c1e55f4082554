/** Keeps a name with 4-byte characters under the 255-byte limit of both platforms. */
const MAX_PART_LENGTH = 24;

/** Everything but letters, combining marks and digits, in any script. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;

function sanitizePart(part: string): string {
  const words = part.replace(UNSAFE_CHARACTERS, ' ').trim();
  return [...words]
    .slice(0, MAX_PART_LENGTH)
    .join('')
    .trim()
    .replace(/ /g, '-');
}

/** Joins `parts` into a file name without extension, such as `odowatt-blåbær-logbook-2026`. */
export const buildFileName = (parts: string[]): string =>
  ['odowatt', ...parts.map(sanitizePart)]
    .filter(part => part !== '')
    .join('-')
    .toLowerCase();
