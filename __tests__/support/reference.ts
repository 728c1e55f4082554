import fs from 'node:fs';
import path from 'node:path';

/** A path inside the folder of real replies, logs and signing vectors. */
export function referencePath(...parts) {
  if (!process.env.REFERENCE_DATA) {
    throw new Error('Set REFERENCE_DATA to the folder of reference data.');
  }
  return path.resolve(process.env.REFERENCE_DATA, ...parts);
}

export const referenceText = (...parts) =>
  fs.readFileSync(referencePath(...parts), 'utf8');

export const referenceFiles = (...parts) =>
  fs.readdirSync(referencePath(...parts));
