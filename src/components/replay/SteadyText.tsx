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

/** Memoised, because most digits are the same from one value to the next. */
const Cell = memo(({ variant, children }: Props) => {
  const { fontScale } = useWindowDimensions();
  const minWidth = typeScale[variant].fontSize * fontScale * DIGIT_WIDTH;
  return (
    <Text
      variant={variant}
      center
      style={[styles.part, /\d/.test(children) && { minWidth }]}
    >
      {children}
    </Text>
  );
});

/** Poppins has no tabular figures, so each digit gets a cell of a fixed width. */
const SteadyText = ({ variant, children }: Props) => {
  const parts = children.match(/\d|\D+/g) ?? [];
  return (
    <View aria-hidden style={styles.cells}>
      {parts.map((part, index) => (
        <Cell key={parts.length - index} variant={variant}>
          {part}
        </Cell>
      ))}
    </View>
  );
};

export default memo(SteadyText);

const styles = StyleSheet.create({
  cells: { flexDirection: 'row' },
  part: { flexShrink: 0 },
});
