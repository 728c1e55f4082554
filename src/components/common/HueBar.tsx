import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, type Hue } from '../../theme';

const HueBar = ({ hue }: { hue: Hue }) => {
  const { colors } = useTheme();
  return <View style={[styles.bar, { backgroundColor: colors[hue] }]} />;
};

export default HueBar;

const styles = StyleSheet.create({
  bar: { width: 3, height: 28, borderRadius: radius.full },
});
