import { bytesToHex } from '@noble/hashes/utils.js';
import { strFromU8, strToU8 } from 'fflate';
import type { Database } from '../../database';
import type { Entry } from '../../database/transfer';
import type { Job } from '../../types/common';
import type { Device } from '../../types/device';
import type { InputFile, OutputFile } from '../../types/files';
import { partOf } from '../../utils/job';
import { frameCiphers } from './cipher';
import { readFrames, writeFrames } from './frames';
import { newHeader, readHeader, type Header } from './header';

/** Small enough for a phone to seal or open without a visible pause. */
const FRAME_CHARACTERS = 12_000;
const SALT_BYTES = 16;

/** How much of the progress bar the passphrase takes. */
const keyShare = (header: Header) => (header.salt ? 0.5 : 0);

/** An empty passphrase gives a backup that anyone can open. */
export async function writeBackup(
  { database, device }: { database: Database; device: Device },
  file: OutputFile,
  passphrase: string,
  job: Job,
) {
  const header = newHeader({
    createdAt: device.clock.now(),
    salt: passphrase ? bytesToHex(device.randomBytes(SALT_BYTES)) : null,
  });
  const keyed = keyShare(header);
  const ciphers = await frameCiphers(header, passphrase, partOf(job, 0, keyed));
  const writing = partOf(job, keyed, 1);

  await file.append(header.bytes);
  await writeFrames(file, ciphers, async write => {
    let entries = '';
    const flush = async () => {
      await write(strToU8(`[${entries.slice(1)}]`));
      entries = '';
    };
    await database.transfer.dump(async (entry, done) => {
      entries += `,${JSON.stringify(entry)}`;
      if (entries.length >= FRAME_CHARACTERS) {
        await flush();
        await writing.step(done);
      }
    });
    await flush();
  });
}

/** Checks the whole file first, so that `take` is never called for a bad one. */
export async function readBackup(
  file: InputFile,
  passphrase: string,
  take: (entries: Entry[]) => Promise<void>,
  job: Job,
): Promise<Header> {
  const header = await readHeader(file);
  const keyed = keyShare(header);
  const checked = keyed + (1 - keyed) / 3;
  const ciphers = await frameCiphers(header, passphrase, partOf(job, 0, keyed));

  await readFrames(file, header, ciphers, (_, done) =>
    partOf(job, keyed, checked).step(done),
  );
  await readFrames(file, header, ciphers, async (content, done) => {
    await take(JSON.parse(strFromU8(content)));
    await partOf(job, checked, 1).step(done);
  });
  return header;
}

export const needsPassphrase = async (file: InputFile): Promise<boolean> =>
  (await readHeader(file)).salt !== null;
