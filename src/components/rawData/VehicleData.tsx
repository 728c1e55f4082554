import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useCars, usePreviousSnapshot, useSnapshot } from '../../hooks/useCars';
import { useToast } from '../../hooks/useToast';
import { useWake } from '../../hooks/useWake';
import type { Vehicle } from '../../types/vehicle';
import { StateCard } from '../common';
import ReplyBrowser from './ReplyBrowser';

interface Props {
  vehicle: Vehicle;
  header: ReactNode;
}

/** The last full reply. It is read again only by hand, so values hold still under study. */
const VehicleData = ({ vehicle, header }: Props) => {
  const { t } = useTranslation();
  const toast = useToast();
  const wake = useWake(vehicle);
  const refreshCar = useCars(state => state.refreshCar);
  const refresh = useAction(async () => {
    if (!(await refreshCar(vehicle.vin))) {
      toast.info(t('errors.carUnavailable'));
    }
  });
  return (
    <ReplyBrowser
      header={header}
      reply={useSnapshot(vehicle.vin)}
      previous={usePreviousSnapshot(vehicle.vin)?.raw}
      fileName="vehicleData.json"
      refresh={refresh}
      placeholder={
        <StateCard
          icon="code"
          title={t('rawData.empty.title')}
          message={t('rawData.empty.message')}
          action={
            wake ?? {
              label: t('common.refresh'),
              busy: refresh.busy,
              onPress: refresh.run,
            }
          }
        />
      }
    />
  );
};

export default VehicleData;
