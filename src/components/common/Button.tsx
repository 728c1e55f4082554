import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { PILL_HEIGHT, radius, space, type ColorRole } from '../../theme';
import type { IconName } from '../../types/icon';
import Icon from './Icon';
import Spinner from './Spinner';
import Text, { type TextColor } from './Text';
import Touchable, { type TouchableProps } from './Touchable';

/** What a card, banner or dialog needs to draw its button. */
export interface Action {
  label: string;
  onPress(): void;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

type Variant = 'primary' | 'outline' | 'danger' | 'link';

const LOOKS: Record<
  Variant,
  { ink: TextColor; fill?: ColorRole; edge?: ColorRole }
> = {
  primary: { ink: 'onFill', fill: 'primary', edge: 'primary' },
  danger: { ink: 'onFill', fill: 'dangerFill', edge: 'dangerFill' },
  outline: { ink: 'text', edge: 'outline' },
  link: { ink: 'accent' },
};

export interface ButtonProps
  extends Action, Omit<TouchableProps, keyof Action> {
  variant?: Variant;
  size?: 'large' | 'small';
  /** Reduces the horizontal padding, for a button that its row stretches. */
  compact?: boolean;
}

const Button = ({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  compact,
  busy,
  ...rest
}: ButtonProps) => {
  const { colors } = useTheme();
  const { ink, fill, edge } = LOOKS[variant];
  const large = size === 'large';
  return (
    <Touchable aria-label={label} busy={busy} {...rest}>
      <View
        style={[
          styles.pill,
          styles[size],
          compact && styles.compact,
          edge ? { borderColor: colors[edge] } : styles.bare,
          fill && { backgroundColor: colors[fill] },
        ]}
      >
        {busy ? (
          <Spinner color={ink} />
        ) : (
          icon && <Icon name={icon} size={large ? 16 : 12} color={ink} />
        )}
        <Text variant={large ? 'value' : 'pill'} color={ink} center>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

export default Button;

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  large: { minHeight: 52, paddingHorizontal: space.xl, gap: 10 },
  // The margin separates wrapped pills once large text has filled the touch target.
  small: {
    minHeight: PILL_HEIGHT,
    marginVertical: space.xs,
    paddingHorizontal: 14,
    gap: 6,
  },
  compact: { paddingHorizontal: space.xs },
  bare: { borderWidth: 0, paddingHorizontal: space.sm },
});
