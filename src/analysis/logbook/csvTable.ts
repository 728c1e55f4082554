import type { TFunction } from 'i18next';
import type { CsvTable } from '../../types/exports';
import { createColumnBuilder } from '../../utils/csvColumns';
import type { Format } from '../../utils/format';
import { ODOMETER_DECIMALS, type LogbookEntry } from './entries';
import { formatEndpoint } from './labels';
import { getEntryGroup } from './totals';

export function buildLogbookCsv(
  t: TFunction,
  format: Format,
  vin: string,
  entries: LogbookEntry[],
): CsvTable<LogbookEntry> {
  const column = createColumnBuilder<LogbookEntry>(format);
  const createTimeColumn = (
    header: string,
    getTime: (entry: LogbookEntry) => number | undefined,
  ) => column.time(header, getTime, entry => entry.zone);
  const createDistanceColumn = (
    label: string,
    getKm: (entry: LogbookEntry) => number,
  ) => column.quantity(label, 'distance', getKm, ODOMETER_DECIMALS);

  return {
    rows: entries,
    columns: [
      column.text(t('logbook.export.day'), entry => entry.day),
      column.text(t('logbook.export.kind'), ({ kind }) =>
        t(`logbook.kinds.${kind}`),
      ),
      createTimeColumn(t('logbook.export.start'), ({ start }) => start.t),
      createTimeColumn(t('logbook.export.end'), ({ end }) => end.t),
      column.text(t('logbook.export.from'), ({ start }) =>
        formatEndpoint(t, format, start),
      ),
      column.text(t('logbook.export.to'), ({ end }) =>
        formatEndpoint(t, format, end),
      ),
      createDistanceColumn(
        t('logbook.export.odometerStart'),
        ({ start }) => start.odometerKm,
      ),
      createDistanceColumn(
        t('logbook.export.odometerEnd'),
        ({ end }) => end.odometerKm,
      ),
      createDistanceColumn(
        t('logbook.export.distance'),
        entry => entry.distanceKm,
      ),
      column.text(t('logbook.entry.category'), entry =>
        t(`logbook.groups.${getEntryGroup(entry)}`),
      ),
      column.text(t('logbook.form.purpose'), ({ mark }) => mark?.purpose),
      column.text(
        t('logbook.export.source'),
        ({ mark }) => mark && t(`logbook.sources.${mark.source}`),
      ),
      createTimeColumn(
        t('logbook.export.markedAt'),
        ({ mark }) => mark?.markedAt,
      ),
      column.text(t('logbook.export.dayBasis'), entry =>
        t(
          entry.isDayEstimated
            ? 'logbook.export.dayEstimated'
            : 'logbook.export.dayKnown',
        ),
      ),
      column.text(t('logbook.export.vin'), () => vin),
    ],
  };
}
