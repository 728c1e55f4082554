import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, type Hue } from '../../theme';

interface Props {
  hue: Hue;
  hollow?: boolean;
}

/** Colour alone says nothing: set a word beside it. */
const Dot = ({ hue, hollow }: Props) => {
  const color = useTheme().colors[hue];
  return (
    <View
      style={[
        styles.dot,
        { borderColor: color },
        !hollow && { backgroundColor: color },
      ]}
    />
  );
};

export default Dot;

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderWidth: 1.5, borderRadius: radius.full },
});
