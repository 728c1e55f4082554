import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme';
import type { IconName } from '../../types/icon';
import type { Choice } from './choice';
import Icon from './Icon';
import MenuPopover from './MenuPopover';
import Text from './Text';
import Touchable from './Touchable';

const LEAST_WIDTH = 240;

interface Props<T> extends Choice<T> {
  /** The look and content of the button that opens the menu. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** Stands in for the chevron. */
  icon?: IconName;
}

const OptionMenu = <T,>({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
  children,
  icon,
}: Props<T>) => {
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const [width, setWidth] = useState(LEAST_WIDTH);
  const current = options.find(option => option.value === value);
  const borderColor = colors.tileBorder;

  const button = (
    <Touchable
      aria-label={current ? `${label}: ${current.label}` : label}
      aria-expanded={open}
      disabled={disabled}
      onPress={() => setOpen(true)}
      onLayout={({ nativeEvent }) =>
        setWidth(Math.max(LEAST_WIDTH, nativeEvent.layout.width))
      }
      style={[styles.line, style]}
    >
      {children}
      {icon ? (
        <Icon name={icon} size={16} color="muted" />
      ) : (
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={12} />
      )}
    </Touchable>
  );

  const menu = (
    <MenuPopover label={label} width={width} onDismiss={() => setOpen(false)}>
      {options.map((option, index) => {
        const ink = option === current ? 'accent' : 'text';
        return (
          <Touchable
            key={String(option.value)}
            role="menuitem"
            onPress={() => {
              setOpen(false);
              onChange(option.value);
            }}
            style={[
              styles.line,
              styles.item,
              index > 0 && styles.ruled,
              { borderColor },
            ]}
          >
            {option.icon && <Icon name={option.icon} size={14} color={ink} />}
            <Text variant="strong" color={ink} style={styles.label}>
              {option.label}
            </Text>
            {option === current && <Icon name="check" size={14} color={ink} />}
          </Touchable>
        );
      })}
    </MenuPopover>
  );

  // Mounted only while open: Paper's Menu stays hidden permanently if `visible`
  // becomes true during its hide animation, which also runs on mount.
  return (
    <View>
      {button}
      {open && menu}
    </View>
  );
};

export default OptionMenu;

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  item: {
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.xl,
  },
  ruled: { borderTopWidth: 1 },
  label: { flex: 1 },
});
