import { memo } from 'react';
import { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { scaleBar } from '../../analysis/geometry/mapSymbols';
import {
  layoutPinLabels,
  PIN_LABEL_SIZE,
} from '../../analysis/geometry/pinLabels';
import type { Size } from '../../analysis/geometry/plane';
import {
  fitProjection,
  listPositions,
  project,
  routePath,
} from '../../analysis/geometry/route';
import { useTheme } from '../../hooks/useTheme';
import type { MapContent } from '../../types/nativeViews';
import type { Format } from '../../utils/format';
import MapPaper from './MapPaper';
import MovingMark from './MovingMark';

interface Props extends MapContent {
  size: Size;
  format: Format;
}

/** Keeps the route clear of the clock and the scale bar. */
const MARGIN = 48;

/** Draws what the phone's map would, with no ground under it. */
const DrawnRoute = ({ lines, pins, marker, size, format }: Props) => {
  const { colors } = useTheme();
  const positions = listPositions({ lines, pins });
  const projection = fitProjection(positions, size, MARGIN);
  const pathOf = (some: typeof lines) =>
    some.map(line => routePath(projection, line.points)).join('');
  const driven = lines.filter(line => !line.dashed);
  const labelledPins = layoutPinLabels(
    pins.map(pin => ({ ...pin, ...project(projection, pin) })),
    positions.map(position => project(projection, position)),
    size,
  );

  return (
    <>
      <MapPaper {...size} scale={scaleBar(projection, format)}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={pathOf(driven)} stroke={colors.page} strokeWidth={9} />
          <Path
            d={pathOf(lines.filter(line => line.dashed))}
            stroke={colors.muted}
            strokeWidth={2}
            strokeDasharray="1 6"
          />
          {[...new Set(driven.map(line => line.color))].map(color => (
            <Path
              key={color}
              d={pathOf(driven.filter(line => line.color === color))}
              stroke={color}
              strokeWidth={4}
            />
          ))}
        </G>
        {labelledPins.map(({ x, y, color, label, labelCentre }) => (
          <G key={label}>
            <Circle
              cx={x}
              cy={y}
              r={6}
              fill={colors.onFill}
              stroke={color}
              strokeWidth={4}
            />
            <Rect
              {...PIN_LABEL_SIZE}
              x={labelCentre.x - PIN_LABEL_SIZE.width / 2}
              y={labelCentre.y - PIN_LABEL_SIZE.height / 2}
              rx={PIN_LABEL_SIZE.height / 2}
              fill={colors.text}
            />
            <SvgText
              x={labelCentre.x}
              y={labelCentre.y + 4}
              textAnchor="middle"
              fill={colors.page}
            >
              {label}
            </SvgText>
          </G>
        ))}
      </MapPaper>
      {marker && <MovingMark pose={marker.pose} projection={projection} />}
    </>
  );
};

export default memo(DrawnRoute);
