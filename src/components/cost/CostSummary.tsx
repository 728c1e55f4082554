import type { DayRange } from '../../analysis/reports/period';
import { useCostReport } from '../../hooks/useCost';
import { LoadedView } from '../common';
import CostTotalsCard from './CostTotalsCard';

interface Props {
  vin: string;
  period: DayRange;
}

/** Loads and shows the period's cost. Empty if the period has no charges. */
const CostSummary = ({ vin, period }: Props) => (
  <LoadedView
    loaded={useCostReport(vin, period)}
    isEmpty={({ charges }) => charges.length === 0}
  >
    {report => <CostTotalsCard vin={vin} report={report} />}
  </LoadedView>
);

export default CostSummary;
