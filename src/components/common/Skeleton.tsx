import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { space } from '../../theme';
import { useSurface } from './useSurface';

const ROW_COUNT = 3;

const Skeleton = () => {
  const { t } = useTranslation();
  const tile = useSurface('tile');
  const opacity = useSharedValue(0.4);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: 800 }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.rows, { opacity }]}
    >
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={[tile, styles.row]} />
      ))}
    </Animated.View>
  );
};

export default Skeleton;

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  row: { height: 96 },
});
