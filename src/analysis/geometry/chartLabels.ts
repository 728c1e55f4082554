import type { TFunction } from 'i18next';
import type { Chart, Legend, Series } from './chart';

/** One entry for each hue of the plotted `series`, and one for gaps. Empty if there would be only one. */
export function listLegendEntries(
  t: TFunction,
  series: Omit<Series, 'points'>[],
  hasGaps: boolean,
): Legend[] {
  const entries: Legend[] = series.flatMap(line =>
    line.belowZero ? [line, line.belowZero] : [line],
  );
  if (hasGaps) {
    entries.push({ label: t('detail.chart.gap'), hue: 'grey' });
  }
  return entries.length > 1 ? entries : [];
}

/** Such as "Battery (%)". Undefined for an x axis without a unit, such as time. */
export const formatXCaption = ({ x, xTitle }: Chart): string | undefined =>
  xTitle && x.unit ? `${xTitle} (${x.unit})` : x.unit;
