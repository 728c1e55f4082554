import type { Sample } from '../types/sample';
import { packJson, unpackJson } from '../utils/packedJson';
import { KM_PER_MILE } from '../utils/units';

type Field = keyof Sample;
type Cell = Sample[Field];

/**
 * One field of a block. Each step is a whole number's difference from the last
 * one present, or null where the value is missing. That number is an index into
 * `words`, or else the value is the number over `per`, times `unit`.
 */
interface Column {
  steps: (number | null)[];
  words?: Cell[];
  per?: number;
  unit?: number;
}

/** The car sends these in miles, where they have few decimals. */
const IN_MILES: Field[] = [
  'speedKmh',
  'odometerKm',
  'ratedRangeKm',
  'rangeAddedKm',
];

/** The finest that a car sends: a millionth of a degree or of a mile. */
const FINEST = 1e6;

function differences(cells: Cell[], toWhole: (cell: Cell) => number) {
  let last = 0;
  return cells.map(cell => {
    if (cell === undefined) {
      return null;
    }
    const step = toWhole(cell) - last;
    last += step;
    return step;
  });
}

function packColumn(field: Field, cells: Cell[]): Column {
  const present = cells.filter(cell => cell !== undefined);
  if (typeof present[0] !== 'number') {
    const words: Cell[] = [...new Set(present)];
    return { words, steps: differences(cells, cell => words.indexOf(cell)) };
  }
  const unit = IN_MILES.includes(field) ? KM_PER_MILE : undefined;
  let per = 1;
  const scaled = (cell: Cell) => (Number(cell) / (unit ?? 1)) * per;
  for (const cell of present) {
    while (
      per < FINEST &&
      Math.abs(scaled(cell) - Math.round(scaled(cell))) > per / FINEST / 2
    ) {
      per *= 10;
    }
  }
  const steps = differences(cells, cell => Math.round(scaled(cell)));
  return { unit, per: per === 1 ? undefined : per, steps };
}

/** Named columns of differences, as JSON, deflated, in base64. */
export function packSamples(samples: Sample[]): string {
  const fields = Object.keys(Object.assign({}, ...samples)) as Field[];
  const columns: Partial<Record<Field, Column>> = {};
  for (const field of fields) {
    const cells = samples.map(sample => sample[field]);
    if (cells.some(cell => cell !== undefined)) {
      columns[field] = packColumn(field, cells);
    }
  }
  return packJson(columns);
}

export function unpackSamples(block: string): Sample[] {
  const columns = unpackJson<Record<string, Column> & { t: Column }>(block);
  const samples = columns.t.steps.map((): Record<string, Cell> & Sample => ({
    t: 0,
  }));
  for (const [field, column] of Object.entries(columns)) {
    const { steps, words, per = 1, unit = 1 } = column;
    let whole = 0;
    samples.forEach((sample, index) => {
      const step = steps[index];
      if (typeof step === 'number') {
        whole += step;
        sample[field] = words ? words[whole] : (whole / per) * unit;
      }
    });
  }
  return samples;
}
