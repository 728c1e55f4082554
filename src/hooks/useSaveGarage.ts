import { useTranslation } from 'react-i18next';
import type { CarFacts } from '../commands/command';
import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useServices } from './useServices';
import { useToast } from './useToast';
import { useWording } from './useWording';

/** Keeps the car's position as the place of its garage, or forgets that place. */
export function useSaveGarage(vin: string, { reading, garage }: CarFacts) {
  const { t } = useTranslation();
  const { cars, settings } = useServices();
  const { question } = useWording();
  const confirm = useConfirm();
  const toast = useToast();
  const { changeCar } = settings.getState();

  const save = useAction(async () => {
    if (garage && !(await confirm(question('moveGarage')))) {
      return;
    }
    // A sleeping car is not woken for this: its last position stands.
    const fresh = await cars.getState().refreshCar(vin);
    const position = (fresh?.reading ?? reading)?.drive.position;
    if (position) {
      await changeCar(vin, { garage: position });
      toast.success(t('controls.garage.saved'));
    } else {
      toast.error(t('controls.garage.noPosition'));
    }
  });

  const forget = useAction(async () => {
    if (await confirm(question('forgetGarage'))) {
      await changeCar(vin, { garage: undefined });
    }
  });

  return { save, forget };
}
