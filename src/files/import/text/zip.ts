import { Unzip, UnzipInflate } from 'fflate';
import type { InputFile } from '../../../types/files';
import { hasSignature } from '../../signature';
import { createRefusal } from '../refusal';

const ZIP_SIGNATURE = 'PK\x03\x04';

interface EntryChunk {
  entryName: string;
  bytes: Uint8Array;
}

export const isZipFile = (file: InputFile): Promise<boolean> =>
  hasSignature(file, ZIP_SIGNATURE);

/** macOS adds a binary metadata entry for each file, under `__MACOSX/`. */
const isLogEntry = (entryName: string) =>
  /\.(csv|bck|sql)$/i.test(entryName) && !entryName.startsWith('__MACOSX/');

/** Returns a function that inflates the next chunk of an archive into chunks of its CSV and dump entries. */
export function createZipExtractor(fileName: string) {
  const extracted: EntryChunk[] = [];
  const unzip = new Unzip(entry => {
    entry.ondata = (error, bytes) => {
      if (error) {
        throw error;
      }
      if (isLogEntry(entry.name) && bytes.length > 0) {
        extracted.push({ entryName: entry.name, bytes });
      }
    };
    // fflate buffers an entry until it is started, so unused ones start too.
    entry.start();
  });
  unzip.register(UnzipInflate);

  return (chunk: Uint8Array, isLast: boolean): EntryChunk[] => {
    try {
      unzip.push(chunk, isLast);
    } catch {
      throw createRefusal('damagedZip', { fileName });
    }
    return extracted.splice(0);
  };
}
