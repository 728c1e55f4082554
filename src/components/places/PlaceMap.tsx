import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { scaleBar } from '../../analysis/geometry/mapSymbols';
import type { Size } from '../../analysis/geometry/plane';
import { fitProjection, routePath } from '../../analysis/geometry/route';
import { buildCircle } from '../../analysis/places/circle';
import { formatPosition } from '../../analysis/places/labels';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme';
import type { Position } from '../../types/common';
import MapFrame from '../route/MapFrame';
import MapPaper from '../route/MapPaper';

/** Below this radius the scale is fixed, so that the circle visibly changes size. */
const MIN_FRAMED_RADIUS_M = 250;

interface Props {
  centre: Position;
  radiusM: number;
}

const PlaceMap = ({ centre, radiusM }: Props) => {
  const { t } = useTranslation();
  const color = useTheme().colors.green;
  const format = useFormat();
  const outline = buildCircle(centre, radiusM);
  const position = formatPosition(t, format, centre);

  const renderDrawing = (size: Size) => {
    const framed = buildCircle(centre, Math.max(radiusM, MIN_FRAMED_RADIUS_M));
    const projection = fitProjection(framed, size, space.md);
    return (
      <MapPaper {...size} scale={scaleBar(projection, format)}>
        <Path
          d={routePath(projection, outline)}
          fill={color}
          fillOpacity={0.16}
          stroke={color}
          strokeWidth={2}
        />
        <Circle
          cx={projection.centre.x}
          cy={projection.centre.y}
          r={4}
          fill={color}
        />
      </MapPaper>
    );
  };

  return (
    <MapFrame
      label={t('places.editor.map', {
        radius: format.text('length', radiusM),
        position,
      })}
      native={{
        lines: [{ points: outline, color }],
        pins: [{ lat: centre.lat, lon: centre.lon, label: position, color }],
      }}
      style={styles.map}
    >
      {renderDrawing}
    </MapFrame>
  );
};

export default memo(PlaceMap);

const styles = StyleSheet.create({ map: { height: 190 } });
