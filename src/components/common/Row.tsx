import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '../../theme';

interface Props extends ViewProps {
  gap?: Space;
  wrap?: boolean;
  /** Pushes the children out to both ends. */
  spread?: boolean;
}

const Row = ({ gap = 'sm', wrap, spread, style, ...rest }: Props) => (
  <View
    style={[
      styles.row,
      { columnGap: space[gap] },
      wrap && styles.wrap,
      spread && styles.spread,
      style,
    ]}
    {...rest}
  />
);

export default Row;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
