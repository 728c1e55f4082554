import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import { SECOND } from '../../utils/clock';
import { Badge, Stack, Text } from '../common';
import { spokenAsOne } from '../common/figure';
import { BAR_TEXT } from '../frame/HeaderBar';
import type { ReplayProps } from './replayProps';

/** The time of day at the playhead, and the length of the gap that it is in. */
const ReplayClock = ({ open: { recording }, store }: ReplayProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat(recording.vin);
  const epochS = useStore(store, moment => Math.floor(moment.t / SECOND));
  const gapMs = useStore(store, ({ gap }) => (gap ? gap.toT - gap.fromT : 0));
  const time = format.timeWithSeconds(epochS * SECOND, recording.zone);
  // Digits differ in width. This hidden text keeps the pill's width as the seconds change.
  const sizingText = time.replace(/:\d\d(?!:)/, ':00');
  return (
    <Stack gap="xs" style={styles.stack}>
      <View
        {...spokenAsOne(t('replay.time'), time)}
        style={[styles.clock, { backgroundColor: colors.page }]}
      >
        <Text aria-hidden variant="pill" style={styles.sizing} {...BAR_TEXT}>
          {sizingText}
        </Text>
        <Text variant="pill" {...BAR_TEXT}>
          {time}
        </Text>
      </View>
      {gapMs > 0 && (
        <Badge
          tone="warning"
          label={t('detail.gap.title', {
            duration: format.duration(gapMs / SECOND),
          })}
        />
      )}
    </Stack>
  );
};

export default ReplayClock;

const styles = StyleSheet.create({
  stack: { alignItems: 'flex-start' },
  sizing: { height: 0, opacity: 0 },
  clock: {
    minHeight: 2 * space.lg,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.full,
  },
});
