import { useTranslation } from 'react-i18next';
import {
  buildBucketHeaders,
  buildBucketRows,
} from '../../analysis/reports/bucketViews';
import { BUCKET_UNITS } from '../../analysis/reports/period';
import type { TotalsReport } from '../../analysis/reports/totalsReport';
import { useFormat } from '../../hooks/useFormat';
import { CollapsibleCard, Table } from '../common';
import { useOpenRecordings } from './useOpenRecordings';

const COLUMN_KEYS = ['distanceKm', 'whPerKm', 'energyAddedKwh'] as const;

interface Props {
  vin: string;
  report: TotalsReport;
}

/** The bars of the chart as rows with full-size touch targets. */
const BucketTable = ({ vin, report }: Props) => {
  const { t } = useTranslation();
  const format = useFormat(vin);
  const openRecordings = useOpenRecordings(vin);
  return (
    <CollapsibleCard
      title={t(`reports.buckets.titles.${BUCKET_UNITS[report.period.unit]}`)}
      subtitle={t('reports.buckets.hint')}
    >
      <Table
        columns={buildBucketHeaders(t, format, COLUMN_KEYS, report)}
        rows={buildBucketRows(t, format, COLUMN_KEYS, report).map(
          ({ bucket, cells }) => ({
            key: bucket.from,
            cells,
            onPress: () => openRecordings(bucket),
          }),
        )}
        empty={t('reports.empty.title')}
      />
    </CollapsibleCard>
  );
};

export default BucketTable;
