import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, type Hue } from '../../theme';
import type { Maybe } from '../../types/common';
import { clamp, isKnown } from '../../utils/numbers';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: Maybe<number>;
  /** Stands in for the percentage. */
  valueText?: string;
  hue?: Hue;
  /** A tick on the track, such as the charge limit. From 0 to 1. */
  mark?: Maybe<number>;
}

const percentOf = (share: number) => Math.round(clamp(share, 0, 1) * 100);

const ProgressBar = ({
  label,
  share,
  valueText,
  hue = 'green',
  mark,
}: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = isKnown(share) ? percentOf(share) : undefined;
  const known = percent !== undefined;
  const text =
    valueText ??
    (known ? `${percent} ${t('units.percent')}` : t('common.notAvailable'));
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={text}
    >
      <Row spread wrap>
        <Text variant="label" color="muted">
          {label}
        </Text>
        <Text
          variant={known ? 'pill' : 'label'}
          color={known ? 'accent' : 'muted'}
        >
          {text}
        </Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.track }]}>
        {known && (
          <View
            style={[
              styles.bar,
              { width: `${percent}%`, backgroundColor: colors[hue] },
            ]}
          />
        )}
        {isKnown(mark) && (
          <View
            style={[
              styles.mark,
              { left: `${percentOf(mark)}%`, backgroundColor: colors.text },
            ]}
          />
        )}
      </View>
    </Stack>
  );
};

export default ProgressBar;

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.full },
  mark: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    marginLeft: -2,
    borderRadius: 1,
  },
});
