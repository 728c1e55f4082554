import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFleet } from '../../hooks/useFleet';
import { useServices } from '../../hooks/useServices';
import { DEVELOPER_PAGE } from '../../utils/fleetSetup';
import { Button, StatusRow, Text } from '../common';
import CredentialsForm from './CredentialsForm';

const ApplicationStep = ({ onSaved }: { onSaved(): void }) => {
  const { t } = useTranslation();
  const { browser } = useServices().device;
  const { credentials } = useFleet();
  const [editing, setEditing] = useState(false);
  const openSite = useAction(() => browser.open(DEVELOPER_PAGE));

  if (credentials && !editing) {
    return (
      <StatusRow
        label={credentials.domain}
        note={t(`fleet.regions.${credentials.region}`)}
        trailing={
          <Button
            variant="link"
            size="small"
            label={t('fleet.application.change')}
            onPress={() => setEditing(true)}
          />
        }
      />
    );
  }
  return (
    <>
      <Text color="muted">{t('fleet.application.help')}</Text>
      <Button
        variant="outline"
        size="small"
        icon="arrow-up-right-from-square"
        label={t('fleet.application.open')}
        onPress={openSite.run}
      />
      <CredentialsForm
        onSaved={() => {
          setEditing(false);
          onSaved();
        }}
      />
    </>
  );
};

export default ApplicationStep;
