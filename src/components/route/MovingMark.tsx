import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { project, type Projection } from '../../analysis/geometry/route';
import type { Pose } from '../../types/nativeViews';
import { CAR_MARK_SIZE as SIZE } from './CarMark';
import CarMarker from './CarMarker';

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
      <CarMarker />
    </Animated.View>
  );
};

export default MovingMark;

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: -SIZE / 2, left: -SIZE / 2 },
});
