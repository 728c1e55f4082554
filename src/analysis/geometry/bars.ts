import type { Hue } from '../../theme';
import type { Axis } from './axes';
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
}

const WIDEST_BAR = 28;
const LETTER_WIDTH = 7;

/** In pixels from the top left of the plot. Each bar stands in a `slot` of equal width. */
export function plotBars({ y, bars }: Bars, { width, height }: Size) {
  const values = bars.map(({ value }) => Math.max(value ?? 0, 0));
  const up = yRuler(y, [0, ...values], height);
  const slot = width / Math.max(bars.length, 1);
  const letters = Math.max(0, ...bars.map(({ tick }) => tick.length)) + 1;
  const stride = Math.ceil((letters * LETTER_WIDTH) / slot);
  return {
    width,
    height,
    slot,
    barWidth: Math.min(slot * 0.65, WIDEST_BAR),
    heights: values.map(value => height - up.place(value)),
    yTicks: up.ticks,
    xTicks: bars
      .map(({ tick }, n) => ({ at: (n + 0.5) * slot, label: tick }))
      .filter((_, n) => n % stride === 0),
  };
}
