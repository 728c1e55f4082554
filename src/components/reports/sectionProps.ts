import type { Period } from '../../analysis/reports/period';
import type { Vehicle } from '../../types/vehicle';

/** The props of each report section. A section owns its scroll view. */
export interface ReportSectionProps {
  vehicle: Vehicle;
  /** Shared by all sections, so that it survives a change of section. */
  period: Period;
  onPeriodChange(period: Period): void;
  onOpenRecordings(): void;
}
