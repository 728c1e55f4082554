import { Platform, StyleSheet } from 'react-native';
import { Marker } from 'react-native-maps';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { MapProps } from '../types/nativeViews';

const AnimatedMarker = Animated.createAnimatedComponent(Marker);

const CENTRE = { x: 0.5, y: 0.5 };
const NOWHERE = { latitude: 0, longitude: 0 };

/** Google's map turns a marker itself. On Apple's, its content has to turn. */
const turnsContent = Platform.OS === 'ios';

const MovingMarker = ({ pose, color }: NonNullable<MapProps['marker']>) => {
  const place = useAnimatedProps(() => {
    const now = pose.get();
    return {
      coordinate: now ? { latitude: now.lat, longitude: now.lon } : NOWHERE,
      opacity: now ? 1 : 0,
      rotation: now?.headingDeg ?? 0,
    };
  });
  const turn = useAnimatedStyle(() => {
    const degrees = turnsContent ? (pose.get()?.headingDeg ?? 0) : 0;
    return { transform: [{ rotate: `${degrees}deg` }] };
  });

  return (
    <AnimatedMarker
      flat
      anchor={CENTRE}
      coordinate={NOWHERE}
      animatedProps={place}
    >
      <Animated.View style={[styles.arrow, turn]}>
        <Svg viewBox="0 0 32 32">
          <Path d="M16 3 26 27 16 21 6 27Z" fill={color} />
        </Svg>
      </Animated.View>
    </AnimatedMarker>
  );
};

const styles = StyleSheet.create({ arrow: { width: 32, height: 32 } });

export default MovingMarker;
