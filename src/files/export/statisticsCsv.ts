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
  const column = createColumnBuilder<Recording>(format);
  const getZone = (row: Recording) => row.zone;

  const figures = FIGURE_KEYS[recording.kind].map(key =>
    figureOf(key, stats, format, i18n.t),
  );
  const figureColumns = figures.map(({ label, quantity, value }) =>
    quantity === 'duration'
      ? column.number(label, () => value, { unit: 's' })
      : column.quantity(label, quantity, () => value),
  );
  const remarks = figures
    .filter(figure => figure.note)
    .map(({ label, note }) => `${label}: ${note}.`);

  return {
    rows: [recording],
    columns: [
      column.text(labels.car, () => carName),
      column.text(labels.kind, row => row.kind),
      column.time(labels.start, () => getStartTime(source), getZone),
      column.time(labels.end, row => stats.toT ?? row.endedAt, getZone),
      column.text(
        labels.startPlace,
        () => findPlace(places, stats.startPosition)?.name,
      ),
      column.text(
        labels.endPlace,
        () => findPlace(places, stats.endPosition)?.name,
      ),
      ...figureColumns,
      column.number(labels.sampleCount, row => row.sampleCount),
      column.text(labels.source, row => row.source),
      column.text(labels.status, row => row.status),
      column.text(labels.remarks, () => remarks.join(' ')),
      column.text(labels.note, row => row.note),
    ],
  };
}
