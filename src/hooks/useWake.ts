import { useTranslation } from 'react-i18next';
import type { Vehicle } from '../types/vehicle';
import { useAction } from './useAction';
import { useCars } from './useCars';
import { useConnection } from './useConnection';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** The Wake button of a car that is not online. It reads the car once it is. */
export function useWake({ vin, state }: Vehicle) {
  const { t } = useTranslation();
  const { cars } = useServices();
  const { offline } = useConnection();
  const toast = useToast();
  const wakingElsewhere = useCars(({ waking }) => waking.includes(vin));

  const wake = useAction(async () => {
    if (await cars.getState().wake(vin)) {
      await cars.getState().refreshCar(vin);
    } else {
      toast.error(t('dashboard.wake.failed'), t('dashboard.wake.failedHint'));
    }
  });

  const busy = wake.busy || wakingElsewhere;
  return state === 'online'
    ? undefined
    : {
        label: t(busy ? 'dashboard.wake.busy' : 'dashboard.wake.button'),
        icon: 'power-off' as const,
        onPress: wake.run,
        disabled: offline,
        busy,
      };
}
