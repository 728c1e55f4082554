import Papa from 'papaparse';
import type { Job } from '../../types/common';
import type { Region } from '../../types/device';
import type { CsvCell, CsvColumn, CsvTable } from '../../types/exports';
import type { OutputFile } from '../../types/files';
import { isKnown } from '../../utils/numbers';
import { forEachBatch } from '../batches';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';

/**
 * Text that a spreadsheet would evaluate. Papa's `escapeFormulae` is not used
 * because it would also escape a negative number with a decimal comma.
 */
const FORMULA_START = /^(?:\s*[=+\-@]|[\t\r])/;

type CsvRegion = Pick<Region, 'decimalSeparator'>;

/** Writes the header row to `file`, and returns a function that appends rows. */
export async function startCsv<Row>(
  file: OutputFile,
  columns: CsvColumn<Row>[],
  { decimalSeparator }: CsvRegion,
): Promise<(rows: Row[]) => Promise<void>> {
  const delimiter = decimalSeparator === ',' ? ';' : ',';

  function encodeCell(cell: CsvCell): string | null {
    if (typeof cell === 'string') {
      return FORMULA_START.test(cell) ? `'${cell}` : cell;
    }
    return isKnown(cell) ? String(cell).replace('.', decimalSeparator) : null;
  }

  const encodeLines = (lines: (string | null)[][]) =>
    Papa.unparse(lines, { delimiter, newline: NEWLINE }) + NEWLINE;
  const encodeRow = (row: Row) =>
    columns.map(column => encodeCell(column.getCell(row)));

  const headers = columns.map(column => encodeCell(column.header));
  await file.append(BYTE_ORDER_MARK + encodeLines([headers]));

  return async rows => {
    if (rows.length > 0) {
      await file.append(encodeLines(rows.map(encodeRow)));
    }
  };
}

export async function writeCsv<Row>(
  file: OutputFile,
  { columns, rows }: CsvTable<Row>,
  region: CsvRegion,
  job: Job,
): Promise<void> {
  await forEachBatch(rows, job, await startCsv(file, columns, region));
}
