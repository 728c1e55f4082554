import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import type { ColorRole } from '../../theme';
import type { IconName } from '../../types/icon';
import Icon from './Icon';

interface Props {
  name: IconName;
  color?: ColorRole;
}

/** A fixed-width icon that aligns the text of stacked rows. Large text takes its space. */
const RowIcon = ({ name, color = 'green' }: Props) => {
  const isLargeText = useLargeText();
  return isLargeText ? null : (
    <View style={styles.box}>
      <Icon name={name} size={17} color={color} />
    </View>
  );
};

export default RowIcon;

const styles = StyleSheet.create({
  box: { width: 24, alignItems: 'center' },
});
