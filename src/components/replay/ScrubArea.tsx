import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import type { Chart } from '../../analysis/geometry/chart';
import type { Playhead } from '../../hooks/usePlayback';
import { useSidewaysTouch } from '../../hooks/useSidewaysTouch';
import { useSize } from '../../hooks/useSize';
import { space } from '../../theme';
import Trace, { TRACE_HEIGHT } from './Trace';

/** With the page gutter, keeps the knob out of the system's back gesture at either edge. */
export const TRACE_INSET = space.xl;

interface Props {
  chart: Chart;
  playhead: Playhead;
}

/** Memoised with stable props, so that no render reconfigures the gesture during a drag. */
const ScrubArea = ({ chart, playhead }: Props) => {
  const { durationMs, position, isScrubbing, seekToSecond } = playhead;
  const { size, onLayout } = useSize();
  const width = size?.width ?? 1;
  // Rounded to physical pixels, so that most frames update no view of the trace.
  const pixelCount = PixelRatio.getPixelSizeForLayoutSize(width);
  const progress = useDerivedValue(
    () => Math.round((position.get() / durationMs) * pixelCount) / pixelCount,
  );
  const gesture = useSidewaysTouch(
    x => {
      'worklet';
      isScrubbing.set(true);
      seekToSecond(((x - TRACE_INSET) / width) * durationMs);
    },
    () => {
      'worklet';
      isScrubbing.set(false);
    },
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        <View onLayout={onLayout} style={styles.trace}>
          {size && <Trace chart={chart} width={width} progress={progress} />}
        </View>
      </View>
    </GestureDetector>
  );
};

export default memo(ScrubArea);

const styles = StyleSheet.create({
  area: { padding: TRACE_INSET, paddingTop: 0 },
  trace: { height: TRACE_HEIGHT },
});
