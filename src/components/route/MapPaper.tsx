import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import type { Size } from '../../analysis/geometry/plane';
import { useTheme } from '../../hooks/useTheme';
import { fonts, space, typeScale } from '../../theme';

interface Props extends Size {
  scale: { pixels: number; label: string };
  children: ReactNode;
}

/** Where lines fall that are `step` apart and pass through the middle. */
function gridLines(length: number, step: number): number[] {
  const first = (length / 2) % step;
  const count = Math.ceil((length - first) / step);
  return Array.from({ length: count }, (_, n) => first + n * step);
}

/** The ground of our own map: a grid as wide as its scale bar, and a north arrow. */
const MapPaper = ({ width, height, scale, children }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const grid = [
    ...gridLines(width, scale.pixels).map(x => `M${x} 0V${height}`),
    ...gridLines(height, scale.pixels).map(y => `M0 ${y}H${width}`),
  ];
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <G
        fill={colors.muted}
        fontFamily={fonts.medium}
        fontSize={typeScale.tiny.fontSize}
      >
        <Path d={grid.join('')} stroke={colors.track} strokeOpacity={0.5} />
        {children}
        <G transform={`translate(${space.md} ${height - space.md})`}>
          <Path
            d={`M0 -5V0H${scale.pixels}V-5`}
            fill="none"
            stroke={colors.muted}
            strokeWidth={1.5}
          />
          <SvgText y={-9}>{scale.label}</SvgText>
        </G>
        <G transform={`translate(${width - space.xl} ${height - space.md})`}>
          <Path d="M0 -25L5 -12L0 -15L-5 -12Z" />
          <SvgText textAnchor="middle">{t('detail.map.north')}</SvgText>
        </G>
      </G>
    </Svg>
  );
};

export default MapPaper;
