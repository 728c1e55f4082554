import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { typeScale, type TextVariant } from '../../theme';

export type TextColor =
  'text' | 'muted' | 'accent' | 'danger' | 'warning' | 'onFill';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  center?: boolean;
}

const Text = ({
  variant = 'body',
  color = 'text',
  center,
  style,
  ...rest
}: Props) => {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        styles.text,
        typeScale[variant],
        { color: colors[color] },
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
};

export default Text;

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
  center: { textAlign: 'center' },
});
