import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import { Icon, Text, Touchable } from '../common';

interface Props {
  onDelete(): Promise<void>;
  children: ReactNode;
}

const SwipeToDelete = ({ onDelete, children }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const row = useRef<SwipeableMethods>(null);
  const [open, setOpen] = useState(false);

  const deleteButton = () => (
    <Touchable
      aria-label={t('common.delete')}
      aria-hidden={!open}
      tabIndex={open ? 0 : -1}
      onPress={() => onDelete().then(() => row.current?.close())}
      style={[styles.button, { backgroundColor: colors.dangerFill }]}
    >
      <Icon name="trash" color="onFill" />
      <Text variant="label" color="onFill">
        {t('common.delete')}
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      renderRightActions={deleteButton}
      onSwipeableOpenStartDrag={() => setOpen(true)}
      onSwipeableWillClose={() => setOpen(false)}
    >
      {/* Letting go of a swipe must not count as a tap on the row. */}
      <View style={open && styles.untouchable}>{children}</View>
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    gap: space.xs,
    marginLeft: space.sm,
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
  },
  untouchable: { pointerEvents: 'box-only' },
});

export default SwipeToDelete;
