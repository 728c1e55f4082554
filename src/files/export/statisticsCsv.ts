import { FIGURE_KEYS, figureOf } from '../../analysis/figures';
import { getStartTime } from '../../analysis/openRecording';
import { findPlace } from '../../analysis/places/findPlace';
import { i18n } from '../../locales';
import type { CsvTable } from '../../types/exports';
import type { Recording } from '../../types/recording';
import { createColumnBuilder } from '../../utils/csvColumns';
import { type ExportSource } from './source';

/** One row with a column per figure, so that the rows of several recordings can be pasted into one sheet. */
export function buildStatisticsTable(
  source: ExportSource,
): CsvTable<Recording> {
  const { recording, stats, carName, places, format } = source;
  const labels = i18n.t('exports.statisticsColumns', { returnObjects: true });
  const builder = createColumnBuilder<Recording>(format);
  const getZone = (row: Recording) => row.zone;

  const figures = FIGURE_KEYS[recording.kind].map(key =>
    figureOf(key, stats, format, i18n.t),
  );
  const figureColumns = figures.map(({ label, quantity, value }) =>
    quantity === 'duration'
      ? builder.createNumberColumn(label, () => value, { unit: 's' })
      : builder.createQuantityColumn(label, quantity, () => value),
  );
  const remarks = figures
    .filter(figure => figure.note)
    .map(({ label, note }) => `${label}: ${note}.`);

  return {
    rows: [recording],
    columns: [
      builder.createTextColumn(labels.car, () => carName),
      builder.createTextColumn(labels.kind, row => row.kind),
      builder.createTimeColumn(
        labels.start,
        () => getStartTime(source),
        getZone,
      ),
      builder.createTimeColumn(
        labels.end,
        row => stats.toT ?? row.endedAt,
        getZone,
      ),
      builder.createTextColumn(
        labels.startPlace,
        () => findPlace(places, stats.startPosition)?.name,
      ),
      builder.createTextColumn(
        labels.endPlace,
        () => findPlace(places, stats.endPosition)?.name,
      ),
      ...figureColumns,
      builder.createNumberColumn(labels.sampleCount, row => row.sampleCount),
      builder.createTextColumn(labels.source, row => row.source),
      builder.createTextColumn(labels.status, row => row.status),
      builder.createTextColumn(labels.remarks, () => remarks.join(' ')),
      builder.createTextColumn(labels.note, row => row.note),
    ],
  };
}
