import type { Legend } from '../../analysis/geometry/chart';
import type { Size } from '../../analysis/geometry/plane';
import { light as colors } from '../../theme';
import { markup, type Markup } from '../markup';

/** The inner width of a full-width and a half-width card on A4, in CSS pixels. SVG scales to other paper. */
export const CARD_WIDTH = { full: 672, half: 317 };

interface Caption {
  title: string;
  unit?: string;
  legend?: Legend[];
}

const renderLegendEntry = ({ label, hue }: Legend) =>
  markup`<small><i class="swatch" style="background:${colors[hue]}"></i>${label}</small>`;

export const renderCard = (
  { title, unit, legend = [] }: Caption,
  content: Markup,
) => markup`
<section class="card">
  <div class="caption"><h2>${title} <small>${unit}</small></h2>${legend.map(renderLegendEntry)}</div>
  ${content}
</section>`;

export const renderSvg = (
  label: string,
  { width, height }: Size,
  content: Markup,
) =>
  markup`<svg role="img" aria-label="${label}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
