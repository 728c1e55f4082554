import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { opacity, radius, TOUCH } from '../../theme';
import { isKnown } from '../../utils/numbers';
import MeasureText from './MeasureText';
import { SLIDER_ACTIONS } from './range';
import Row from './Row';
import Text from './Text';
import { THUMB, useSlider, type SliderProps } from './useSlider';

const TRACK = 6;

const Slider = (props: SliderProps) => {
  const { label, note, min, max, format, disabled } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { shown, share, gesture, handlers } = useSlider(props);
  const filled = useAnimatedStyle(() => ({ width: `${share.get() * 100}%` }));
  // Without a value the thumb rests at the start, which must not read as the minimum.
  const color = isKnown(shown) ? colors.green : colors.track;
  const text = isKnown(shown) ? format(shown) : t('common.notAvailable');

  return (
    <View>
      <Row spread wrap aria-hidden>
        <Text variant="strong">
          {label}
          {!!note && <Text variant="label" color="muted">{`  ${note}`}</Text>}
        </Text>
        <MeasureText measure={text} />
      </Row>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // On iOS, role="slider" does not set the trait that VoiceOver adjusts by.
          accessibilityRole="adjustable"
          tabIndex={disabled ? -1 : 0}
          aria-label={label}
          accessibilityHint={note}
          aria-disabled={disabled}
          // Phones take only whole numbers here. The text carries the exact value.
          aria-valuemin={Math.round(min)}
          aria-valuemax={Math.round(max)}
          aria-valuenow={Math.round(shown ?? min)}
          aria-valuetext={text}
          accessibilityActions={SLIDER_ACTIONS}
          style={[styles.target, disabled && styles.disabled]}
          {...handlers}
        >
          <View style={[styles.track, { backgroundColor: colors.track }]}>
            <Animated.View
              style={[styles.fill, { backgroundColor: color }, filled]}
            >
              <View
                style={[
                  styles.thumb,
                  { backgroundColor: colors.onFill, borderColor: color },
                ]}
              />
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
};

export default Slider;

const styles = StyleSheet.create({
  target: {
    height: TOUCH,
    justifyContent: 'center',
  },
  disabled: { opacity: opacity.disabled },
  // The thumb's centre stops half its width short of each end.
  track: { paddingHorizontal: THUMB / 2, borderRadius: radius.full },
  fill: {
    boxSizing: 'content-box',
    height: TRACK,
    marginLeft: -THUMB / 2,
    paddingLeft: THUMB / 2,
    borderRadius: radius.full,
  },
  thumb: {
    position: 'absolute',
    top: (TRACK - THUMB) / 2,
    right: -THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderWidth: 4,
    borderRadius: radius.full,
  },
});
