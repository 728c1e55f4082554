import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { project, type Projection } from '../../analysis/geometry/route';
import type { Pose } from '../../types/nativeViews';
import CarMark, { CAR_MARK_SIZE as SIZE } from './CarMark';

interface Props {
  pose: SharedValue<Pose | null>;
  projection: Projection;
}

const MovingMark = ({ pose, projection }: Props) => {
  const placed = useAnimatedStyle(() => {
    const now = pose.get();
    const { x, y } = project(projection, now ?? projection.middle);
    return {
      opacity: now ? 1 : 0,
      transform: [
        { translateX: x },
        { translateY: y },
        { rotate: `${now?.headingDeg ?? 0}deg` },
      ],
    };
  });
  return (
    <Animated.View testID="car-mark" style={[styles.mark, placed]}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
      >
        <CarMark pointing />
      </Svg>
    </Animated.View>
  );
};

export default MovingMark;

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: -SIZE / 2, left: -SIZE / 2 },
});
