import { calculateChargeCost } from '../analysis/cost/chargeCost';
import { buildCostReport, type CostReport } from '../analysis/cost/costReport';
import type { DayRange } from '../analysis/reports/period';
import { hasActivity } from '../analysis/reports/totals';
import type { CoreServices } from '../services/core';
import { mapWithYields } from '../utils/mapWithYields';

/** Prices the charges of `days` from their stored statistics. It reads no samples. */
export async function loadCostReport(
  { database, device }: Pick<CoreServices, 'database' | 'device'>,
  vin: string,
  days: DayRange,
): Promise<CostReport> {
  const recordings = await database.recordings.listStats({ vin, days });
  const [places, enteredTotals] = await Promise.all([
    database.places.list(),
    database.chargeTotals.getByRecordingId(vin, recordings),
  ]);
  const chargeRecordings = recordings
    .filter(({ kind }) => kind === 'charge')
    .filter(hasActivity);
  const charges = await mapWithYields(
    chargeRecordings,
    recording => ({
      recording,
      cost: calculateChargeCost(
        recording,
        places,
        enteredTotals.get(recording.id)?.amount,
      ),
    }),
    device.nextTurn,
  );
  return buildCostReport(
    charges,
    recordings.filter(({ kind }) => kind === 'drive'),
  );
}
