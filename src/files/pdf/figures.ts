import { i18n } from '../../locales';
import { light as colors } from '../../theme';
import type { PdfFigure } from '../../types/exports';
import type { Measure } from '../../utils/format';
import { markup, type Markup } from '../markup';

/** In order of preference. */
const COLUMN_COUNTS = [4, 5, 3];
const DEFAULT_COLUMN_COUNT = 4;

/** Prefers a column count that leaves no empty cell. */
const chooseColumnCount = (tileCount: number) =>
  COLUMN_COUNTS.find(count => tileCount % count === 0) ??
  Math.min(tileCount, DEFAULT_COLUMN_COUNT);

const renderMeasure = ({ value, unit }: Measure) =>
  value === i18n.t('common.notAvailable')
    ? markup`<span class="missing">${value}</span>`
    : markup`<b>${value}</b> <small>${unit}</small>`;

const renderTile = ({
  label,
  measure,
  note,
  hue = 'green',
}: PdfFigure) => markup`
  <div class="tile"><div style="border-color:${colors[hue]}">
    <p class="muted">${label}</p>
    <p>${renderMeasure(measure)}</p>
    ${note && markup`<p class="muted">${note}</p>`}
  </div></div>`;

export function renderFigures(figures: PdfFigure[], title?: string): Markup {
  const columnCount = chooseColumnCount(figures.length);
  return markup`
<section class="figures">
  ${title && markup`<h2>${title}</h2>`}
  <div class="tiles" style="grid-template-columns:repeat(${columnCount},minmax(0,1fr))">${figures.map(renderTile)}</div>
</section>`;
}
