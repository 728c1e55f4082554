import { useTranslation } from 'react-i18next';
import type { Recording } from '../types/recording';
import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useFormat } from './useFormat';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Asks first, and shows the outcome. */
export function useDeleteRecording({ id, kind, startedAt, zone }: Recording) {
  const { t } = useTranslation();
  const { database } = useServices();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();

  return useAction(async () => {
    const when = format.dateTime(startedAt, zone);
    const agreed = await confirm({
      title: t(`recordings.delete.${kind}`),
      message: t('recordings.delete.message', { when }),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) {
      await database.erase.recording(id);
      toast.success(t('recordings.delete.done'));
    }
  }).run;
}
