import type { ComponentType } from 'react';
import BatterySection from '../../../components/battery/BatterySection';
import CostSection from '../../../components/cost/CostSection';
import LogbookSection from '../../../components/logbook/LogbookSection';
import type { ReportSectionProps } from '../../../components/reports/sectionProps';
import TotalsSection from '../../../components/reports/TotalsSection';

/** In the order of the filter pills. Each key is also a key of `reports.sections`. */
export const SECTIONS = {
  totals: TotalsSection,
  battery: BatterySection,
  logbook: LogbookSection,
  cost: CostSection,
} satisfies Record<string, ComponentType<ReportSectionProps>>;

export type SectionName = keyof typeof SECTIONS;
