import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Text } from '../common';

/** Explains how the figures above it were computed. */
const Footnote = ({ children }: { children: string }) => (
  <Text variant="label" color="muted" style={styles.footnote}>
    {children}
  </Text>
);

export default Footnote;

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});
