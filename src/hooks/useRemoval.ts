import { useTranslation } from 'react-i18next';
import { useConnections, useSignedIn } from './useAccount';
import { useDestructiveAction } from './useDestructiveAction';
import { useFleet } from './useFleet';
import { useServices } from './useServices';

export function useSignOut() {
  const { t } = useTranslation();
  const { signOut, signOutEmptiesApp } = useServices();
  return useDestructiveAction(signOut, async () => {
    const scope = (await signOutEmptiesApp()) ? 'everything' : 'secrets';
    return {
      title: t('settings.signOut.title'),
      message: t(`settings.signOut.${scope}`),
      confirmLabel: t('settings.signOut.label'),
    };
  });
}

export function useDeleteAll() {
  const { t } = useTranslation();
  const scope = useSignedIn() ? 'recordings' : 'everything';
  return useDestructiveAction(useServices().deleteAllRecordings, () => ({
    title: t(`settings.deleteAll.${scope}.title`),
    message: t(`settings.deleteAll.${scope}.message`),
    confirmLabel: t('settings.deleteAll.confirm'),
    successMessage: t(`settings.deleteAll.${scope}.done`),
  }));
}

export function useDeleteCar(vin: string, car: string) {
  const { t } = useTranslation();
  const { deleteCar } = useServices();
  return useDestructiveAction(
    () => deleteCar(vin),
    () => ({
      title: t('settings.deleteCar.title', { car }),
      message: t('settings.deleteCar.message'),
      confirmLabel: t('common.delete'),
      successMessage: t('settings.deleteCar.done', { car }),
    }),
  );
}

export function useDisconnectFleet() {
  const { t } = useTranslation();
  const alone = useConnections().join() === 'fleet';
  return useDestructiveAction(useFleet().disconnect, () => ({
    title: t('fleet.disconnect.title'),
    message: t(`fleet.disconnect.${alone ? 'alone' : 'beside'}`),
    confirmLabel: t('fleet.disconnect.label'),
  }));
}
