import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import type { Files, InputFile, OutputFile } from '../../src/types/files';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export const inputFile = (name: string, bytes: Uint8Array): InputFile => ({
  name,
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
  release: async () => undefined,
});

/** An export folder in memory. It has no printer: a PDF is shared as its HTML page. */
export function createMemoryFiles(system: {
  share(file: SharedFile): Promise<boolean>;
  pick: Files['pick'];
}): Files & { names(): string[] } {
  const folder = new Map<string, Uint8Array[]>();

  async function create(name: string): Promise<OutputFile> {
    const pieces: Uint8Array[] = [];
    folder.set(name, pieces);
    return {
      async append(piece) {
        pieces.push(typeof piece === 'string' ? strToU8(piece) : piece.slice());
      },
      share: mimeType =>
        system.share({ name, mimeType, bytes: concatBytes(...pieces) }),
      async remove() {
        folder.delete(name);
      },
    };
  }

  return {
    create,
    async printPdf(name, html) {
      const page = await create(`${name}.html`);
      await page.append(html);
      return { ...page, share: () => page.share('text/html') };
    },
    getFontUrl: fontName => `/preview/fonts/${fontName}.ttf`,
    pick: system.pick,
    clear: async () => folder.clear(),
    names: () => [...folder.keys()],
  };
}
