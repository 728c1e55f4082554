import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChartMetricKey } from '../../analysis/reports/bucketViews';
import { hasRecordings } from '../../analysis/reports/totals';
import { useFormat } from '../../hooks/useFormat';
import { useTotalsReport } from '../../hooks/useReports';
import { useTotalsExport } from '../../hooks/useTotalsExport';
import { LoadedView, Screen, StateCard } from '../common';
import CostSummary from '../cost/CostSummary';
import ExportButtons from '../export/ExportButtons';
import BucketChartCard from './BucketChartCard';
import BucketTable from './BucketTable';
import ConsumptionCard from './ConsumptionCard';
import PeriodSelector from './PeriodSelector';
import type { ReportSectionProps } from './sectionProps';
import TotalsCard from './TotalsCard';

const TotalsSection = ({
  vehicle,
  period,
  onPeriodChange,
  onOpenRecordings,
}: ReportSectionProps) => {
  const { vin } = vehicle;
  const { t } = useTranslation();
  const format = useFormat(vin);
  const loadedReport = useTotalsReport(vin, period);
  const { buildCsv, buildPdf } = useTotalsExport(vehicle);
  const [metricKey, setMetricKey] = useState<ChartMetricKey>('distanceKm');

  const emptyState = (
    <StateCard
      icon="chart-simple"
      title={t('reports.empty.title')}
      message={t('reports.empty.message')}
      action={{
        label: t('reports.empty.action'),
        onPress: onOpenRecordings,
      }}
    />
  );

  return (
    <Screen>
      <PeriodSelector period={period} onChange={onPeriodChange} />
      <LoadedView
        loaded={loadedReport}
        isEmpty={report => !hasRecordings(report.totals)}
        empty={emptyState}
      >
        {report => (
          <>
            <BucketChartCard
              vin={vin}
              report={report}
              metricKey={metricKey}
              onMetricChange={setMetricKey}
            />
            <TotalsCard vin={vin} kind="drive" report={report} />
            <TotalsCard vin={vin} kind="charge" report={report} />
            <CostSummary vin={vin} period={period} />
            <ConsumptionCard
              vin={vin}
              factor="temperature"
              drives={report.drives}
            />
            <ConsumptionCard vin={vin} factor="speed" drives={report.drives} />
            <BucketTable vin={vin} report={report} />
            <ExportButtons
              vin={vin}
              nameParts={[
                format.carName(vehicle),
                t(`reports.period.units.${period.unit}`),
                period.from,
              ]}
              buildCsv={() => buildCsv(report)}
              buildPdf={() => buildPdf(report)}
            />
          </>
        )}
      </LoadedView>
    </Screen>
  );
};

export default TotalsSection;
