import type { Size } from '../../analysis/geometry/plane';

/** Round the plot, for labels. */
export const MARGIN = { top: 10, right: 8, bottom: 24, left: 42 };

export const CHART_HEIGHT = 184;

export const plotSize = ({ width }: Size): Size => ({
  width: width - MARGIN.left - MARGIN.right,
  height: CHART_HEIGHT - MARGIN.top - MARGIN.bottom,
});

/** Makes a gifted chart draw only its data, with one value to a pixel. */
export const bareChart = ({ width, height }: Size) => ({
  width: MARGIN.left + width + MARGIN.right,
  height,
  maxValue: height,
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  yAxisExtraHeight: 0,
  xAxisThickness: 0,
  endSpacing: MARGIN.right,
});
