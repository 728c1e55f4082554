import Papa from 'papaparse';
import { NUMBER_GAUGES, TEXT_GAUGES, type Gauges } from './gauges';

export type LogRow = Gauges;

/** Unix time in seconds has 10 digits, and in microseconds 16. */
const isSecondsOrMicroseconds = (t: number) =>
  (t >= 1e9 && t < 1e10) || t >= 1e14;

function parseRow(cells: Record<string, string | undefined>, index: number) {
  const fault = (text: string) => new Error(`Row ${index + 1}: ${text}.`);
  const text = (column: string) => cells[column]?.trim() || null;
  const number = (column: string) => {
    const cell = text(column);
    const value = cell === null ? null : Number(cell.replace(',', '.'));
    if (value !== null && !Number.isFinite(value)) {
      throw fault(`${column} holds "${cell}", which is not a number`);
    }
    return value;
  };

  const t = number('t_ms');
  if (t === null) {
    throw fault('t_ms is empty');
  }
  if (/e/i.test(String(cells.t_ms))) {
    throw fault(`t_ms holds "${cells.t_ms}": a spreadsheet has rounded it`);
  }
  if (t < 0 || isSecondsOrMicroseconds(t)) {
    throw fault(`t_ms holds ${t}, which is not a time in milliseconds`);
  }
  const row: LogRow = { t_ms: t };
  NUMBER_GAUGES.forEach(column => (row[column] = number(column)));
  TEXT_GAUGES.forEach(column => (row[column] = text(column)));
  return row;
}

/** Reads a CSV log by its column names. Any column but `t_ms` may be absent. */
export function parseLog(csv: string): LogRow[] {
  const header = csv.search(/^.*\bt_ms\b/im);
  if (header < 0) {
    throw new Error('The log has no t_ms column.');
  }
  const table = csv.slice(header);
  const { data } = Papa.parse<Record<string, string>>(table, {
    header: true,
    delimiter: table.match(/^.*?([,;\t|])/)?.[1] ?? ',',
    skipEmptyLines: 'greedy',
    transformHeader: name => name.trim().toLowerCase(),
  });
  if (data.length === 0) {
    throw new Error('The log has no rows.');
  }
  return data.map(parseRow);
}
