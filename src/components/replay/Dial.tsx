import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import type { Maybe } from '../../types/common';
import type { Format } from '../../utils/format';
import { radians } from '../../utils/geo';
import { isKnown } from '../../utils/numbers';
import { Icon, MeasureText, Text, type IconName } from '../common';
import { spokenAsOne } from '../common/figure';
import SteadyText from './SteadyText';

interface Props {
  label: string;
  icon: IconName;
  /** Where the arc stood at the start. */
  from: Maybe<number>;
  percent: Maybe<number>;
  format: Format;
}

const SWEEP_DEG = 270;

/** Along a circle of radius 44, open at the bottom. */
function arc(fromPercent: number, toPercent: number): string {
  const at = (percent: number) => {
    const angle = radians((percent / 100 - 0.5) * SWEEP_DEG);
    return `${44 * Math.sin(angle)} ${-44 * Math.cos(angle)}`;
  };
  const long = ((toPercent - fromPercent) / 100) * SWEEP_DEG > 180;
  return `M${at(fromPercent)}A44 44 0 ${Number(long)} 1 ${at(toPercent)}`;
}

/** Takes the map's place where nothing moves on one. */
const Dial = ({ label, icon, from, percent, format }: Props) => {
  const { colors } = useTheme();
  const text = format.text('percent', percent);
  const now = percent ?? 0;
  const start = Math.min(from ?? 0, now);
  return (
    <View
      {...spokenAsOne(label, text)}
      style={[styles.ground, { backgroundColor: colors.card }]}
    >
      <View style={styles.dial}>
        <Svg width="100%" height="100%" viewBox="-50 -50 100 92">
          <G fill="none" strokeWidth={6} strokeLinecap="round">
            <Path d={arc(0, 100)} stroke={colors.track} />
            <Path d={arc(0, start)} stroke={colors.grey} />
            <Path d={arc(start, now)} stroke={colors.green} />
          </G>
        </Svg>
      </View>
      <Icon name={icon} color="green" />
      {isKnown(percent) ? (
        <SteadyText variant="reading">{text}</SteadyText>
      ) : (
        <MeasureText variant="reading" measure={text} />
      )}
      <Text variant="label" color="muted">
        {label}
      </Text>
    </View>
  );
};

export default memo(Dial);

const styles = StyleSheet.create({
  ground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.xxl,
    borderRadius: radius.tile,
  },
  dial: { position: 'absolute', width: '70%', height: '70%' },
});
