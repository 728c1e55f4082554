import { light as colors } from '../../theme';
import type { PdfFigure } from '../../types/exports';
import { markup, type Markup } from '../markup';

const MAX_COLUMN_COUNT = 4;

const renderTile = ({
  label,
  measure,
  note,
  hue = 'green',
}: PdfFigure) => markup`
  <div class="tile"><div style="border-color:${colors[hue]}">
    <p class="muted">${label}</p>
    <p><b>${measure.value}</b> <small>${measure.unit}</small></p>
    ${note && markup`<p class="muted">${note}</p>`}
  </div></div>`;

/** Lays the tiles out in the fewest rows, with the column count that fills them most evenly. */
export function renderFigures(figures: PdfFigure[], title?: string): Markup {
  const rowCount = Math.ceil(figures.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(figures.length / rowCount);
  return markup`
<section class="figures">
  ${title && markup`<h2>${title}</h2>`}
  <div class="tiles" style="grid-template-columns:repeat(${columnCount},minmax(0,1fr))">${figures.map(renderTile)}</div>
</section>`;
}
