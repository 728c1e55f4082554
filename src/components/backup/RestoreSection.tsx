import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRestore } from '../../hooks/useRestore';
import { JobCard, SectionCard, SettingsRow } from '../common';
import RestoreOutcome from './RestoreOutcome';
import UnlockDialog from './UnlockDialog';

const RestoreSection = () => {
  const { t } = useTranslation();
  const { state, choose, restore, dismiss, cancel, progress } = useRestore();
  useLeaveGuard(state.step === 'running', {
    ...t('backup.restore.leave', { returnObjects: true }),
    danger: true,
  });

  return (
    <SectionCard title={t('backup.restore.title')} padded>
      <SettingsRow
        icon="folder-open"
        hue="sky"
        label={t('backup.restore.start')}
        note={t('backup.restore.note')}
        busy={state.step === 'running'}
        onPress={choose}
      />
      <JobCard
        label={t('backup.restore.working')}
        progress={progress}
        onCancel={cancel}
      />
      <RestoreOutcome state={state} />
      {state.step === 'locked' && (
        <UnlockDialog
          fileName={state.file.name}
          complaint={state.complaint}
          onUnlock={passphrase => restore(state.file, passphrase)}
          onDismiss={dismiss}
        />
      )}
    </SectionCard>
  );
};

export default RestoreSection;
