import { strFromU8 } from 'fflate';
import type { InputFile } from '../types/files';

/** Whether `file` starts with the bytes of the Latin-1 string `signature`. */
export const hasSignature = async (
  file: InputFile,
  signature: string,
): Promise<boolean> =>
  strFromU8(await file.read(0, signature.length), true) === signature;
