import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { pathThrough, type Point } from '../../analysis/geometry/plane';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import { radians } from '../../utils/geo';
import { clamp, isKnown } from '../../utils/numbers';
import { Icon, MeasureText, Text } from '../common';
import { spokenAsOne } from '../common/figure';
import type { ReplayProps } from './replayProps';

const SWEEP_DEG = 270;
const ARC_RADIUS = 44;

function getArcPoint(percent: number, distance = ARC_RADIUS): Point {
  const angle = radians((percent / 100 - 0.5) * SWEEP_DEG);
  return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
}

/** SVG path data along the dial, which is open at the bottom. */
function buildArc(fromPercent: number, toPercent: number): string {
  const [from, to] = [getArcPoint(fromPercent), getArcPoint(toPercent)];
  const isLarge = ((toPercent - fromPercent) / 100) * SWEEP_DEG > 180;
  return `M${from.x} ${from.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 ${Number(isLarge)} 1 ${to.x} ${to.y}`;
}

/** One tick for every 10 %. */
const TICKS = Array.from({ length: 11 }, (_, index) =>
  pathThrough([36, 38.5].map(distance => getArcPoint(index * 10, distance))),
).join('');

/** The battery level of a charge, or the distance covered of a drive with no position. */
const Dial = ({ open: { recording, stats }, store }: ReplayProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat(recording.vin);
  const isDrive = recording.kind === 'drive';
  const percent = useStore(store, ({ soFar, values }) =>
    isDrive
      ? Math.round(
          ((soFar.distanceKm ?? NaN) / (stats.distanceKm ?? NaN)) * 100,
        )
      : values.soc,
  );
  const label = t(isDrive ? 'replay.driven' : 'replay.values.soc');
  const caption = isDrive
    ? t('replay.noPosition')
    : t('replay.chargeSpan', {
        from: format.text('percent', stats.socStart),
        to: format.text('percent', stats.socEnd),
      });
  const text = format.text('percent', percent);
  const level = clamp(percent ?? 0, 0, 100);
  const startLevel = isDrive ? 0 : Math.min(stats.socStart ?? 0, level);
  const knob = getArcPoint(level);

  return (
    <View
      {...spokenAsOne(label, text, caption)}
      style={[styles.background, { backgroundColor: colors.card }]}
    >
      <View style={styles.dial}>
        <Svg
          style={StyleSheet.absoluteFill}
          width="100%"
          height="100%"
          viewBox="-50 -50 100 88"
        >
          <G fill="none" strokeWidth={6} strokeLinecap="round">
            <Path d={TICKS} stroke={colors.outline} strokeWidth={0.5} />
            <Path d={buildArc(0, 100)} stroke={colors.track} />
            {isKnown(percent) && (
              <G stroke={colors.green}>
                <Path d={buildArc(0, startLevel)} strokeOpacity={0.35} />
                <Path d={buildArc(startLevel, level)} />
                <Circle
                  cx={knob.x}
                  cy={knob.y}
                  r={3.5}
                  fill={colors.onFill}
                  strokeWidth={2}
                />
              </G>
            )}
          </G>
        </Svg>
        <View style={styles.reading}>
          <Icon name={isDrive ? 'route' : 'bolt'} size={16} color="green" />
          <MeasureText variant="reading" measure={text} />
          <Text variant="label" color="muted">
            {label}
          </Text>
        </View>
      </View>
      <Text variant="label" color="muted" center>
        {caption}
      </Text>
    </View>
  );
};

export default Dial;

const styles = StyleSheet.create({
  background: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: 2 * space.xl,
    paddingBottom: space.md,
    borderRadius: radius.tile,
  },
  dial: {
    flexGrow: 1,
    minHeight: 140,
    maxHeight: 240,
    justifyContent: 'center',
  },
  reading: { alignItems: 'center', marginTop: space.xl },
});
