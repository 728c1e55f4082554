import type { Hue } from '../../theme';
import type { Axis, Tick } from './axes';
import { yRuler } from './chart';
import type { Size } from './plane';

export interface Bar {
  /** Such as "March 2026". */
  label: string;
  /** Stands under the bar, such as "Mar". */
  tick: string;
  /** In the axis' unit. Null, or less than zero, draws no bar. */
  value: number | null;
}

/** A bar chart as data, for the screen and the PDF alike. */
export interface Bars {
  title: string;
  hue: Hue;
  y: Axis;
  bars: Bar[];
  /** Makes the chart a histogram: each `tick` marks its bar's left edge, and this marks the last right edge. */
  endTick?: string;
  /** Printed under the x axis, such as "Speed (km/h)". */
  xCaption?: string;
}

const MAX_BAR_WIDTH = 28;
const HISTOGRAM_GAP = 4;
const CHARACTER_WIDTH = 7;

/** Omits ticks at a regular stride until their labels no longer overlap. */
function layoutXTicks({ bars, endTick }: Bars, slot: number): Tick[] {
  const labels = bars.map(bar => bar.tick).concat(endTick ?? []);
  const slotOffset = endTick === undefined ? 0.5 : 0;
  const characterCount = Math.max(0, ...labels.map(label => label.length)) + 1;
  const stride = Math.ceil((characterCount * CHARACTER_WIDTH) / slot);
  return labels
    .map((label, index) => ({ at: (index + slotOffset) * slot, label }))
    .filter((_, index) => index % stride === 0);
}

/** In pixels from the top left of the plot. Each bar is centred in a `slot` of equal width. */
export function plotBars(chart: Bars, { width, height }: Size) {
  const values = chart.bars.map(({ value }) => Math.max(value ?? 0, 0));
  const yScale = yRuler(chart.y, [0, ...values], height);
  const slot = width / Math.max(values.length, 1);
  return {
    width,
    height,
    slot,
    barWidth:
      chart.endTick === undefined
        ? Math.min(slot * 0.65, MAX_BAR_WIDTH)
        : Math.max(slot - HISTOGRAM_GAP, 1),
    heights: values.map(value => height - yScale.place(value)),
    yTicks: yScale.ticks,
    xTicks: layoutXTicks(chart, slot),
  };
}
