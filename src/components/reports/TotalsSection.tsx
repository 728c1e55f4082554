import { Screen } from '../common';
import PeriodSelector from './PeriodSelector';
import type { ReportSectionProps } from './sectionProps';

const TotalsSection = ({ period, onPeriodChange }: ReportSectionProps) => (
  <Screen>
    <PeriodSelector period={period} onChange={onPeriodChange} />
  </Screen>
);

export default TotalsSection;
