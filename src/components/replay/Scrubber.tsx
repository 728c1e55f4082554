import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';
import { useStore } from 'zustand';
import { chartsOf } from '../../analysis/recordingCharts';
import { useFormat } from '../../hooks/useFormat';
import type { Playback } from '../../hooks/usePlayback';
import { SECOND } from '../../utils/clock';
import { Row, Text } from '../common';
import { DIRECTIONS, SLIDER_ACTIONS } from '../common/range';
import type { ReplayProps } from './replayProps';
import ScrubArea, { TRACE_INSET } from './ScrubArea';

interface Props extends ReplayProps {
  playback: Playback;
}

/** The number of key presses, or screen reader swipes, from start to end. */
const STEP_COUNT = 50;

const Scrubber = ({ open, store, playback: { playhead, seekBy } }: Props) => {
  const { durationMs } = playhead;
  const startT = open.stats.fromT ?? 0;
  const { t } = useTranslation();
  const format = useFormat(open.recording.vin);
  const [chart] = useMemo(() => chartsOf(open, format, t), [open, format, t]);
  const elapsedS = useStore(store, moment =>
    Math.floor((moment.t - startT) / SECOND),
  );
  const elapsed = format.stopwatch(elapsedS * SECOND);
  const total = format.stopwatch(durationMs);

  const handleStep = (keyOrAction: string) => {
    const direction = DIRECTIONS[keyOrAction];
    if (direction) {
      seekBy(direction * Math.max(durationMs / STEP_COUNT, SECOND));
    }
  };
  const keyboardProps = {
    onKeyDown: (event: NativeSyntheticEvent<{ key: string }>) =>
      handleStep(event.nativeEvent.key),
  };

  return (
    <View
      accessible
      // On iOS, `role="slider"` does not set the trait that lets VoiceOver adjust it.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={t('replay.timeline')}
      aria-valuemin={0}
      aria-valuemax={Math.floor(durationMs / SECOND)}
      aria-valuenow={elapsedS}
      aria-valuetext={t('replay.elapsed', { elapsed, total })}
      accessibilityActions={SLIDER_ACTIONS}
      onAccessibilityAction={event => handleStep(event.nativeEvent.actionName)}
      {...keyboardProps}
    >
      <ScrubArea chart={chart} playhead={playhead} />
      <Row spread style={styles.times}>
        <Text variant="pill">{elapsed}</Text>
        <Text variant="pill" color="muted">
          {total}
        </Text>
      </Row>
    </View>
  );
};

export default Scrubber;

const styles = StyleSheet.create({
  // Overlaps the scrub area, so that a finger just under the knob still drags it.
  times: {
    marginTop: -TRACE_INSET / 2,
    marginHorizontal: TRACE_INSET,
    pointerEvents: 'none',
  },
});
