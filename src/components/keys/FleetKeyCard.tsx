import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConnections } from '../../hooks/useAccount';
import { useKeys } from '../../hooks/useKeys';
import { SectionCard, SettingsRow } from '../common';

const FleetKeyCard = ({ vin }: { vin: string }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onFleet = useConnections().includes('fleet');
  const state = useKeys(keys =>
    keys.lacksFleetKey[vin] ? 'lacksKey' : 'connected',
  );
  return (
    <SectionCard title={t('keys.fleet.section')}>
      <SettingsRow
        icon="earth-americas"
        hue="blue"
        label={t('keys.fleet.label')}
        note={t(`keys.fleet.${onFleet ? state : 'absent'}`)}
        onPress={() => navigation.navigate('FleetSetup')}
      />
    </SectionCard>
  );
};

export default FleetKeyCard;
