import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useConfirm } from '../../hooks/useConfirm';
import { Button, Dialog, FormField } from '../common';

const SHORTEST = 8;

const rules = (t: TFunction) =>
  z
    .object({
      passphrase: z
        .string()
        .min(SHORTEST, t('backup.choose.tooShort', { count: SHORTEST })),
      repeat: z.string(),
    })
    .refine(form => form.passphrase === form.repeat, {
      path: ['repeat'],
      error: t('backup.choose.differs'),
    });

interface Props {
  /** Empty when the owner chose to go without. */
  onChoose(passphrase: string): void;
  onDismiss(): void;
}

const NewPassphraseDialog = ({ onChoose, onDismiss }: Props) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(rules(t)),
    defaultValues: { passphrase: '', repeat: '' },
  });
  const submit = handleSubmit(form => onChoose(form.passphrase));

  const goWithout = async () => {
    const sure = await confirm({
      title: t('backup.unprotected.title'),
      message: t('backup.unprotected.message'),
      confirmLabel: t('backup.unprotected.confirm'),
      danger: true,
    });
    if (sure) {
      onChoose('');
    }
  };

  return (
    <Dialog
      title={t('backup.choose.title')}
      message={t('backup.choose.message')}
      confirm={{ label: t('backup.choose.confirm'), onPress: submit }}
      dirty={formState.isDirty}
      onDismiss={onDismiss}
    >
      <FormField
        control={control}
        name="passphrase"
        label={t('backup.passphrase')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
      />
      <FormField
        control={control}
        name="repeat"
        label={t('backup.choose.repeat')}
        secureTextEntry
        autoCapitalize="none"
        onSubmitEditing={submit}
      />
      <Button
        variant="link"
        size="small"
        label={t('backup.choose.skip')}
        onPress={goWithout}
      />
    </Dialog>
  );
};

export default NewPassphraseDialog;
