import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { openRecording } from '../../src/analysis/openRecording';
import type { Services } from '../../src/services';
import { createExporter } from '../../src/store/exporter';
import type { RecordingExportKind } from '../../src/types/exports';
import type { Files } from '../../src/types/files';
import { createFormat } from '../../src/utils/format';
import { unattended } from '../../src/utils/job';
import { METRIC } from '../../src/utils/units';
import { createMemoryFiles } from '../device/memoryFiles';

const FONTS_DIRECTORY = path.join(__dirname, '../../assets/fonts');

const OUTPUT_FILES: { kind: RecordingExportKind; fileName: string }[] = [
  { kind: 'samples', fileName: 'samples.csv' },
  { kind: 'statistics', fileName: 'statistics.csv' },
  { kind: 'route', fileName: 'route.gpx' },
  { kind: 'report', fileName: 'report.html' },
];

/** A data URL, so that report.html depends on no other file. */
function getFontUrl(fontName: string): string {
  const font = readFileSync(path.join(FONTS_DIRECTORY, `${fontName}.ttf`));
  return `data:font/ttf;base64,${font.toString('base64')}`;
}

/** `Files` whose share sheet saves the shared file at `outputPath`. */
const createSavingFiles = (outputPath: string): Files => ({
  ...createMemoryFiles({
    async share({ bytes }) {
      writeFileSync(outputPath, bytes);
      return true;
    },
    pick: async () => [],
  }),
  getFontUrl,
});

/** Writes every export of a recording to `outputDirectory` through the app's exporter, in metric units. */
export async function writeExportFiles(
  { database, device, places, t }: Services,
  recordingId: string,
  outputDirectory: string,
): Promise<void> {
  const open = await openRecording(database, recordingId);
  if (!open) {
    throw new Error(`There is no recording with id ${recordingId}.`);
  }
  mkdirSync(outputDirectory, { recursive: true });
  for (const { kind, fileName } of OUTPUT_FILES) {
    const files = createSavingFiles(path.join(outputDirectory, fileName));
    const exporter = createExporter({
      database,
      places,
      device: { ...device, files },
      formatFor: () => createFormat(t, device.region, METRIC),
    });
    const result = await exporter.exportRecording(open, kind, unattended);
    await result.file.share(result.mimeType);
  }
}
