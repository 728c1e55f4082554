import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  EVERYDAY_GROUPS,
  FURTHER_GROUPS,
  narrow,
} from '../../../commands/catalogue';
import { Pill, Screen, SettingsRow, Stack } from '../../../components/common';
import CarStatus from '../../../components/controls/CarStatus';
import ControlGroup from '../../../components/controls/ControlGroup';
import {
  withActiveCar,
  type CarProps,
} from '../../../components/frame/withActiveCar';
import KeyNeededCard from '../../../components/keys/KeyNeededCard';
import { useCommandFilter } from '../../../hooks/useCommandFilter';
import { useLiveReading } from '../../../hooks/useLiveReading';
import { useRangeWatch, useRoutes } from '../../../hooks/useRoutes';

const ControlsScreen = ({ vehicle }: CarProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const live = useLiveReading(vehicle.vin);
  const isOffered = useCommandFilter(vehicle);
  const lockRoute = useRoutes(vehicle)('door_lock');
  useRangeWatch(vehicle);

  // While a key is needed, `KeyNeededCard` links to the same page.
  const isKeyNeeded = !lockRoute.route && lockRoute.reason === 'keyNeeded';

  const logLink = (
    <Pill
      icon="clock-rotate-left"
      label={t('controls.log.link')}
      aria-label={t('frame.titles.CommandLog')}
      onPress={() => navigation.navigate('CommandLog')}
    />
  );

  return (
    <Screen onRefresh={live.refresh}>
      <Stack gap="xs">
        <CarStatus vehicle={vehicle} live={live} action={logLink} />
        <Stack gap="xl">
          <KeyNeededCard vehicle={vehicle} />
          {narrow(EVERYDAY_GROUPS, isOffered).map(group => (
            <ControlGroup key={group.id} vehicle={vehicle} group={group} />
          ))}
        </Stack>
      </Stack>
      <Stack>
        {narrow(FURTHER_GROUPS, isOffered).map(group => (
          <ControlGroup
            key={group.id}
            vehicle={vehicle}
            group={group}
            collapsible
          />
        ))}
        {vehicle.needsSigning && !isKeyNeeded && (
          <SettingsRow
            icon="key"
            label={t('frame.titles.CarKey')}
            onPress={() => navigation.navigate('CarKey')}
          />
        )}
      </Stack>
    </Screen>
  );
};

export default withActiveCar(ControlsScreen);
