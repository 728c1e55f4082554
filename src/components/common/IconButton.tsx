import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { PILL_HEIGHT, radius } from '../../theme';
import type { IconName } from '../../types/icon';
import type { Action } from './Button';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

interface Props extends Action {
  icon: IconName;
  variant?: 'outline' | 'plain' | 'primary';
  large?: boolean;
}

const INKS = { outline: 'text', plain: 'muted', primary: 'onFill' } as const;

const IconButton = ({
  icon,
  label,
  variant = 'outline',
  large,
  busy,
  ...rest
}: Props) => {
  const { colors } = useTheme();
  const ink = INKS[variant];
  return (
    <Touchable aria-label={label} busy={busy} style={styles.target} {...rest}>
      <View
        style={[
          styles.circle,
          large && styles.large,
          variant === 'outline' && [
            styles.outlined,
            { borderColor: colors.outline },
          ],
          variant === 'primary' && { backgroundColor: colors.primary },
        ]}
      >
        {busy ? (
          <Spinner color={ink} />
        ) : (
          <Icon name={icon} size={large ? 22 : 14} color={ink} />
        )}
      </View>
    </Touchable>
  );
};

export default IconButton;

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  circle: {
    width: PILL_HEIGHT,
    height: PILL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  large: { width: 56, height: 56 },
  outlined: { borderWidth: 1 },
});
