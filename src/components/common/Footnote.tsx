import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import Text from './Text';

/** Explanatory text under the tiles of a card. */
const Footnote = ({ children }: { children: string }) => (
  <Text variant="label" color="muted" style={styles.footnote}>
    {children}
  </Text>
);

export default Footnote;

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});
