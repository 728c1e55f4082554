import { useTranslation } from 'react-i18next';
import { useConnections, useSignedIn } from './useAccount';
import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useFleet } from './useFleet';
import { useServices } from './useServices';
import { useToast } from './useToast';

interface Words {
  title: string;
  message: string;
  confirmLabel: string;
  /** Said once it is done. */
  done?: string;
}

/** Asks first, and is busy only while it removes. */
function useRemoval(
  remove: () => Promise<void>,
  words: () => Words | Promise<Words>,
) {
  const confirm = useConfirm();
  const toast = useToast();
  const removal = useAction(async (done?: string) => {
    await remove();
    if (done) {
      toast.success(done);
    }
  });
  const { run } = useAction(async () => {
    const { done, ...question } = await words();
    if (await confirm({ ...question, danger: true })) {
      await removal.run(done);
    }
  });
  return { run, busy: removal.busy };
}

export function useSignOut() {
  const { t } = useTranslation();
  const { signOut, signOutEmptiesApp } = useServices();
  return useRemoval(signOut, async () => {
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
  return useRemoval(useServices().deleteAllRecordings, () => ({
    title: t(`settings.deleteAll.${scope}.title`),
    message: t(`settings.deleteAll.${scope}.message`),
    confirmLabel: t('settings.deleteAll.confirm'),
    done: t(`settings.deleteAll.${scope}.done`),
  }));
}

export function useDeleteCar(vin: string, car: string) {
  const { t } = useTranslation();
  const { deleteCar } = useServices();
  return useRemoval(
    () => deleteCar(vin),
    () => ({
      title: t('settings.deleteCar.title', { car }),
      message: t('settings.deleteCar.message'),
      confirmLabel: t('common.delete'),
      done: t('settings.deleteCar.done', { car }),
    }),
  );
}

export function useDisconnectFleet() {
  const { t } = useTranslation();
  const alone = useConnections().join() === 'fleet';
  return useRemoval(useFleet().disconnect, () => ({
    title: t('fleet.disconnect.title'),
    message: t(`fleet.disconnect.${alone ? 'alone' : 'beside'}`),
    confirmLabel: t('fleet.disconnect.label'),
  }));
}
