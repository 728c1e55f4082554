import { useTranslation } from 'react-i18next';
import type { Exporter, ExportResult } from '../store/exporter';
import type { Job } from '../types/common';
import { useAction } from './useAction';
import { useJob } from './useJob';
import { useServices } from './useServices';
import { useToast } from './useToast';

type ExportTask = (exporter: Exporter, job: Job) => Promise<ExportResult>;

/** Runs an export as a cancellable job, then opens the share sheet. Failures are shown as toasts. */
export function useExport() {
  const { t } = useTranslation();
  const { exporter } = useServices();
  const toast = useToast();
  const { run, cancel, progress } = useJob();

  async function exportAndShare(task: ExportTask): Promise<void> {
    const result = await run(job => task(exporter, job)).catch(() =>
      toast.error(t('exports.writeFailed'), t('exports.writeFailedHint')),
    );
    if (result) {
      await result.file
        .share(result.mimeType)
        .catch(() =>
          toast.error(t('exports.shareFailed'), t('exports.shareFailedHint')),
        );
    }
  }

  // `useAction` ignores a second tap, which would replace the file while the share sheet opens.
  const action = useAction(exportAndShare);

  return { exportAndShare: action.run, cancel, progress };
}
