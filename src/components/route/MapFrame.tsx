import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Size } from '../../analysis/geometry/plane';
import { useNativeViews } from '../../hooks/useServices';
import { useSize } from '../../hooks/useSize';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme';
import type { MapProps } from '../../types/nativeViews';

interface Props {
  label: string;
  native: Omit<MapProps, 'dark'>;
  /** Our own drawing, for where the phone has no map. */
  children(size: Size): ReactNode;
  style: StyleProp<ViewStyle>;
}

const MapFrame = ({ label, native, children, style }: Props) => {
  const { Map } = useNativeViews();
  const { colors, dark } = useTheme();
  const { size, onLayout } = useSize();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      style={[styles.frame, { backgroundColor: colors.card }, style]}
    >
      {Map ? <Map {...native} dark={dark} /> : size && children(size)}
    </View>
  );
};

export default MapFrame;

const styles = StyleSheet.create({
  frame: { borderRadius: radius.tile, overflow: 'hidden' },
});
