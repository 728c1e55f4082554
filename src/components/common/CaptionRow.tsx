import type { ComponentProps, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { space } from '../../theme';
import Caption from './Caption';
import Row from './Row';

/** Fits a long word, such as "Temperature", at font scale 1. */
const MIN_CAPTION_WIDTH = 94;

interface Props extends ComponentProps<typeof Caption> {
  leading?: ReactNode;
  /** Wraps to a second line if it would leave the caption too narrow. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const CaptionRow = ({ leading, trailing, style, ...caption }: Props) => {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap="md" style={[styles.row, style]}>
      {leading}
      <View
        style={[styles.caption, { flexBasis: MIN_CAPTION_WIDTH * fontScale }]}
      >
        <Caption {...caption} />
      </View>
      {trailing}
    </Row>
  );
};

export default CaptionRow;

const styles = StyleSheet.create({
  row: { rowGap: space.xs },
  caption: { flexGrow: 1, flexShrink: 1 },
});
