import type { Point } from '../../analysis/geometry/plane';
import {
  fitProjection,
  project,
  routeLines,
  routePath,
  scaleBar,
  speedLegend,
  type RoutePoint,
} from '../../analysis/geometry/route';
import { i18n } from '../../locales';
import { light as colors, space, type Hue } from '../../theme';
import type { Format } from '../../utils/format';
import { markup, type Markup } from '../markup';
import { CARD_WIDTH, renderCard, renderSvg } from './card';

const SIZE = { width: CARD_WIDTH.full, height: 280 };

/** Leaves space for a pin's label. */
const MARGIN = 34;
const LABEL_OFFSET = 19;

const renderPin = (
  { x, y }: Point,
  label: string,
  hue: Hue,
  labelOffset: number,
) => markup`
  <g transform="translate(${x} ${y})">
    <circle r="5" fill="${colors.onFill}" stroke="${colors[hue]}" stroke-width="3"/>
    <rect x="-20" y="${labelOffset - 8}" width="40" height="16" rx="8" fill="${colors.text}"/>
    <text y="${labelOffset + 3.5}" text-anchor="middle" fill="${colors.page}">${label}</text>
  </g>`;

const renderScale = ({ pixels, label }: ReturnType<typeof scaleBar>) => markup`
  <g transform="translate(${space.md} ${SIZE.height - space.md})">
    <path d="M0 -5V0H${pixels}V-5" fill="none" stroke="${colors.muted}" stroke-width="1.5"/>
    <text y="-9">${label}</text>
  </g>
  <g transform="translate(${SIZE.width - space.xl} ${SIZE.height - space.md})">
    <path d="M0 -25L5 -12L0 -15L-5 -12Z"/>
    <text text-anchor="middle">${i18n.t('detail.map.north')}</text>
  </g>`;

/** Draws the route north up and coloured by speed, with start, end and a scale bar. */
export function renderRoute(
  title: string,
  route: RoutePoint[],
  format: Format,
): Markup {
  const first = route[0];
  const last = route[route.length - 1];
  if (!first || !last) {
    const message = i18n.t('detail.map.none');
    return renderCard({ title }, markup`<p class="empty muted">${message}</p>`);
  }

  const projection = fitProjection(route, SIZE, MARGIN);
  const lines = routeLines(route, format.units).map(
    ({ points, hue, dashed }) =>
      markup`<path d="${routePath(projection, points)}" stroke="${colors[hue]}" ${dashed && markup`stroke-width="1.5" stroke-dasharray="1 5"`}/>`,
  );
  const start = project(projection, first);
  const end = project(projection, last);
  // The labels point away from each other, so that they do not overlap on a round trip.
  const startOffset = start.y <= end.y ? -LABEL_OFFSET : LABEL_OFFSET;
  const map = markup`
    <rect width="${SIZE.width}" height="${SIZE.height}" rx="${space.sm}" fill="${colors.card}"/>
    <g fill="none" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">${lines}</g>
    ${renderPin(start, i18n.t('detail.map.start'), 'green', startOffset)}
    ${renderPin(end, i18n.t('detail.map.end'), 'red', -startOffset)}
    ${renderScale(scaleBar(projection, format))}`;

  const legend = speedLegend(format.units).map(({ hue, from }) => ({
    hue,
    label: `${from}+ ${format.unit('speed')}`,
  }));
  return renderCard({ title, legend }, renderSvg(title, SIZE, map));
}
