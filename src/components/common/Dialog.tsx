import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { useConfirmDiscard } from '../../hooks/useConfirm';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import Button, { type Action } from './Button';
import Row from './Row';
import Text from './Text';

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
  /** Drawn above the navigator, so these cannot use navigation hooks. */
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
    <Portal>
      <PaperDialog
        visible
        onDismiss={dismiss}
        style={[styles.sheet, { borderColor: colors.tileBorder }]}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView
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
              <Text variant="heading" role="heading">
                {title}
              </Text>
            </View>
            {!!message && <Text color="muted">{message}</Text>}
            {children}
          </ScrollView>
          <Row
            wrap
            style={[styles.actions, { borderColor: colors.tileBorder }]}
          >
            <Button
              size="small"
              variant="outline"
              label={
                cancelLabel ?? t(confirm ? 'common.cancel' : 'common.close')
              }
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
      </PaperDialog>
    </Portal>
  );
};

export default Dialog;

const styles = StyleSheet.create({
  sheet: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 420,
    maxHeight: '92%',
    marginHorizontal: 0,
    marginVertical: 0,
    borderWidth: 1,
    borderRadius: radius.card,
  },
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
