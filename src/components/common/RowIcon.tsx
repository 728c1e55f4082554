import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../theme';
import type { IconName } from '../../types/icon';
import Icon from './Icon';

interface Props {
  name: IconName;
  color?: ColorRole;
}

/** Icons differ in width. This box keeps the words of stacked rows in line. */
const RowIcon = ({ name, color = 'green' }: Props) => (
  <View style={styles.box}>
    <Icon name={name} size={17} color={color} />
  </View>
);

export default RowIcon;

const styles = StyleSheet.create({
  box: { width: 24, alignItems: 'center' },
});
