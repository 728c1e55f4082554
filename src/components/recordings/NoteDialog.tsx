import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useErrorText } from '../../hooks/useErrorText';
import { useServices } from '../../hooks/useServices';
import type { Recording } from '../../types/recording';
import { Dialog, FormField } from '../common';

const MAX_LENGTH = 500;

interface Props {
  recording: Recording;
  onClose(): void;
}

const NoteDialog = ({ recording, onClose }: Props) => {
  const { t } = useTranslation();
  const { database } = useServices();
  const errorText = useErrorText();
  const tooLong = t('recordings.note.tooLong', { max: MAX_LENGTH });
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { note: recording.note ?? '' },
    resolver: zodResolver(
      z.object({ note: z.string().trim().max(MAX_LENGTH, tooLong) }),
    ),
  });

  const save = handleSubmit(({ note }) =>
    database.recordings
      .setNote(recording.id, note || null)
      .then(onClose, error => setError('note', { message: errorText(error) })),
  );

  return (
    <Dialog
      title={t(recording.note ? 'recordings.note.edit' : 'recordings.note.add')}
      confirm={{
        label: t('common.save'),
        onPress: save,
        busy: formState.isSubmitting,
      }}
      dirty={formState.isDirty}
      onDismiss={onClose}
    >
      <FormField
        control={control}
        name="note"
        label={t('recordings.note.label')}
        multiline
        autoFocus
      />
    </Dialog>
  );
};

export default NoteDialog;
