import { useTranslation } from 'react-i18next';
import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useServices } from './useServices';
import { useCarSettings } from './useSettings';
import { useToast } from './useToast';
import { useWording } from './useWording';

/** Keeps the car's position as the place of its garage, or forgets that place. */
export function useSaveGarage(vin: string) {
  const { t } = useTranslation();
  const { cars, settings } = useServices();
  const { garage } = useCarSettings(vin);
  const { question } = useWording();
  const confirm = useConfirm();
  const toast = useToast();
  const { changeCar } = settings.getState();
  const { refreshCar, wake } = cars.getState();

  const save = useAction(async () => {
    if (garage && !(await confirm(question('moveGarage')))) {
      return;
    }
    let snapshot = await refreshCar(vin);
    // A sleeping car may have been driven since it was last read.
    if (!snapshot) {
      if (!(await confirm(question('wake')))) {
        return;
      }
      await wake(vin);
      snapshot = await refreshCar(vin);
    }
    const position = snapshot?.reading.drive.position;
    if (position) {
      await changeCar(vin, { garage: position });
      toast.success(t('controls.garage.saved'));
    } else {
      toast.error(
        t(`controls.garage.${snapshot ? 'noPosition' : 'didNotWake'}`),
      );
    }
  });

  const forget = useAction(async () => {
    if (await confirm(question('forgetGarage'))) {
      await changeCar(vin, { garage: undefined });
    }
  });

  return { save, forget };
}
