import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import { SECOND } from '../../utils/clock';
import { Badge, Stack } from '../common';
import { spokenAsOne } from '../common/figure';
import type { ReplayProps } from './replayProps';
import SteadyText from './SteadyText';

/** The time of day at the playhead, and the length of the gap that it is in. */
const ReplayClock = ({ open: { recording }, store }: ReplayProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat(recording.vin);
  const epochS = useStore(store, moment => Math.floor(moment.t / SECOND));
  const gapMs = useStore(store, ({ gap }) => (gap ? gap.toT - gap.fromT : 0));
  const time = format.timeWithSeconds(epochS * SECOND, recording.zone);
  return (
    <Stack gap="xs" style={styles.stack}>
      <View
        {...spokenAsOne(t('replay.time'), time)}
        style={[styles.clock, { backgroundColor: colors.page }]}
      >
        <SteadyText variant="pill">{time}</SteadyText>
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
  clock: {
    minHeight: 2 * space.lg,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.full,
  },
});
