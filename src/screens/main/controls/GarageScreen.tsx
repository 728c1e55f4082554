import { useTranslation } from 'react-i18next';
import { triggerGarage } from '../../../commands/garage';
import { useConnectionNotice } from '../../../components/account/useConnectionNotice';
import { Banner, Button, Screen, Stack } from '../../../components/common';
import CarStatus from '../../../components/controls/CarStatus';
import { markOf } from '../../../components/controls/control';
import GaragePlace from '../../../components/controls/GaragePlace';
import Openers from '../../../components/controls/Openers';
import {
  withActiveCar,
  type CarProps,
} from '../../../components/frame/withActiveCar';
import KeyNeededCard from '../../../components/keys/KeyNeededCard';
import { useCommand } from '../../../hooks/useCommand';
import { useLiveReading } from '../../../hooks/useLiveReading';
import { useRangeWatch, useRoutes } from '../../../hooks/useRoutes';
import { useCarSettings } from '../../../hooks/useSettings';

const GarageScreen = ({ vehicle }: CarProps) => {
  const { t } = useTranslation();
  const live = useLiveReading(vehicle.vin);
  const { garage } = useCarSettings(vehicle.vin);
  const control = useCommand(vehicle, triggerGarage);
  const choice = useRoutes(vehicle)(triggerGarage.name);
  const connectionNotice = useConnectionNotice();
  useRangeWatch(vehicle);
  const blocked = choice.route ? undefined : choice.reason;

  const trigger = blocked !== 'keyNeeded' && (
    <Button
      icon={markOf(control, 'green').icon}
      label={control.status ?? t('controls.garage.trigger')}
      busy={control.busy}
      disabled={control.disabled}
      onPress={() => control.send()}
    />
  );

  return (
    <Screen onRefresh={live.refresh} footer={trigger}>
      <Stack>
        {connectionNotice && <Banner {...connectionNotice} />}
        <CarStatus vehicle={vehicle} live={live} />
        <KeyNeededCard vehicle={vehicle} />
        <GaragePlace
          vin={vehicle.vin}
          car={{ reading: control.reading, garage }}
        />
      </Stack>
      <Openers reading={control.reading} />
    </Screen>
  );
};

export default withActiveCar(GarageScreen);
