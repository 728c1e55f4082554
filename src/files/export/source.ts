import { getStartTime, type OpenRecording } from '../../analysis/openRecording';
import { formatKind } from '../../analysis/recordingLabels';
import { isGap } from '../../analysis/steps';
import type { Database } from '../../database';
import { i18n } from '../../locales';
import type { Job } from '../../types/common';
import type { Place } from '../../types/places';
import type { Sample } from '../../types/sample';
import type { Format } from '../../utils/format';
import { splitIntoBatches } from '../batches';

/** A recording, with everything that its export files are made from. */
export interface ExportSource extends OpenRecording {
  database: Pick<Database, 'samples'>;
  carName: string;
  places: Place[];
  /** Formats in the units of the recording's car. */
  format: Format;
}

export interface SampleRow {
  sample: Sample;
  /** Time since the recording's first sample. */
  elapsedMs: number;
  isAfterGap: boolean;
}

/** Such as "Drive on 1 Jun 2026" or "DC charge on 1 Jun 2026". */
export function formatTitle(source: ExportSource): string {
  const { recording, format } = source;
  return i18n.t('exports.title', {
    kind: formatKind(i18n.t, source),
    date: format.date(getStartTime(source), recording.zone),
  });
}

/** Passes the stored samples to `writeRows` in batches, so that memory use is constant. */
export async function streamSampleRows(
  { database, recording }: ExportSource,
  job: Job,
  writeRows: (rows: SampleRow[]) => Promise<void>,
): Promise<void> {
  let firstSample: Sample | undefined;
  let previousSample: Sample | undefined;
  let rowCount = 0;

  function createRow(sample: Sample): SampleRow {
    const isAfterGap = !!previousSample && isGap(previousSample, sample);
    firstSample ??= sample;
    previousSample = sample;
    return { sample, elapsedMs: sample.t - firstSample.t, isAfterGap };
  }

  await database.samples.eachBlock(recording.id, async block => {
    for (const batch of splitIntoBatches(block)) {
      await writeRows(batch.map(createRow));
      rowCount += batch.length;
      // A running recording can hold more samples than `sampleCount`.
      await job.step(Math.min(rowCount / recording.sampleCount, 1));
    }
  });
}
