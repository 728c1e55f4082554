import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '../../theme';

interface Props extends ViewProps {
  gap?: Space;
  padded?: boolean;
}

const Stack = ({ gap = 'sm', padded, style, ...rest }: Props) => (
  <View
    style={[{ gap: space[gap] }, padded && styles.padded, style]}
    {...rest}
  />
);

export default Stack;

const styles = StyleSheet.create({
  padded: { padding: space.sm },
});
