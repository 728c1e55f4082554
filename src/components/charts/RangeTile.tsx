import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import type { Maybe } from '../../types/common';
import type { Measure } from '../../utils/format';
import { clamp, isKnown } from '../../utils/numbers';
import { MeasureText, Row, Text, Tile } from '../common';
import { spokenAsOne } from '../common/figure';

const STOPS = ['min', 'avg', 'max'] as const;

interface Props extends Record<(typeof STOPS)[number], Maybe<number>> {
  label: string;
  measure(value: Maybe<number>): Measure;
}

const POINTER = 14;
const LOW_TO_HIGH = ['green', 'yellow', 'red'] as const;

/** The least, average and greatest value, with the average marked on a bar. */
const RangeTile = ({ label, measure, ...values }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const { min, avg, max } = values;
  const share =
    isKnown(min) && isKnown(avg) && isKnown(max) && max > min
      ? clamp((avg - min) / (max - min), 0, 1)
      : null;

  return (
    <Tile label={label}>
      <View style={styles.bar}>
        {LOW_TO_HIGH.map(hue => (
          <View
            key={hue}
            style={[
              styles.part,
              { backgroundColor: colors[share === null ? 'track' : hue] },
            ]}
          />
        ))}
        {share !== null && (
          <View
            style={[
              styles.pointer,
              { left: `${share * 100}%` },
              { backgroundColor: colors.text, borderColor: colors.card },
            ]}
          />
        )}
      </View>
      <Row spread wrap>
        {STOPS.map(stop => {
          const name = t(`detail.range.${stop}`);
          const shown = measure(values[stop]);
          return (
            <View
              key={stop}
              {...spokenAsOne(`${label}, ${name}`, shown)}
              style={isLargeText ? styles.stacked : styles[stop]}
            >
              <Text variant="label" color="muted">
                {name}
              </Text>
              <MeasureText measure={shown} />
            </View>
          );
        })}
      </Row>
    </Tile>
  );
};

export default RangeTile;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: POINTER,
    marginVertical: space.xs / 2,
  },
  part: { flex: 1, height: 4, borderRadius: radius.full },
  pointer: {
    position: 'absolute',
    width: POINTER,
    height: POINTER,
    marginLeft: -POINTER / 2,
    borderWidth: 2,
    borderRadius: radius.full,
  },
  stacked: { width: '100%' },
  min: { alignItems: 'flex-start' },
  avg: { alignItems: 'center' },
  max: { alignItems: 'flex-end' },
});
