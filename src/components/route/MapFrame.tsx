import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Size } from '../../analysis/geometry/plane';
import { fitRegion, listPositions } from '../../analysis/geometry/route';
import { useNativeViews } from '../../hooks/useServices';
import { useSize } from '../../hooks/useSize';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme';
import type { MapContent } from '../../types/nativeViews';

interface Props {
  label: string;
  native: MapContent;
  /** Lets the system map pan and zoom. */
  interactive?: boolean;
  /** Our own drawing, for where the phone has no map. */
  children(size: Size): ReactNode;
  style: StyleProp<ViewStyle>;
}

const MapFrame = ({
  label,
  native,
  interactive = false,
  children,
  style,
}: Props) => {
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
      {Map ? (
        <Map
          {...native}
          region={fitRegion(listPositions(native))}
          interactive={interactive}
          dark={dark}
        />
      ) : (
        size && children(size)
      )}
    </View>
  );
};

export default MapFrame;

const styles = StyleSheet.create({
  frame: { borderRadius: radius.tile, overflow: 'hidden' },
});
