import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Text } from '../common';

/** A muted explanation among the tiles of a section. */
const HelpText = ({ children }: { children: string }) => (
  <Text variant="label" color="muted" style={styles.help}>
    {children}
  </Text>
);

export default HelpText;

const styles = StyleSheet.create({
  help: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});
