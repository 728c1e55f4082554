import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackup, useLastBackupAge } from '../../hooks/useBackup';
import { Button, JobCard, SectionCard, StatTile, Text } from '../common';
import NewPassphraseDialog from './NewPassphraseDialog';

const BackupSection = () => {
  const { t } = useTranslation();
  const { backUp, cancel, progress } = useBackup();
  const age = useLastBackupAge();
  const [asking, setAsking] = useState(false);

  const start = (passphrase: string) => {
    setAsking(false);
    void backUp(passphrase);
  };

  return (
    <SectionCard title={t('backup.title')} padded>
      <Text color="muted">{t('backup.intro')}</Text>
      <StatTile label={t('backup.last')} measure={age} icon="clock" />
      <JobCard
        label={t('backup.working')}
        progress={progress}
        onCancel={cancel}
      />
      {progress === null && (
        <Button
          icon="share-nodes"
          label={t('backup.start')}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <NewPassphraseDialog
          onChoose={start}
          onDismiss={() => setAsking(false)}
        />
      )}
    </SectionCard>
  );
};

export default BackupSection;
