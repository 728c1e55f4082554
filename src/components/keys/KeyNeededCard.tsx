import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useKeys } from '../../hooks/useKeys';
import { useRoutes } from '../../hooks/useRoutes';
import type { Vehicle } from '../../types/vehicle';
import { Banner, StateCard } from '../common';
import BluetoothBanner from './BluetoothBanner';

/** Says what stands between the phone and a car that needs a key. Otherwise nothing. */
const KeyNeededCard = ({ vehicle }: { vehicle: Vehicle }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choice = useRoutes(vehicle)('door_lock');
  const range = useKeys(state =>
    state.paired.includes(vehicle.vin) ? state.range[vehicle.vin] : undefined,
  );
  const lacksFleetKey = useKeys(state => state.lacksFleetKey[vehicle.vin]);
  const reason = choice.route === null && choice.reason;

  if (reason === 'keyNeeded') {
    return (
      <StateCard
        icon="key"
        title={t('keys.needed.title')}
        message={t(
          lacksFleetKey ? 'keys.needed.fleetMessage' : 'keys.needed.message',
        )}
        action={{
          label: t('keys.needed.action'),
          onPress: () => navigation.navigate('CarKey'),
        }}
      />
    );
  }
  if (!reason || !range || range === 'near') {
    return null;
  }
  return reason === 'outOfRange' && range === 'away' ? (
    <Banner
      tone="warning"
      icon="tower-broadcast"
      title={t('keys.status.away.title')}
      message={t('keys.distant.message')}
      action={{
        label: t('keys.distant.action'),
        onPress: () => navigation.navigate('FleetSetup'),
      }}
    />
  ) : (
    <BluetoothBanner tone="warning" failure={range} />
  );
};

export default KeyNeededCard;
