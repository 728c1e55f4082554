import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount, useConnections } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useActiveVehicle } from '../../hooks/useCars';
import { Badge, SectionCard, SettingsRow, StatusRow } from '../common';

const ConnectionsSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connections = useConnections();
  const vehicle = useActiveVehicle();
  const signIn = useAction(useAccount(state => state.signIn));

  const account = {
    icon: 'user',
    hue: 'green',
    label: t('settings.connections.owner'),
    note: t('settings.connections.ownerNote'),
  } as const;

  return (
    <SectionCard title={t('settings.connections.title')}>
      {connections.includes('owner') ? (
        <StatusRow
          {...account}
          trailing={
            <Badge tone="success" label={t('settings.connections.signedIn')} />
          }
        />
      ) : (
        <SettingsRow
          {...account}
          value={t('account.signIn')}
          onPress={signIn.run}
          busy={signIn.busy}
        />
      )}
      {vehicle?.needsSigning && (
        <SettingsRow
          icon="key"
          hue="orange"
          label={t('frame.titles.CarKey')}
          note={t('settings.connections.carKeyNote')}
          onPress={() => navigation.navigate('CarKey')}
        />
      )}
      <SettingsRow
        icon="tower-broadcast"
        hue="sky"
        label={t('frame.titles.FleetSetup')}
        note={t('settings.connections.fleetNote')}
        value={t(connections.includes('fleet') ? 'common.on' : 'common.off')}
        onPress={() => navigation.navigate('FleetSetup')}
      />
    </SectionCard>
  );
};

export default ConnectionsSection;
