import { memo, useMemo } from 'react';
import { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import type { Size } from '../../analysis/geometry/plane';
import {
  fitProjection,
  project,
  routePath,
  scaleBar,
} from '../../analysis/geometry/route';
import { useTheme } from '../../hooks/useTheme';
import type { MapProps } from '../../types/nativeViews';
import type { Format } from '../../utils/format';
import MapPaper from './MapPaper';
import MovingMark from './MovingMark';

interface Props extends Omit<MapProps, 'dark'> {
  size: Size;
  format: Format;
}

/** Leaves room for a pin's label. */
const MARGIN = 40;

/** Draws what the phone's map would, with no ground under it. */
const DrawnRoute = ({ lines, pins, marker, size, format }: Props) => {
  const { colors } = useTheme();
  const projection = useMemo(() => {
    const positions = [...pins, ...lines.flatMap(line => line.points)];
    return fitProjection(positions, size, MARGIN);
  }, [lines, pins, size]);
  const pathOf = (some: typeof lines) =>
    some.map(line => routePath(projection, line.points)).join('');
  const driven = lines.filter(line => !line.dashed);
  const placed = pins.map(pin => ({ ...pin, ...project(projection, pin) }));
  const highest = [...placed].sort((a, b) => a.y - b.y)[0];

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
        {placed.map(pin => (
          <G key={pin.label} transform={`translate(${pin.x} ${pin.y})`}>
            <Circle
              r={6}
              fill={colors.onFill}
              stroke={pin.color}
              strokeWidth={4}
            />
            <G transform={`translate(0 ${pin === highest ? -22 : 22})`}>
              <Rect
                x={-22}
                y={-10}
                width={44}
                height={20}
                rx={10}
                fill={colors.text}
              />
              <SvgText y={4} textAnchor="middle" fill={colors.page}>
                {pin.label}
              </SvgText>
            </G>
          </G>
        ))}
      </MapPaper>
      {marker && <MovingMark pose={marker.pose} projection={projection} />}
    </>
  );
};

export default memo(DrawnRoute);
