import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { SCHEMA_VERSION } from '../../database/migrations';
import { i18n } from '../../locales';
import type { InputFile } from '../../types/files';
import { Refusal } from '../../utils/refusal';
import { hasSignature } from '../signature';

const FORMAT_VERSION = 1;
const OPENING = '{"format":"odowatt-backup"';
const LONGEST_HEADER = 1024;

const versions = z.object({ version: z.int(), schema: z.int() });
const facts = z.object({
  createdAt: z.number(),
  /** Null when the backup has no passphrase. */
  salt: z.hex().length(32).nullable(),
});

/** A backup's first line, which is in the clear. Each frame's tag covers its bytes. */
export type Header = z.infer<typeof facts> & { bytes: Uint8Array };

type Fault = 'notBackup' | 'newer' | 'damaged' | 'cut' | 'wrongPassphrase';

export const refusal = (fault: Fault) =>
  new Refusal(
    i18n.t(`backup.refusals.${fault}`),
    fault === 'wrongPassphrase' ? 'passphrase' : undefined,
  );

export function newHeader(given: z.infer<typeof facts>): Header {
  const line = JSON.stringify({
    format: 'odowatt-backup',
    version: FORMAT_VERSION,
    schema: SCHEMA_VERSION,
    ...given,
  });
  return { ...given, bytes: strToU8(`${line}\n`) };
}

function parse<T>(shape: z.ZodType<T>, line: string): T {
  try {
    return shape.parse(JSON.parse(line));
  } catch {
    throw refusal('damaged');
  }
}

export const isBackupFile = (file: InputFile): Promise<boolean> =>
  hasSignature(file, OPENING);

export async function readHeader(file: InputFile): Promise<Header> {
  if (!(await isBackupFile(file))) {
    throw refusal('notBackup');
  }
  const start = await file.read(0, LONGEST_HEADER);
  const text = strFromU8(start, true);
  const line = text.slice(0, text.indexOf('\n') + 1);
  const { version, schema } = parse(versions, line);
  if (version > FORMAT_VERSION || schema > SCHEMA_VERSION) {
    throw refusal('newer');
  }
  return { ...parse(facts, line), bytes: start.slice(0, line.length) };
}
