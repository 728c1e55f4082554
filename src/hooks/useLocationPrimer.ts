import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';
import { useServices } from './useServices';

/** Says once why the phone is about to ask for location. False if the owner backs out. */
export function useLocationPrimer(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { settings } = useServices();
  const confirm = useConfirm();

  return async () => {
    const { locationExplained, change } = settings.getState();
    if (locationExplained) {
      return true;
    }
    const agreed = await confirm({
      title: t('recordings.location.title'),
      message: t('recordings.location.message'),
      confirmLabel: t('common.continue'),
    });
    // A full disk must not keep a recording from starting.
    await change({ locationExplained: agreed }).catch(() => {});
    return agreed;
  };
}
