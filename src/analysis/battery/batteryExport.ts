import type { TFunction } from 'i18next';
import type { Maybe } from '../../types/common';
import type { CsvTable, PdfBlock, PdfDocument } from '../../types/exports';
import type { Vehicle } from '../../types/vehicle';
import { createColumnBuilder } from '../../utils/csvColumns';
import type { Format } from '../../utils/format';
import { hasPoints } from '../geometry/chart';
import {
  buildChargingFigures,
  buildEstimateFigures,
  buildHealthFigure,
  describeCharging,
  listRequirements,
} from './batteryFigures';
import type { BatteryReport } from './batteryReport';
import type { Observation } from './observations';
import {
  buildTrendChart,
  describeTrend,
  listTrendKeys,
  type TrendAxis,
} from './trendChart';

/** The inputs of the PDF that do not come from the history. */
interface BatteryPdfContext {
  vehicle: Vehicle;
  asNewKwh: Maybe<number>;
  odometerKm: Maybe<number>;
  /** The car's own count of charges to max. */
  carCounter: Maybe<number>;
}

/** One row for each observation, so that a reader can recompute the medians. */
export function buildBatteryCsv(
  t: TFunction,
  format: Format,
  report: BatteryReport,
  zone: string,
): CsvTable<Observation> {
  const builder = createColumnBuilder<Observation>(format);
  return {
    columns: [
      builder.createTimeColumn(
        t('battery.csv.time'),
        row => row.t,
        () => zone,
      ),
      builder.createQuantityColumn(
        t('battery.trend.axes.odometer'),
        'distance',
        row => row.odometerKm,
      ),
      builder.createQuantityColumn(
        t('battery.csv.usableLevel'),
        'percent',
        row => row.usableSoc,
      ),
      builder.createQuantityColumn(
        t('battery.csv.ratedRange'),
        'distance',
        row => row.ratedRangeKm,
      ),
      builder.createQuantityColumn(
        t('battery.estimates.fullRange.label'),
        'distance',
        row => row.fullRangeKm,
      ),
      builder.createQuantityColumn(
        t('battery.csv.ratedConsumption'),
        'consumption',
        row => (row.kwhPerRatedKm ?? NaN) * 1000,
      ),
      builder.createQuantityColumn(
        t('battery.estimates.capacity.label'),
        'energy',
        row => row.capacityKwh,
      ),
    ],
    rows: report.observations,
  };
}

function buildTrendBlocks(
  t: TFunction,
  format: Format,
  report: BatteryReport,
): PdfBlock[] {
  const trendKeys = listTrendKeys(report);
  if (trendKeys.length === 0) {
    return [];
  }
  const chartBlocks = trendKeys.map((trendKey): PdfBlock => {
    const buildBlock = (axis: TrendAxis) => ({
      kind: 'lines' as const,
      chart: buildTrendChart(t, format, report, trendKey, axis),
    });
    const byOdometer = buildBlock('odometer');
    const byDate = buildBlock('date');
    return hasPoints(byOdometer.chart)
      ? { kind: 'chartPair', charts: [byOdometer, byDate] }
      : byDate;
  });
  const text = describeTrend(t, format, report.fullRange.trend);
  return [...chartBlocks, { kind: 'note', text }];
}

export function buildBatteryPdf(
  t: TFunction,
  format: Format,
  report: BatteryReport,
  { vehicle, asNewKwh, odometerKm, carCounter }: BatteryPdfContext,
): PdfDocument {
  const health = buildHealthFigure(t, format, report, asNewKwh);
  const estimates = buildEstimateFigures(t, format, report);
  const methodRows = [
    ...(health ? [[health.label, t('battery.health.method')]] : []),
    ...estimates.map(({ label, method }) => [label, method]),
    ...listRequirements(t, report).map(({ label, progressText, hint }) => [
      label,
      `${progressText}. ${hint}`,
    ]),
    [t('battery.charging.title'), describeCharging(t, report)],
  ];
  const subtitleParts = [
    format.carName(vehicle),
    format.modelAndYear(vehicle),
    t('battery.pdf.vin', { vin: vehicle.vin }),
    ...(odometerKm ? [format.text('distance', odometerKm, 0)] : []),
  ];

  return {
    title: t('battery.pdf.title'),
    subtitle: subtitleParts.join(' · '),
    blocks: [
      { kind: 'figures', figures: health ? [health, ...estimates] : estimates },
      {
        kind: 'note',
        title: t('battery.disclaimer.title'),
        text: t('battery.disclaimer.message'),
      },
      ...buildTrendBlocks(t, format, report),
      {
        kind: 'figures',
        title: t('battery.charging.title'),
        figures: buildChargingFigures(t, format, report, carCounter),
      },
      {
        kind: 'table',
        columns: [
          { header: t('battery.pdf.figure'), noWrap: true },
          { header: t('battery.pdf.method') },
        ],
        rows: methodRows,
      },
    ],
  };
}
