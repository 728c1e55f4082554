import { useTranslation } from 'react-i18next';
import {
  buildBucketHeaders,
  buildBucketRows,
} from '../../analysis/reports/bucketViews';
import type { TotalsReport } from '../../analysis/reports/totalsReport';
import { useCramped } from '../../hooks/useCramped';
import { useFormat } from '../../hooks/useFormat';
import { CollapsibleCard, Table } from '../common';
import { useOpenRecordings } from './useOpenRecordings';

const COLUMN_KEYS = ['distanceKm', 'whPerKm', 'energyAddedKwh'] as const;
const NARROW_COLUMN_KEYS = ['distanceKm', 'energyAddedKwh'] as const;

interface Props {
  vin: string;
  report: TotalsReport;
}

/** The bars of the chart as rows with full-size touch targets. */
const BucketTable = ({ vin, report }: Props) => {
  const { t } = useTranslation();
  const format = useFormat(vin);
  const openRecordings = useOpenRecordings(vin);
  const columnKeys = useCramped() ? NARROW_COLUMN_KEYS : COLUMN_KEYS;
  return (
    <CollapsibleCard
      title={t('reports.buckets.table')}
      subtitle={t('reports.buckets.hint')}
    >
      <Table
        columns={buildBucketHeaders(t, format, columnKeys, report)}
        rows={buildBucketRows(t, format, columnKeys, report).map(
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
