export type DecimalMark = '.' | ',';

/** How the loggers, PostgreSQL and spreadsheets spell a missing value. */
const MISSING_VALUE = /^(none|null|nil|nan|#?n\/a|<invalid>|\\N|-)$/i;

const GROUPED_NUMBER = {
  '.': /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/,
  ',': /^-?[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/,
};
const GROUP_SEPARATOR = { '.': /,/g, ',': /\./g };

/** Returns the trimmed cell, or undefined for a missing value or an `index` of -1. */
export function readCell(cells: string[], index: number): string | undefined {
  const cell = index < 0 ? undefined : cells[index]?.trim();
  // A space after the delimiter makes the quotes part of the cell.
  const text = cell?.startsWith('"') ? cell.replace(/^"(.*)"$/, '$1') : cell;
  return text && !MISSING_VALUE.test(text) ? text : undefined;
}

/** Drops letter case, spaces and punctuation: `Shift State` equals `shift_state`. */
export const normalizeKey = (text: string): string =>
  text.toLowerCase().replace(/[^a-z0-9]/g, '');

/** Returns undefined for `1,234`, where the mark may also group thousands. */
export function detectDecimalMark(text: string): DecimalMark | undefined {
  const mark = /\d([.,])(\d{1,2}|\d{4,})$/.exec(text)?.[1];
  return mark === '.' || mark === ',' ? mark : undefined;
}

/** Returns NaN for invalid `text`. `decimalMark` only decides forms such as `1,234`. */
export function parseNumber(text: string, decimalMark: DecimalMark): number {
  const plainValue = decimalMark === '.' ? Number(text) : NaN;
  if (!Number.isNaN(plainValue)) {
    return plainValue;
  }
  const compact = text
    .replace(/(\d)[\s'’](?=\d{3})/g, '$1')
    .replace(/(\d)\s?%$/, '$1')
    .replace('\u2212', '-');
  const ungrouped = GROUPED_NUMBER[decimalMark].test(compact)
    ? compact.replace(GROUP_SEPARATOR[decimalMark], '')
    : compact;
  return Number(ungrouped.replace(',', '.'));
}
