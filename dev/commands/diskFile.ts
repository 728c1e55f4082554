import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import path from 'node:path';
import type { InputFile } from '../../src/types/files';
import { callersPath } from './command';

/** Opens a file for positional reads, so that its size is not limited by memory. */
export function openDiskFile(filePath: string): InputFile {
  const descriptor = openSync(callersPath(filePath), 'r');
  const stats = fstatSync(descriptor);
  if (!stats.isFile()) {
    throw new Error(`Cannot read ${filePath}: it is not a regular file.`);
  }
  return {
    name: path.basename(filePath),
    size: stats.size,
    async read(offset, length) {
      const buffer = new Uint8Array(length);
      const byteCount = readSync(descriptor, buffer, 0, length, offset);
      return buffer.subarray(0, byteCount);
    },
    release: async () => closeSync(descriptor),
  };
}
