import { writeCsv } from '../files/csv';
import { buildFileName } from '../files/export/fileName';
import { renderDocument } from '../files/pdf';
import { writeFile } from '../files/writeFile';
import type { Job } from '../types/common';
import type { Device } from '../types/device';
import type { CsvTable, PdfDocument } from '../types/exports';
import type { ExportFile } from '../types/files';
import type { Format } from '../utils/format';
import { partOf } from '../utils/job';
import { createQueue } from '../utils/queue';

export interface ExportResult {
  file: ExportFile;
  mimeType: string;
}

/** The fraction of a PDF job that is done when printing starts. The printer reports no progress. */
const PROGRESS_BEFORE_PRINT = 0.7;

export function createExporter({ device }: { device: Device }) {
  const { files, region, clock } = device;
  // A cancelled job cannot stop the native printer, which takes one page at a time.
  const enqueuePrint = createQueue();

  return {
    async exportCsv<Row>(
      nameParts: string[],
      table: CsvTable<Row>,
      job: Job,
    ): Promise<ExportResult> {
      const name = `${buildFileName(nameParts)}.csv`;
      const file = await writeFile(files, name, output =>
        writeCsv(output, table, region, job),
      );
      return { file, mimeType: 'text/csv' };
    },

    async exportPdf(
      nameParts: string[],
      document: PdfDocument,
      format: Format,
      job: Job,
    ): Promise<ExportResult> {
      const html = await renderDocument(
        document,
        { format, createdAt: clock.now(), getFontUrl: files.getFontUrl },
        partOf(job, 0, PROGRESS_BEFORE_PRINT),
      );
      const file = await enqueuePrint(() =>
        files.printPdf(buildFileName(nameParts), html),
      );
      try {
        await job.step(1);
      } catch (error) {
        await file.remove();
        throw error;
      }
      return { file, mimeType: 'application/pdf' };
    },
  };
}

export type Exporter = ReturnType<typeof createExporter>;
