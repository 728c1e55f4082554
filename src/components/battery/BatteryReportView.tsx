import { useTranslation } from 'react-i18next';
import {
  buildBatteryCsv,
  buildBatteryPdf,
} from '../../analysis/battery/batteryExport';
import {
  buildEstimateFigures,
  listRequirements,
} from '../../analysis/battery/batteryFigures';
import type { BatteryReport } from '../../analysis/battery/batteryReport';
import { listTrendKeys } from '../../analysis/battery/trendChart';
import { useSnapshot } from '../../hooks/useCars';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useCarSettings } from '../../hooks/useSettings';
import type { Vehicle } from '../../types/vehicle';
import { Caption, Card, SectionCard, StateCard } from '../common';
import ExportButtons from '../export/ExportButtons';
import MethodCard from '../reports/MethodCard';
import ChargingHabitsCard from './ChargingHabitsCard';
import EstimatesCard from './EstimatesCard';
import HealthCard from './HealthCard';
import RequirementList from './RequirementList';
import TrendCard from './TrendCard';

interface Props {
  vehicle: Vehicle;
  report: BatteryReport;
}

const BatteryReportView = ({ vehicle, report }: Props) => {
  const { vin } = vehicle;
  const { t } = useTranslation();
  const format = useFormat(vin);
  const zone = useServices().device.region.timeZone();
  const reading = useSnapshot(vin)?.reading;
  const carCounter = reading?.battery.chargeToMaxCount;
  const pdfContext = {
    vehicle,
    carCounter,
    asNewKwh: useCarSettings(vin).asNewCapacityKwh,
    odometerKm: reading?.drive.odometerKm,
  };
  const figures = buildEstimateFigures(t, format, report);
  const requirements = listRequirements(t, report);

  if (figures.length === 0) {
    return (
      <>
        <StateCard
          icon="battery-half"
          title={t('battery.requirements.emptyTitle')}
          message={t('battery.requirements.emptyMessage')}
        >
          <RequirementList requirements={requirements} />
        </StateCard>
        <HealthCard vin={vin} report={report} />
        <ChargingHabitsCard vin={vin} report={report} carCounter={carCounter} />
      </>
    );
  }

  return (
    <>
      <HealthCard vin={vin} report={report} />
      <EstimatesCard figures={figures} />
      <MethodCard
        paragraphs={[
          ...figures.map(({ label, method }) =>
            t('battery.estimates.labelledMethod', { label, method }),
          ),
          t('battery.estimates.bandMethod'),
        ]}
      />
      {requirements.length > 0 && (
        <SectionCard title={t('battery.requirements.title')}>
          <RequirementList requirements={requirements} />
        </SectionCard>
      )}
      {listTrendKeys(report).map(trendKey => (
        <TrendCard
          key={trendKey}
          vin={vin}
          report={report}
          trendKey={trendKey}
        />
      ))}
      <ChargingHabitsCard vin={vin} report={report} carCounter={carCounter} />
      <Card filled>
        <Caption
          title={t('battery.disclaimer.title')}
          notes={[t('battery.disclaimer.message')]}
        />
      </Card>
      <ExportButtons
        vin={vin}
        nameParts={[format.carName(vehicle), t('reports.sections.battery')]}
        buildCsv={() => buildBatteryCsv(t, format, report, zone)}
        buildPdf={() => buildBatteryPdf(t, format, report, pdfContext)}
      />
    </>
  );
};

export default BatteryReportView;
