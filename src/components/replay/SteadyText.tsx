import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { typeScale, type TextVariant } from '../../theme';
import { Text } from '../common';

interface Props {
  variant: TextVariant;
  children: string;
}

/** The widest digit of Poppins, in font sizes. */
const DIGIT_WIDTH = 0.67;

/** Poppins has no figures of equal width, so each digit gets a cell of its own. */
const SteadyText = ({ variant, children }: Props) => {
  const { fontScale } = useWindowDimensions();
  const cell = {
    minWidth: typeScale[variant].fontSize * fontScale * DIGIT_WIDTH,
  };
  const parts = children.match(/\d|\D+/g) ?? [];
  return (
    <View aria-hidden style={styles.cells}>
      {parts.map((part, index) => (
        <Text
          key={parts.length - index}
          variant={variant}
          center
          style={[styles.part, /\d/.test(part) && cell]}
        >
          {part}
        </Text>
      ))}
    </View>
  );
};

export default memo(SteadyText);

const styles = StyleSheet.create({
  cells: { flexDirection: 'row' },
  part: { flexShrink: 0 },
});
