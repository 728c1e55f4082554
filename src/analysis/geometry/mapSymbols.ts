import type { Format } from '../../utils/format';
import { roundStep } from './axes';
import { type Size } from './plane';
import { METRES_PER_DEGREE, type Projection } from './route';

/** A round distance in the owner's units, drawn at least `least` pixels long. */
export function scaleBar(projection: Projection, format: Format, least = 40) {
  const metres = (least * METRES_PER_DEGREE) / projection.pixelsPerLat;
  const far = format.convert('distance', metres / 1000);
  const quantity = far > 0.5 ? 'distance' : 'length';
  const rough = far > 0.5 ? far : format.convert('length', metres);
  const length = roundStep(rough);
  return {
    pixels: (least * length) / rough,
    label: `${format.number(length)} ${format.unit(quantity)}`,
  };
}

/** SVG path data, with the origin at the bar's bottom left. */
export const buildScaleBarPath = (width: number): string =>
  `M0 -5V0H${width}V-5`;

/** SVG path data, above an origin at the baseline of its label. */
export const NORTH_ARROW_PATH = 'M0 -25L5 -12L0 -15L-5 -12Z';

/** SVG path data for grid lines `step` pixels apart, through the centre of the box. */
export function buildGridPath({ width, height }: Size, step: number): string {
  const listOffsets = (length: number) => {
    const first = (length / 2) % step;
    const count = Math.ceil((length - first) / step);
    return Array.from({ length: count }, (_, index) => first + index * step);
  };
  return [
    ...listOffsets(width).map(x => `M${x} 0V${height}`),
    ...listOffsets(height).map(y => `M0 ${y}H${width}`),
  ].join('');
}
