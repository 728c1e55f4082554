import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme';
import Icon from './Icon';

const RadioMark = ({ selected }: { selected: boolean }) => {
  const { colors } = useTheme();
  return selected ? (
    <Icon name="circle-check" color="accent" />
  ) : (
    <View style={[styles.ring, { borderColor: colors.outline }]} />
  );
};

export default RadioMark;

const styles = StyleSheet.create({
  ring: { width: 20, height: 20, borderWidth: 1.5, borderRadius: radius.full },
});
