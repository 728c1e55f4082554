import { useTranslation } from 'react-i18next';
import { useDeleteAll } from '../../hooks/useRemoval';
import { SettingsRow } from '../common';

/** Works while signed out too, and then leaves the app empty. */
const DeleteAllRecordings = () => {
  const { t } = useTranslation();
  const { run, busy } = useDeleteAll();
  return (
    <SettingsRow
      danger
      icon="trash"
      label={t('settings.deleteAll.label')}
      onPress={run}
      busy={busy}
    />
  );
};

export default DeleteAllRecordings;
