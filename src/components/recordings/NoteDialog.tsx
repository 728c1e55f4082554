import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { Recording } from '../../types/recording';
import { createTextSchema } from '../../utils/textSchema';
import { SingleFieldDialog } from '../common';

const MAX_LENGTH = 500;

interface Props {
  recording: Recording;
  onClose(): void;
}

const NoteDialog = ({ recording, onClose }: Props) => {
  const { t } = useTranslation();
  const { database } = useServices();
  return (
    <SingleFieldDialog
      multiline
      title={t(recording.note ? 'recordings.note.edit' : 'recordings.note.add')}
      label={t('recordings.note.label')}
      initialText={recording.note ?? ''}
      schema={createTextSchema(t, MAX_LENGTH)}
      onSave={note => database.recordings.setNote(recording.id, note)}
      onClose={onClose}
    />
  );
};

export default NoteDialog;
