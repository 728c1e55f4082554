import { selectByRecordingId, type RecordingStarts } from './annotations';
import { defineTable, plain, type Sql } from './table';

/** The total that the owner entered for one charge, which overrides its tariff. */
export const chargeTotalsTable = defineTable<{
  recordingId: string;
  amount: number;
}>('chargeTotals', { recordingId: plain, amount: plain });

export const createChargeTotalQueries = (sql: Sql) => ({
  getByRecordingId: (vin: string, recordings: RecordingStarts) =>
    selectByRecordingId(sql, chargeTotalsTable, vin, recordings),
  async getAmount(recordingId: string): Promise<number | null> {
    const [row] = await chargeTotalsTable.select(sql, 'WHERE recordingId = ?', [
      recordingId,
    ]);
    return row?.amount ?? null;
  },
  /** A null `amount` deletes the total. */
  save: (recordingId: string, amount: number | null) =>
    sql.write([
      amount === null
        ? chargeTotalsTable.remove('recordingId = ?', [recordingId])
        : chargeTotalsTable.put({ recordingId, amount }),
    ]),
});
