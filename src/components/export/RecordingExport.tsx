import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenRecording } from '../../analysis/openRecording';
import { useExport } from '../../hooks/useExport';
import { useSampleCount } from '../../hooks/useSampleCount';
import type { RecordingExportKind } from '../../types/exports';
import { Button, JobCard, Screen } from '../common';
import ExportChoices from './ExportChoices';
import ExportSummary from './ExportSummary';

const RecordingExport = ({ open: stored }: { open: OpenRecording }) => {
  const { t } = useTranslation();
  const { exportAndShare, cancel, progress } = useExport();
  const [exportKind, setExportKind] = useState<RecordingExportKind>('samples');
  const sampleCount = useSampleCount(stored.recording);
  const open = { ...stored, recording: { ...stored.recording, sampleCount } };
  const isExporting = progress !== null;

  const shareRecording = () =>
    exportAndShare((exporter, job) =>
      exporter.exportRecording(open, exportKind, job),
    );

  const footer = isExporting ? (
    <JobCard
      label={t('exports.writing')}
      progress={progress}
      onCancel={cancel}
    />
  ) : (
    <Button
      icon="arrow-up-from-bracket"
      label={t(`exports.kinds.${exportKind}.share`)}
      onPress={shareRecording}
    />
  );

  return (
    <Screen footer={footer}>
      <ExportSummary {...open} />
      <ExportChoices
        open={open}
        selected={exportKind}
        onSelect={setExportKind}
        disabled={isExporting}
      />
    </Screen>
  );
};

export default RecordingExport;
