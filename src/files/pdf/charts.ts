import type { Tick } from '../../analysis/geometry/axes';
import { plotBars, type Bars } from '../../analysis/geometry/bars';
import {
  hasPoints,
  plotChart,
  type Chart,
  type Plot,
} from '../../analysis/geometry/chart';
import {
  formatXCaption,
  listLegendEntries,
} from '../../analysis/geometry/chartLabels';
import type { Size } from '../../analysis/geometry/plane';
import { i18n } from '../../locales';
import { light as colors, type Hue } from '../../theme';
import type { PdfChart } from '../../types/exports';
import { markup, type Markup } from '../markup';
import { renderCard, renderSvg } from './card';

/** Five charts of this height fit one Letter page. */
const PLOT_HEIGHT = 108;
const MARGIN = { top: 8, right: 22, bottom: 18, left: 38 };
const FILL_OPACITY = 0.22;

const getPlotSize = (cardWidth: number): Size => ({
  width: cardWidth - MARGIN.left - MARGIN.right,
  height: PLOT_HEIGHT,
});

/** Draws grid lines and tick labels around `content`, which is in plot coordinates. */
function renderAxes(
  title: string,
  { width, height, xTicks, yTicks }: Size & Record<'xTicks' | 'yTicks', Tick[]>,
  content: Markup[],
): Markup {
  const renderYTick = ({ at, label }: Tick) => markup`
    <path d="M0 ${at}H${width}" stroke="${colors.track}" stroke-dasharray="2 4"/>
    <text x="-6" y="${at + 3}" text-anchor="end">${label}</text>`;
  const renderXTick = ({ at, label }: Tick) => markup`
    <text x="${at}" y="${height + MARGIN.bottom - 3}" text-anchor="middle">${label}</text>`;
  const size = {
    width: MARGIN.left + width + MARGIN.right,
    height: MARGIN.top + height + MARGIN.bottom,
  };
  return renderSvg(
    title,
    size,
    markup`<g transform="translate(${MARGIN.left} ${MARGIN.top})">${yTicks.map(renderYTick)}${xTicks.map(renderXTick)}${content}</g>`,
  );
}

const renderAxisCaption = (caption?: string) =>
  caption && markup`<p class="axis-title muted">${caption}</p>`;

const renderLine = (path: string, hue: Hue, strokeWidth: number) =>
  markup`<path d="${path}" fill="none" stroke="${colors[hue]}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;

function renderSeries(series: Plot['series'][number]): Markup {
  const { fills, line, belowZero, belowZeroLine, dots, hue } = series;
  const areas = fills.map(
    fill =>
      markup`<path d="${fill.path}" fill="${colors[fill.hue]}" fill-opacity="${FILL_OPACITY}"/>`,
  );
  const circles = dots.map(
    dot =>
      markup`<circle cx="${dot.x}" cy="${dot.y}" r="2.5" fill="${colors[dot.hue]}"/>`,
  );
  const lines = [
    renderLine(line, hue, 1.25),
    // Wider, so that it covers the line beneath it.
    belowZero && renderLine(belowZeroLine, belowZero.hue, 1.5),
  ];
  return markup`${areas}${lines}${circles}`;
}

function renderLineChart(chart: Chart, cardWidth: number): Markup {
  const { title, y } = chart;
  if (!hasPoints(chart)) {
    const message = i18n.t('detail.chart.empty');
    return renderCard({ title }, markup`<p class="empty muted">${message}</p>`);
  }
  const plot = plotChart(chart, getPlotSize(cardWidth));
  const gaps = plot.gaps.map(
    ({ from, to }) =>
      markup`<rect x="${from}" width="${to - from}" height="${plot.height}" fill="${colors.outline}" fill-opacity="${FILL_OPACITY}"/>`,
  );
  const svg = renderAxes(title, plot, [
    ...gaps,
    ...plot.series.map(renderSeries),
  ]);
  const xCaption = formatXCaption(chart);
  return renderCard(
    {
      title,
      unit: y.unit,
      legend: listLegendEntries(i18n.t, plot.series, gaps.length > 0),
    },
    markup`${svg}${renderAxisCaption(xCaption)}`,
  );
}

function renderBarChart(chart: Bars, cardWidth: number): Markup {
  const plot = plotBars(chart, getPlotSize(cardWidth));
  const bars = plot.heights.map((height, index) => {
    const x = (index + 0.5) * plot.slot - plot.barWidth / 2;
    return markup`<rect x="${x}" y="${plot.height - height}" width="${plot.barWidth}" height="${height}" rx="2" fill="${colors[chart.hue]}"/>`;
  });
  return renderCard(
    { title: chart.title, unit: chart.y.unit },
    markup`${renderAxes(chart.title, plot, bars)}${renderAxisCaption(chart.xCaption)}`,
  );
}

export const renderChart = (block: PdfChart, cardWidth: number): Markup =>
  block.kind === 'lines'
    ? renderLineChart(block.chart, cardWidth)
    : renderBarChart(block.chart, cardWidth);
