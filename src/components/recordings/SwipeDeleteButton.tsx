import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import { Icon, Text, Touchable } from '../common';

/** The closing spring approaches 0 slowly, so a row this near it counts as closed. */
const CLOSED_PROGRESS = 0.01;

interface Props {
  /** From 0, covered by the row, to 1, fully revealed. */
  progress: SharedValue<number>;
  revealed: boolean;
  onRevealedChange(revealed: boolean): void;
  onPress(): void;
}

const SwipeDeleteButton = ({
  progress,
  revealed,
  onRevealedChange,
  onPress,
}: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  // Swipeable fires no close event after a cancelled gesture, so follow `progress`.
  useAnimatedReaction(
    () => progress.get() > CLOSED_PROGRESS,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(onRevealedChange, current);
      }
    },
  );

  return (
    <Touchable
      aria-label={t('common.delete')}
      aria-hidden={!revealed}
      tabIndex={revealed ? 0 : -1}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors.dangerFill },
        !revealed && styles.hidden,
      ]}
    >
      <Icon name="trash" color="onFill" />
      <Text variant="label" color="onFill">
        {t('common.delete')}
      </Text>
    </Touchable>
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
  // It would show through a pressed row, and around its corners.
  hidden: { opacity: 0 },
});

export default SwipeDeleteButton;
