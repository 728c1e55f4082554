import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useExport } from '../../hooks/useExport';
import { useFormat } from '../../hooks/useFormat';
import type { Job } from '../../types/common';
import type { CsvTable, PdfDocument } from '../../types/exports';
import { partOf } from '../../utils/job';
import { JobCard, Pill, Row } from '../common';

interface Props<CsvRow> {
  /** Joined into the file name, such as `[carName, 'logbook', '2026']`. */
  nameParts: string[];
  vin: string;
  buildCsv(): CsvTable<CsvRow> | Promise<CsvTable<CsvRow>>;
  buildPdf(job: Job): PdfDocument | Promise<PdfDocument>;
}

/** The fraction of the progress bar that `buildCsv` or `buildPdf` fills. */
const BUILD_PROGRESS = 0.3;

/** CSV and PDF buttons. A progress card replaces them while a file is written. */
const ExportButtons = <CsvRow,>({
  nameParts,
  vin,
  buildCsv,
  buildPdf,
}: Props<CsvRow>) => {
  const { t } = useTranslation();
  const format = useFormat(vin);
  const { exportAndShare, cancel, progress } = useExport();

  const shareCsv = () =>
    exportAndShare(async (exporter, job) => {
      const table = await buildCsv();
      const writeJob = partOf(job, BUILD_PROGRESS, 1);
      return exporter.exportCsv(nameParts, table, writeJob);
    });

  const sharePdf = () =>
    exportAndShare(async (exporter, job) => {
      const document = await buildPdf(partOf(job, 0, BUILD_PROGRESS));
      const printJob = partOf(job, BUILD_PROGRESS, 1);
      return exporter.exportPdf(nameParts, document, format, printJob);
    });

  if (progress !== null) {
    return (
      <JobCard
        label={t('exports.writing')}
        progress={progress}
        onCancel={cancel}
      />
    );
  }
  return (
    <Row wrap>
      <Pill
        icon="file-csv"
        label={t('exports.exportCsv')}
        onPress={shareCsv}
        style={styles.button}
      />
      <Pill
        icon="file-pdf"
        label={t('exports.exportPdf')}
        onPress={sharePdf}
        style={styles.button}
      />
    </Row>
  );
};

export default ExportButtons;

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
