import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacity, TOUCH } from '../../theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress?(): void;
  /** Takes no presses, like `disabled`, but keeps its colours. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Under every control: a role, a full touch target, and a press that shows. */
const Touchable = ({
  onPress,
  busy,
  disabled,
  style,
  ...rest
}: TouchableProps) => (
  <Pressable
    role="button"
    aria-busy={busy}
    disabled={disabled || busy}
    onPress={() => onPress?.()}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && !busy && styles.disabled,
    ]}
    {...rest}
  />
);

export default Touchable;

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
