import { concatBytes, createView } from '@noble/hashes/utils.js';
import type { InputFile, OutputFile } from '../../types/files';
import type { FrameCiphers } from './cipher';
import { refusal, type Header } from './header';

// After the header come frames: a 4-byte length, then that many sealed bytes.
// The first and the last are empty. One proves the passphrase, the other the end.
const LENGTH_BYTES = 4;
const LARGEST_FRAME = 16 * 2 ** 20;
const EMPTY = new Uint8Array();

export async function writeFrames(
  file: OutputFile,
  ciphers: FrameCiphers,
  fill: (write: (content: Uint8Array) => Promise<void>) => Promise<void>,
) {
  let frame = 0;
  const write = (content: Uint8Array) => {
    const sealed = ciphers(frame++).encrypt(content);
    const length = new Uint8Array(LENGTH_BYTES);
    createView(length).setUint32(0, sealed.length);
    return file.append(concatBytes(length, sealed));
  };
  await write(EMPTY);
  await fill(write);
  await write(EMPTY);
}

/** Hands over each frame's content, with the share of the file read. */
export async function readFrames(
  file: InputFile,
  header: Header,
  ciphers: FrameCiphers,
  take: (content: Uint8Array, done: number) => Promise<void>,
) {
  let offset = header.bytes.length;
  let frame = 0;

  async function read(length: number) {
    const bytes = await file.read(offset, length);
    if (bytes.length < length) {
      throw refusal('cut');
    }
    offset += length;
    return bytes;
  }

  async function next(fault: 'damaged' | 'wrongPassphrase' = 'damaged') {
    const length = createView(await read(LENGTH_BYTES)).getUint32(0);
    if (length === 0 || length > LARGEST_FRAME) {
      throw refusal('damaged');
    }
    const sealed = await read(length);
    try {
      return ciphers(frame++).decrypt(sealed);
    } catch {
      throw refusal(fault);
    }
  }

  await next(header.salt ? 'wrongPassphrase' : 'damaged');
  for (let content = await next(); content.length > 0; content = await next()) {
    await take(content, offset / file.size);
  }
}
