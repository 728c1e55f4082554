import { useTranslation } from 'react-i18next';
import { MINUTE } from '../utils/clock';
import { useAction } from './useAction';
import { useFormat } from './useFormat';
import { useJob } from './useJob';
import { useNow } from './useNow';
import { useServices } from './useServices';
import { useSettings } from './useSettings';
import { useToast } from './useToast';

/** Such as "3 days ago", or "Never". */
export function useLastBackupAge(): string {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE);
  const at = useSettings(state => state.lastBackupAt);
  return at === null ? t('backup.never') : format.age(now - at);
}

export function useBackup() {
  const { t } = useTranslation();
  const { backups } = useServices();
  const toast = useToast();
  const { run, cancel, progress } = useJob();

  const backUp = useAction((passphrase: string) =>
    run(async job =>
      (await backups.backUp(passphrase, job))
        ? toast.success(t('backup.done'))
        : toast.info(t('backup.notKept'), t('backup.notKeptHint')),
    ),
  );

  return { backUp: backUp.run, cancel, progress };
}
