import { useBatteryReport } from '../../hooks/useReports';
import { LoadedView, Screen } from '../common';
import type { ReportSectionProps } from '../reports/sectionProps';
import BatteryReportView from './BatteryReportView';

/** Covers the car's whole history, so it has no period selector. */
const BatterySection = ({ vehicle }: ReportSectionProps) => (
  <Screen>
    <LoadedView loaded={useBatteryReport(vehicle.vin)}>
      {report => <BatteryReportView vehicle={vehicle} report={report} />}
    </LoadedView>
  </Screen>
);

export default BatterySection;
