import type { ExportFile, Files, OutputFile } from '../types/files';

/** A failure or a cancel leaves no half file behind. */
export async function writeFile(
  files: Files,
  name: string,
  fill: (file: OutputFile) => Promise<void>,
): Promise<ExportFile> {
  const file = await files.create(name);
  try {
    await fill(file);
    return file;
  } catch (error) {
    await file.remove();
    throw error;
  }
}
