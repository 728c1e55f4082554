import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeSyntheticEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Chart } from '../../analysis/geometry/chart';
import type { Playback } from '../../hooks/usePlayback';
import { useSidewaysTouch } from '../../hooks/useSidewaysTouch';
import { useSize } from '../../hooks/useSize';
import { SECOND } from '../../utils/clock';
import type { Format } from '../../utils/format';
import { Row, Text } from '../common';
import { DIRECTIONS, SLIDER_ACTIONS } from '../common/range';
import SteadyText from './SteadyText';
import Trace, { KNOB, TRACE_HEIGHT } from './Trace';

interface Props {
  playback: Playback;
  /** Of the moment that is shown. */
  elapsedMs: number;
  chart: Chart;
  format: Format;
}

/** How many presses of a key, or swipes of a screen reader, cross the whole. */
const NUDGES = 50;

const Scrubber = ({ playback, elapsedMs, chart, format }: Props) => {
  const { length, position, seek, hold } = playback;
  const { t } = useTranslation();
  const { size, onLayout } = useSize();
  const width = size?.width ?? 1;
  const share = useDerivedValue(() => position.get() / length);
  const elapsed = format.stopwatch(elapsedMs);
  const total = format.stopwatch(length);

  const gesture = useSidewaysTouch(
    x => {
      'worklet';
      seek(((x - KNOB / 2) / width) * length);
      scheduleOnRN(hold, true);
    },
    () => {
      'worklet';
      scheduleOnRN(hold, false);
    },
  );
  const nudge = (name: string) => {
    const direction = DIRECTIONS[name];
    if (direction) {
      seek(position.get() + direction * Math.max(length / NUDGES, SECOND));
      hold(false);
    }
  };
  const keys = {
    onKeyDown: (event: NativeSyntheticEvent<{ key: string }>) =>
      nudge(event.nativeEvent.key),
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={t('replay.timeline')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(length / SECOND)}
        aria-valuenow={Math.floor(elapsedMs / SECOND)}
        aria-valuetext={t('replay.elapsed', { elapsed, total })}
        accessibilityActions={SLIDER_ACTIONS}
        onAccessibilityAction={event => nudge(event.nativeEvent.actionName)}
        {...keys}
      >
        <View onLayout={onLayout} style={styles.trace}>
          {size && <Trace chart={chart} width={width} share={share} />}
        </View>
        <Row spread style={styles.times}>
          <SteadyText variant="pill">{elapsed}</SteadyText>
          <Text variant="pill" color="muted">
            {total}
          </Text>
        </Row>
      </View>
    </GestureDetector>
  );
};

export default Scrubber;

const styles = StyleSheet.create({
  trace: { height: TRACE_HEIGHT, marginHorizontal: KNOB / 2 },
  times: { margin: KNOB / 2, marginBottom: 0 },
});
