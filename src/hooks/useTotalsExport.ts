import { useTranslation } from 'react-i18next';
import {
  buildTotalsCsv,
  buildTotalsPdf,
} from '../analysis/reports/totalsExport';
import type { TotalsReport } from '../analysis/reports/totalsReport';
import { loadCostReport } from '../store/costReport';
import type { Vehicle } from '../types/vehicle';
import { useFormat } from './useFormat';
import { useMoneyFormat } from './useMoneyFormat';
import { useServices } from './useServices';

/** Returns the builders of the Totals files. They load the period's costs on demand. */
export function useTotalsExport(vehicle: Vehicle) {
  const { t } = useTranslation();
  const services = useServices();
  const format = useFormat(vehicle.vin);
  const money = useMoneyFormat();

  async function loadContent(report: TotalsReport) {
    const { charges } = await loadCostReport(
      services,
      vehicle.vin,
      report.period,
    );
    return { vehicle, report, costs: { charges, money } };
  }

  return {
    buildCsv: async (report: TotalsReport) =>
      buildTotalsCsv(t, format, await loadContent(report)),
    buildPdf: async (report: TotalsReport) =>
      buildTotalsPdf(t, format, await loadContent(report)),
  };
}
