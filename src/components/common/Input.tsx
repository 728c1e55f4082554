import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { fonts, space, TOUCH } from '../../theme';
import { useFieldStyle } from './useFieldStyle';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

const Input = ({
  invalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...rest
}: InputProps) => {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const calmEdge = focused ? 'accent' : 'outline';
  return (
    <View style={useFieldStyle(invalid ? 'danger' : calmEdge)}>
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={dark ? 'dark' : 'light'}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          { color: colors.text },
        ]}
        {...rest}
      />
      {trailing}
    </View>
  );
};

export default Input;

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingVertical: space.md,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 14,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * TOUCH, verticalAlign: 'top' },
});
