import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import type { MapProps } from '../types/nativeViews';

const AnimatedMarker = Animated.createAnimatedComponent(Marker);

const CENTRE = { x: 0.5, y: 0.5 };
const ORIGIN = { latitude: 0, longitude: 0 };

/** Google Maps rotates the marker by `rotation`. Apple Maps ignores that prop. */
const rotatesContent = Platform.OS === 'ios';

const MovingMarker = ({ pose, content }: NonNullable<MapProps['marker']>) => {
  const animatedProps = useAnimatedProps(() => {
    const current = pose.get();
    return {
      coordinate: current
        ? { latitude: current.lat, longitude: current.lon }
        : ORIGIN,
      opacity: current ? 1 : 0,
      rotation: current?.headingDeg ?? 0,
    };
  });
  const rotationStyle = useAnimatedStyle(() => {
    const degrees = rotatesContent ? (pose.get()?.headingDeg ?? 0) : 0;
    return { transform: [{ rotate: `${degrees}deg` }] };
  });

  return (
    <AnimatedMarker
      flat
      zIndex={1}
      anchor={CENTRE}
      coordinate={ORIGIN}
      animatedProps={animatedProps}
    >
      <Animated.View style={rotationStyle}>{content}</Animated.View>
    </AnimatedMarker>
  );
};

export default MovingMarker;
