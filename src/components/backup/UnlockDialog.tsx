import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner, Dialog, FormField } from '../common';

interface Props {
  fileName: string;
  /** What was wrong with the last try. */
  complaint?: string;
  onUnlock(passphrase: string): void;
  onDismiss(): void;
}

const UnlockDialog = ({ fileName, complaint, onUnlock, onDismiss }: Props) => {
  const { t } = useTranslation();
  const passphrase = z.string().min(1, t('backup.restore.missing'));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ passphrase })),
    defaultValues: { passphrase: '' },
  });
  const submit = handleSubmit(form => onUnlock(form.passphrase));

  return (
    <Dialog
      title={t('backup.restore.unlock')}
      message={fileName}
      confirm={{ label: t('backup.restore.confirm'), onPress: submit }}
      dirty={formState.isDirty}
      onDismiss={onDismiss}
    >
      {!!complaint && <Banner tone="danger" title={complaint} />}
      <FormField
        control={control}
        name="passphrase"
        label={t('backup.passphrase')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
};

export default UnlockDialog;
