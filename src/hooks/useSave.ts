import { useTranslation } from 'react-i18next';
import { useToast } from './useToast';

/** For a choice that applies at once: none is dropped, and a failed save is shown. */
export function useSave<T>(save: (value: T) => Promise<void>) {
  const { t } = useTranslation();
  const toast = useToast();
  return (value: T) =>
    save(value).catch(() =>
      toast.error(t('settings.notSaved'), t('settings.notSavedMessage')),
    );
}
