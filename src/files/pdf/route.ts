import {
  buildGridPath,
  buildScaleBarPath,
  NORTH_ARROW_PATH,
  scaleBar,
} from '../../analysis/geometry/mapSymbols';
import {
  layoutPinLabels,
  PIN_LABEL_SIZE,
} from '../../analysis/geometry/pinLabels';
import type { Point } from '../../analysis/geometry/plane';
import {
  fitProjection,
  project,
  routePath,
  type RoutePoint,
} from '../../analysis/geometry/route';
import { routeLines, speedLegend } from '../../analysis/geometry/routeLines';
import { i18n } from '../../locales';
import { light as colors, space } from '../../theme';
import type { Format } from '../../utils/format';
import { markup, type Markup } from '../markup';
import { CARD_WIDTH, renderCard, renderSvg } from './card';

const SIZE = { width: CARD_WIDTH.full, height: 380 };

/** Keeps the route and its labels clear of the scale bar. */
const MARGIN = 44;

interface Pin extends Point {
  label: string;
  labelCentre: Point;
  color: string;
}

const renderPin = ({ x, y, color, label, labelCentre }: Pin) => markup`
  <circle cx="${x}" cy="${y}" r="5" fill="${colors.onFill}" stroke="${color}" stroke-width="3"/>
  <g transform="translate(${labelCentre.x} ${labelCentre.y})">
    <rect x="${-PIN_LABEL_SIZE.width / 2}" y="${-PIN_LABEL_SIZE.height / 2}" width="${PIN_LABEL_SIZE.width}" height="${PIN_LABEL_SIZE.height}" rx="${PIN_LABEL_SIZE.height / 2}" fill="${colors.text}"/>
    <text y="3.5" text-anchor="middle" fill="${colors.page}">${label}</text>
  </g>`;

const renderScale = ({ pixels, label }: ReturnType<typeof scaleBar>) => markup`
  <g transform="translate(${space.md} ${SIZE.height - space.md})">
    <path d="${buildScaleBarPath(pixels)}" fill="none" stroke="${colors.muted}" stroke-width="1.5"/>
    <text y="-9">${label}</text>
  </g>
  <g transform="translate(${SIZE.width - space.xl} ${SIZE.height - space.md})">
    <path d="${NORTH_ARROW_PATH}"/>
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
  const pins = layoutPinLabels(
    [
      {
        ...project(projection, first),
        label: i18n.t('detail.map.start'),
        color: colors.green,
      },
      {
        ...project(projection, last),
        label: i18n.t('detail.map.end'),
        color: colors.red,
      },
    ],
    route.map(position => project(projection, position)),
    SIZE,
  );
  const scale = scaleBar(projection, format);
  const map = markup`
    <rect width="${SIZE.width}" height="${SIZE.height}" rx="${space.sm}" fill="${colors.card}"/>
    <path d="${buildGridPath(SIZE, scale.pixels)}" stroke="${colors.page}" stroke-opacity="0.7"/>
    <g fill="none" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round">${lines}</g>
    ${pins.map(renderPin)}
    ${renderScale(scale)}`;

  const legend = speedLegend(format.units).map(({ hue, from }) => ({
    hue,
    label: `${from}+ ${format.unit('speed')}`,
  }));
  return renderCard({ title, legend }, renderSvg(title, SIZE, map));
}
