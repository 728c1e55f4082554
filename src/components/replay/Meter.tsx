import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, type Hue } from '../../theme';
import type { Maybe } from '../../types/common';

interface Props {
  value: Maybe<number>;
  min?: Maybe<number>;
  max: Maybe<number>;
  hue: Hue;
}

/** A bar that grows from zero, to the left for a negative value. */
const Meter = ({ value, min, max, hue }: Props) => {
  const { colors } = useTheme();
  const least = Math.min(min ?? 0, 0);
  const span = Math.max(max ?? 0, 0) - least || 1;
  const percent = (part: number) => `${(part / span) * 100}%` as const;
  const fill = {
    left: percent(Math.min(value ?? 0, 0) - least),
    width: percent(Math.abs(value ?? 0)),
    backgroundColor: colors[hue],
  };
  return (
    <View style={[styles.bar, { backgroundColor: colors.track }]}>
      <View style={[styles.bar, fill]} />
    </View>
  );
};

export default Meter;

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radius.full, overflow: 'hidden' },
});
