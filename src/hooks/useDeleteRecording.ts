import { useTranslation } from 'react-i18next';
import type { Recording } from '../types/recording';
import { useDestructiveAction } from './useDestructiveAction';
import { useFormat } from './useFormat';
import { useServices } from './useServices';

/** Returns a function that deletes the recording after a confirmation. */
export function useDeleteRecording({ id, kind, startedAt, zone }: Recording) {
  const { t } = useTranslation();
  const { database } = useServices();
  const format = useFormat();
  return useDestructiveAction(
    () => database.erase.recording(id),
    () => ({
      title: t(`recordings.delete.${kind}`),
      message: t('recordings.delete.message', {
        when: format.dateTime(startedAt, zone),
      }),
      confirmLabel: t('common.delete'),
      successMessage: t('recordings.delete.done'),
    }),
  ).run;
}
