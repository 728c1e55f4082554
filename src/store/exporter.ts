import { getStartTime, type OpenRecording } from '../analysis/openRecording';
import type { Database } from '../database';
import { writeCsv } from '../files/csv';
import { buildFileName } from '../files/export/fileName';
import { writeGpx } from '../files/export/gpx';
import { buildReport } from '../files/export/report';
import { writeSamplesCsv } from '../files/export/samplesCsv';
import { type ExportSource } from '../files/export/source';
import { buildStatisticsTable } from '../files/export/statisticsCsv';
import { renderDocument } from '../files/pdf';
import { writeFile } from '../files/writeFile';
import type { Job } from '../types/common';
import type { Device } from '../types/device';
import type {
  CsvTable,
  PdfDocument,
  RecordingExportKind,
} from '../types/exports';
import type { ExportFile, OutputFile } from '../types/files';
import type { Place } from '../types/places';
import type { Format } from '../utils/format';
import { partOf } from '../utils/job';
import { createQueue } from '../utils/queue';
import { vehicleFromVin } from '../utils/vin';
import { wallClock } from '../utils/zone';

interface Dependencies {
  database: Database;
  device: Pick<Device, 'files' | 'region' | 'clock'>;
  places: { getState(): { places: Place[] } };
  formatFor(vin: string): Format;
}

export interface ExportResult {
  file: ExportFile;
  mimeType: string;
}

const MIME_TYPES = {
  csv: 'text/csv',
  gpx: 'application/gpx+xml',
  pdf: 'application/pdf',
};

/** The fraction of a PDF job that is done when printing starts. The printer reports no progress. */
const PROGRESS_BEFORE_PRINT = 0.7;

/** Writes export files. A failed or cancelled export leaves no file. */
export function createExporter({
  database,
  device,
  places,
  formatFor,
}: Dependencies) {
  const { files, region, clock } = device;
  // The native printer takes one document at a time, and a cancelled job cannot stop it.
  const enqueuePrint = createQueue();

  async function exportText(
    nameParts: string[],
    extension: 'csv' | 'gpx',
    writeContent: (output: OutputFile) => Promise<void>,
  ): Promise<ExportResult> {
    const name = `${buildFileName(nameParts)}.${extension}`;
    const file = await writeFile(files, name, writeContent);
    return { file, mimeType: MIME_TYPES[extension] };
  }

  function exportCsv<Row>(nameParts: string[], table: CsvTable<Row>, job: Job) {
    return exportText(nameParts, 'csv', output =>
      writeCsv(output, table, region, job),
    );
  }

  async function exportPdf(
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
    return { file, mimeType: MIME_TYPES.pdf };
  }

  async function loadSource(open: OpenRecording): Promise<ExportSource> {
    const { vin } = open.recording;
    const format = formatFor(vin);
    const vehicles = await database.vehicles.all();
    const vehicle = vehicles.find(stored => stored.vin === vin);
    const carName = format.carName(vehicle ?? vehicleFromVin(vin));
    return {
      ...open,
      database,
      carName,
      format,
      places: places.getState().places,
    };
  }

  async function exportRecording(
    open: OpenRecording,
    exportKind: RecordingExportKind,
    job: Job,
  ): Promise<ExportResult> {
    const source = await loadSource(open);
    const { kind, zone } = open.recording;
    const start = wallClock(getStartTime(open), zone).format('YYYY-MM-DD-HHmm');
    const nameParts = [source.carName, kind, start, exportKind];
    switch (exportKind) {
      case 'samples':
        return exportText(nameParts, 'csv', output =>
          writeSamplesCsv(output, source, region, job),
        );
      case 'statistics':
        return exportCsv(nameParts, buildStatisticsTable(source), job);
      case 'report':
        return exportPdf(nameParts, buildReport(source), source.format, job);
      case 'route':
        return exportText(nameParts, 'gpx', output =>
          writeGpx(output, source, job),
        );
    }
  }

  return { exportCsv, exportPdf, exportRecording };
}

export type Exporter = ReturnType<typeof createExporter>;
