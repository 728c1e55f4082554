import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  appliesTo,
  EVERYDAY_GROUPS,
  FURTHER_GROUPS,
  narrow,
} from '../../../commands/catalogue';
import type { Command } from '../../../commands/command';
import { Pill, Screen, SettingsRow, Stack } from '../../../components/common';
import CarStatus from '../../../components/controls/CarStatus';
import ControlGroup from '../../../components/controls/ControlGroup';
import type { CarProps } from '../../../components/frame/withActiveCar';
import KeyNeededCard from '../../../components/keys/KeyNeededCard';
import { useLiveReading } from '../../../hooks/useLiveReading';
import { useRangeWatch, useRoutes } from '../../../hooks/useRoutes';
import type { NoRoute } from '../../../types/routing';

/** These do not pass by themselves, so their controls are left out, not disabled. */
const LASTING: NoRoute[] = ['keyNeeded', 'fleetNeeded', 'unsupported'];

const Controls = ({ vehicle }: CarProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const live = useLiveReading(vehicle.vin);
  const routeOf = useRoutes(vehicle);
  useRangeWatch(vehicle);

  const isOffered = (command: Command) => {
    const choice = routeOf(command.name);
    return (
      appliesTo(command, live.snapshot?.reading) &&
      (choice.route !== null || !LASTING.includes(choice.reason))
    );
  };

  const logLink = (
    <Pill
      label={t('frame.titles.CommandLog')}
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
        {vehicle.needsSigning && (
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

export default Controls;
