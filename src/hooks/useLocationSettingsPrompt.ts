import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';
import { useServices } from './useServices';

/** Prompts to open the system settings: after a denial, the OS shows no further permission dialog. */
export function useLocationSettingsPrompt(): () => Promise<void> {
  const { t } = useTranslation();
  const { location } = useServices().device;
  const confirm = useConfirm();

  return async () => {
    const confirmed = await confirm({
      title: t('recordings.location.refused'),
      message: t('recordings.location.refusedHelp'),
      confirmLabel: t('recordings.location.openSettings'),
    });
    if (confirmed) {
      await location.openSettings();
    }
  };
}
