import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfirmDiscard } from '../../hooks/useConfirm';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme';
import Button, { type Action } from './Button';
import DialogSheet from './DialogSheet';
import FormScrollView from './FormScrollView';
import Row from './Row';
import Text from './Text';

/** Keeps a long word of the title on one line on a narrow phone. */
const MAX_TITLE_SCALE = 1.6;

interface Props {
  title: string;
  /** The car that the dialog is about, shown above the title. */
  carName?: string;
  message?: string;
  confirm?: Action & { danger?: boolean };
  cancelLabel?: string;
  onDismiss(): void;
  /** Whether it holds typed text, which is not dropped without a question. */
  dirty?: boolean;
  /**
   * Rendered in a portal above the navigator, so they cannot use navigation hooks. They
   * update one commit late, so a text input's state must live among them, as in `FormField`.
   */
  children?: ReactNode;
}

/** Shown for as long as it is mounted. */
const Dialog = ({
  title,
  carName,
  message,
  confirm,
  cancelLabel,
  onDismiss,
  dirty,
  children,
}: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const confirmDiscard = useConfirmDiscard();

  const dismiss = async () => {
    if (!dirty || (await confirmDiscard())) {
      onDismiss();
    }
  };

  return (
    <DialogSheet onDismiss={dismiss}>
      <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <FormScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View>
            {!!carName && (
              <Text variant="pill" color="accent">
                {carName}
              </Text>
            )}
            <Text
              variant="heading"
              role="heading"
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
            >
              {title}
            </Text>
          </View>
          {!!message && <Text color="muted">{message}</Text>}
          {children}
        </FormScrollView>
        <Row wrap style={[styles.actions, { borderColor: colors.tileBorder }]}>
          <Button
            size="small"
            variant="outline"
            label={cancelLabel ?? t(confirm ? 'common.cancel' : 'common.close')}
            onPress={dismiss}
            style={styles.action}
          />
          {confirm && (
            <Button
              size="small"
              variant={confirm.danger ? 'danger' : 'primary'}
              style={styles.action}
              {...confirm}
            />
          )}
        </Row>
      </View>
    </DialogSheet>
  );
};

export default Dialog;

const styles = StyleSheet.create({
  dialog: { flexShrink: 1 },
  content: {
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingBottom: space.xl,
  },
  actions: {
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
});
