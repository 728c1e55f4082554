import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Circle, G, Text as SvgText } from 'react-native-svg';
import { scaleBar } from '../../analysis/geometry/mapSymbols';
import type { Size } from '../../analysis/geometry/plane';
import { fitProjection } from '../../analysis/geometry/route';
import { formatPosition } from '../../analysis/places/labels';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme';
import type { Maybe, Position } from '../../types/common';
import { isKnown } from '../../utils/numbers';
import CarMark from './CarMark';
import MapFrame from './MapFrame';
import MapPaper from './MapPaper';

interface Props {
  position: Position;
  headingDeg?: Maybe<number>;
  vin?: string;
}

const RINGS = [40, 64, 96];

/** Where a car stands. */
const PositionMap = ({ position, headingDeg, vin }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat(vin);
  const { lat, lon } = position;
  const place = formatPosition(t, format, position);

  const drawn = (size: Size) => {
    const projection = fitProjection([position], size, 0);
    const { x, y } = projection.centre;
    return (
      <MapPaper {...size} scale={scaleBar(projection, format)}>
        <G transform={`translate(${x} ${y}) rotate(${headingDeg ?? 0})`}>
          {RINGS.map(r => (
            <Circle key={r} r={r} fill={colors.green} fillOpacity={0.06} />
          ))}
          <CarMark pointing={isKnown(headingDeg)} />
        </G>
        <SvgText x={space.md} y={space.xl}>
          {place}
        </SvgText>
      </MapPaper>
    );
  };

  return (
    <MapFrame
      label={t('detail.map.position', { place })}
      native={{
        lines: [],
        pins: [{ lat, lon, label: place, color: colors.green }],
      }}
      style={styles.map}
    >
      {drawn}
    </MapFrame>
  );
};

export default memo(PositionMap);

const styles = StyleSheet.create({ map: { height: 168 } });
