import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSize } from '../../hooks/useSize';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import { useModalLayer } from './modalStack';

const WIDTH_FRACTION = 0.88;
const MAX_WIDTH = 420;

interface Props {
  onDismiss(): void;
  children: ReactElement;
}

/** A dialog's backdrop and surface, sized to the space that the keyboard leaves. */
const DialogSheet = ({ onDismiss, children }: Props) => {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const layerProps = useModalLayer();
  const windowSize = useWindowDimensions();
  const { size = windowSize, onLayout } = useSize();

  // In points: on iOS, Paper applies `maxWidth` and `maxHeight` to an inner view only,
  // where a percentage is relative to the dialog itself.
  const bounds = {
    width: Math.min(size.width * WIDTH_FRACTION, MAX_WIDTH),
    maxHeight: size.height - top - bottom - 2 * space.md,
  };

  return (
    <Portal>
      <View style={StyleSheet.absoluteFill} onLayout={onLayout} {...layerProps}>
        <PaperDialog
          visible
          onDismiss={onDismiss}
          style={[styles.sheet, bounds, { borderColor: colors.tileBorder }]}
        >
          {children}
        </PaperDialog>
      </View>
    </Portal>
  );
};

export default DialogSheet;

const styles = StyleSheet.create({
  sheet: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
