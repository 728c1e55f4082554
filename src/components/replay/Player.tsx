import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/useCramped';
import { useGapSkip } from '../../hooks/useGapSkip';
import type { Playback } from '../../hooks/usePlayback';
import { SECOND } from '../../utils/clock';
import { FilterPills, IconButton, Row, Stack } from '../common';
import type { ReplayProps } from './replayProps';
import Scrubber from './Scrubber';

/** A charge can last all night, which takes half an hour at 16×. */
const RATES = { drive: [1, 4, 16], charge: [1, 4, 16, 64] };

const STEP_SECONDS = 10;

interface Props extends ReplayProps {
  playback: Playback;
}

const Player = ({ open, store, playback }: Props) => {
  const { playing, play, pause, seekBy, rate, setRate } = playback;
  const { kind } = open.recording;
  const { t } = useTranslation();
  const hasStepButtons = !useCramped() && kind === 'drive';
  useGapSkip(store, playback, open.stats.fromT ?? 0);

  return (
    <Stack gap="xs">
      <Scrubber open={open} store={store} playback={playback} />
      <Row>
        <View style={styles.buttons}>
          {hasStepButtons && (
            <IconButton
              icon="rotate-left"
              label={t('replay.stepBack', { count: STEP_SECONDS })}
              onPress={() => seekBy(-STEP_SECONDS * SECOND)}
            />
          )}
          <IconButton
            large
            variant="primary"
            icon={playing ? 'pause' : 'play'}
            label={t(playing ? 'replay.pause' : 'replay.play')}
            onPress={playing ? pause : play}
          />
          {hasStepButtons && (
            <IconButton
              icon="rotate-right"
              label={t('replay.stepForward', { count: STEP_SECONDS })}
              onPress={() => seekBy(STEP_SECONDS * SECOND)}
            />
          )}
        </View>
        <View style={styles.rates}>
          <FilterPills
            fill
            label={t('replay.rate')}
            options={RATES[kind].map(value => ({
              value,
              label: t('replay.times', { rate: value }),
            }))}
            value={rate}
            onChange={setRate}
          />
        </View>
      </Row>
    </Stack>
  );
};

export default Player;

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center' },
  rates: { flex: 1 },
});
