import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Screen,
  SectionCard,
  SettingsRow,
} from '../../../components/common';
import AppearanceSection from '../../../components/settings/AppearanceSection';
import CarSections from '../../../components/settings/CarSections';
import ConnectionsSection from '../../../components/settings/ConnectionsSection';
import DeleteAllRecordings from '../../../components/settings/DeleteAllRecordings';
import DeleteCarData from '../../../components/settings/DeleteCarData';
import FeedbackRow from '../../../components/settings/FeedbackRow';
import { useLastBackupAge } from '../../../hooks/useBackup';
import { useKnownVehicles } from '../../../hooks/useCars';
import { useSignOut } from '../../../hooks/useRemoval';

const SettingsScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicles = useKnownVehicles();
  const lastBackupAge = useLastBackupAge();
  const signOut = useSignOut();
  return (
    <Screen>
      <CarSections />
      <AppearanceSection />
      <ConnectionsSection />
      <SectionCard title={t('settings.data.title')}>
        <SettingsRow
          icon="shield-halved"
          hue="green"
          label={t('frame.titles.YourData')}
          note={t('backup.settingsNote', { age: lastBackupAge })}
          onPress={() => navigation.navigate('YourData')}
        />
        {vehicles.map(vehicle => (
          <DeleteCarData key={vehicle.vin} vehicle={vehicle} />
        ))}
        <DeleteAllRecordings />
      </SectionCard>
      <SectionCard title={t('common.appName')}>
        <FeedbackRow />
        <SettingsRow
          icon="circle-info"
          hue="sky"
          label={t('frame.titles.About')}
          note={t('settings.about.leaves')}
          onPress={() => navigation.navigate('About')}
        />
      </SectionCard>
      <Button
        variant="danger"
        icon="right-from-bracket"
        label={t('settings.signOut.label')}
        onPress={signOut.run}
        busy={signOut.busy}
      />
    </Screen>
  );
};

export default SettingsScreen;
