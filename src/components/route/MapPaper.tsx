import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import {
  buildGridPath,
  buildScaleBarPath,
  NORTH_ARROW_PATH,
} from '../../analysis/geometry/mapSymbols';
import type { Size } from '../../analysis/geometry/plane';
import { useTheme } from '../../hooks/useTheme';
import { fonts, space, typeScale } from '../../theme';

interface Props extends Size {
  scale: { pixels: number; label: string };
  children: ReactNode;
}

/** The ground of our own map: a grid as wide as its scale bar, and a north arrow. */
const MapPaper = ({ width, height, scale, children }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <G
        fill={colors.muted}
        fontFamily={fonts.medium}
        fontSize={typeScale.tiny.fontSize}
      >
        <Path
          d={buildGridPath({ width, height }, scale.pixels)}
          stroke={colors.track}
          strokeOpacity={0.5}
        />
        {children}
        <G transform={`translate(${space.md} ${height - space.md})`}>
          <Path
            d={buildScaleBarPath(scale.pixels)}
            fill="none"
            stroke={colors.muted}
            strokeWidth={1.5}
          />
          <SvgText y={-9}>{scale.label}</SvgText>
        </G>
        <G transform={`translate(${width - space.xl} ${height - space.md})`}>
          <Path d={NORTH_ARROW_PATH} />
          <SvgText textAnchor="middle">{t('detail.map.north')}</SvgText>
        </G>
      </G>
    </Svg>
  );
};

export default MapPaper;
