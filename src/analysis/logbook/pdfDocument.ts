import type { TFunction } from 'i18next';
import type { PdfBlock, PdfDocument, PdfTable } from '../../types/exports';
import type { Vehicle } from '../../types/vehicle';
import type { Job } from '../../types/common';
import type { Format } from '../../utils/format';
import type { DayRange } from '../reports/period';
import type { LogbookEntry } from './entries';
import {
  describeLogbookMethod,
  formatEndpoint,
  formatEntryTimes,
} from './labels';
import {
  calculateLogbookTotals,
  getEntryGroup,
  type LogbookTotals,
} from './totals';

function buildFigures(
  t: TFunction,
  format: Format,
  totals: LogbookTotals,
): PdfBlock {
  const figures = [
    { label: t('logbook.export.odometerStart'), km: totals.odometerStartKm },
    { label: t('logbook.export.odometerEnd'), km: totals.odometerEndKm },
    { label: t('logbook.totals.title'), km: totals.totalKm },
    { label: t('logbook.kinds.unrecorded'), km: totals.unrecordedKm },
  ];
  return {
    kind: 'figures',
    figures: figures.map(({ label, km }) => ({
      label,
      measure: format.measure('distance', km),
    })),
  };
}

function buildCategoryTable(
  t: TFunction,
  format: Format,
  totals: LogbookTotals,
): PdfTable {
  return {
    kind: 'table',
    title: t('logbook.export.byCategory'),
    columns: [
      { header: t('logbook.entry.category') },
      { header: t('logbook.export.distance'), numeric: true },
      { header: t('logbook.export.share'), numeric: true },
    ],
    rows: totals.groups.map(({ group, distanceKm, percent }) => [
      t(`logbook.groups.${group}`),
      format.text('distance', distanceKm),
      format.text('percent', percent, 1),
    ]),
    totals: [
      t('logbook.export.total'),
      format.text('distance', totals.totalKm),
      '',
    ],
  };
}

/** Notes a category that is a default, or that applies to unrecorded distance. */
function formatCategory(t: TFunction, entry: LogbookEntry): string {
  const category = t(`logbook.groups.${getEntryGroup(entry)}`);
  if (entry.kind === 'unrecorded') {
    return t('logbook.export.unrecordedCategory', { category });
  }
  return entry.mark?.source === 'route'
    ? t('logbook.export.defaultCategory', { category })
    : category;
}

function buildEntryRow(
  t: TFunction,
  format: Format,
  entry: LogbookEntry,
): string[] {
  const { start, end, distanceKm } = entry;
  const day = format.day(entry.day);
  return [
    entry.isDayEstimated ? t('logbook.export.about', { day }) : day,
    formatEntryTimes(t, format, entry),
    formatEndpoint(t, format, start),
    formatEndpoint(t, format, end),
    formatCategory(t, entry),
    entry.mark?.purpose ?? '',
    ...[start.odometerKm, end.odometerKm, distanceKm].map(
      km => format.measure('distance', km).value,
    ),
  ];
}

const DECLARATION_FIELDS = ['name', 'plate', 'date', 'signature'] as const;
const BLANK_LINE = '_'.repeat(24);

const buildDeclaration = (t: TFunction): PdfTable => ({
  kind: 'table',
  title: t('logbook.export.declaration.title'),
  columns: DECLARATION_FIELDS.map(field => ({
    header: t(`logbook.export.declaration.${field}`),
  })),
  rows: [DECLARATION_FIELDS.map(() => BLANK_LINE)],
});

export interface Logbook {
  vehicle: Vehicle;
  days: DayRange;
  /** Oldest first. */
  entries: LogbookEntry[];
}

export async function buildLogbookPdf(
  t: TFunction,
  format: Format,
  { vehicle, days, entries }: Logbook,
  job: Job,
): Promise<PdfDocument> {
  const totals = calculateLogbookTotals(entries);
  const rows: string[][] = [];
  for (const entry of entries) {
    rows.push(buildEntryRow(t, format, entry));
    await job.step(rows.length / entries.length);
  }
  const middleColumns = [
    { header: t('logbook.export.time') },
    { header: t('logbook.export.from') },
    { header: t('logbook.export.to') },
    { header: t('logbook.entry.category') },
    { header: t('logbook.form.purpose') },
    { header: t('logbook.export.start'), numeric: true },
    { header: t('logbook.export.end'), numeric: true },
  ];
  const range = t('logbook.range.text', {
    from: format.day(days.from),
    to: format.day(days.to),
  });

  return {
    title: t('logbook.export.title', { range }),
    subtitle: t('logbook.export.subtitle', {
      car: format.carName(vehicle),
      model: format.modelAndYear(vehicle),
      vin: vehicle.vin,
    }),
    blocks: [
      buildFigures(t, format, totals),
      buildCategoryTable(t, format, totals),
      {
        kind: 'table',
        title: t('logbook.export.entriesIn', { unit: format.unit('distance') }),
        columns: [
          { header: t('logbook.export.day'), noWrap: true },
          ...middleColumns,
          { header: t('logbook.export.distance'), numeric: true },
        ],
        rows,
        totals: [
          t('logbook.export.total'),
          ...middleColumns.map(() => ''),
          format.measure('distance', totals.totalKm).value,
        ],
      },
      {
        kind: 'note',
        title: t('reports.method.title'),
        text: describeLogbookMethod(t, format).join(' '),
      },
      buildDeclaration(t),
    ],
  };
}
