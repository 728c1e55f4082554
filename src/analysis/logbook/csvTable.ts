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
  const builder = createColumnBuilder<LogbookEntry>(format);
  const createTimeColumn = (
    header: string,
    getTime: (entry: LogbookEntry) => number | undefined,
  ) => builder.createTimeColumn(header, getTime, entry => entry.zone);
  const createDistanceColumn = (
    label: string,
    getKm: (entry: LogbookEntry) => number,
  ) =>
    builder.createQuantityColumn(label, 'distance', getKm, ODOMETER_DECIMALS);

  return {
    rows: entries,
    columns: [
      builder.createTextColumn(t('logbook.export.day'), entry => entry.day),
      builder.createTextColumn(t('logbook.export.kind'), ({ kind }) =>
        t(`logbook.kinds.${kind}`),
      ),
      createTimeColumn(t('logbook.export.start'), ({ start }) => start.t),
      createTimeColumn(t('logbook.export.end'), ({ end }) => end.t),
      builder.createTextColumn(t('logbook.export.from'), ({ start }) =>
        formatEndpoint(t, format, start),
      ),
      builder.createTextColumn(t('logbook.export.to'), ({ end }) =>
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
      builder.createTextColumn(t('logbook.entry.category'), entry =>
        t(`logbook.groups.${getEntryGroup(entry)}`),
      ),
      builder.createTextColumn(
        t('logbook.form.purpose'),
        ({ mark }) => mark?.purpose,
      ),
      builder.createTextColumn(
        t('logbook.export.source'),
        ({ mark }) => mark && t(`logbook.sources.${mark.source}`),
      ),
      createTimeColumn(
        t('logbook.export.markedAt'),
        ({ mark }) => mark?.markedAt,
      ),
      builder.createTextColumn(t('logbook.export.dayBasis'), entry =>
        t(
          entry.isDayEstimated
            ? 'logbook.export.dayEstimated'
            : 'logbook.export.dayKnown',
        ),
      ),
      builder.createTextColumn(t('logbook.export.vin'), () => vin),
    ],
  };
}
