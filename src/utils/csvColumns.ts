import type { Maybe } from '../types/common';
import type { CsvColumn } from '../types/exports';
import type { Format } from './format';
import { isKnown, round } from './numbers';
import { fromMetric, unitOf, type Quantity } from './units';
import { formatIsoTime } from './zone';

type NumberGetter<Row> = (row: Row) => Maybe<number>;

const DEFAULT_DECIMALS = 3;

/** Returns column factories for rows of type `Row`, in the units of `format`. */
export function createColumnBuilder<Row>(format: Format) {
  const createNumberColumn = (
    label: string,
    getValue: NumberGetter<Row>,
    { unit = '', decimals = DEFAULT_DECIMALS } = {},
  ): CsvColumn<Row> => ({
    header: unit ? `${label} (${unit})` : label,
    getCell(row) {
      const value = getValue(row);
      return isKnown(value) ? round(value, decimals) : null;
    },
  });

  return {
    createNumberColumn,

    createTextColumn: (
      header: string,
      getCell: (row: Row) => Maybe<string>,
    ): CsvColumn<Row> => ({ header, getCell }),

    /** Converts a metric value to the car's unit, which the header names. */
    createQuantityColumn(
      label: string,
      quantity: Quantity,
      getMetric: NumberGetter<Row>,
      decimals = DEFAULT_DECIMALS,
    ): CsvColumn<Row> {
      const unit = unitOf(quantity, format.units);
      return createNumberColumn(
        label,
        row => fromMetric(getMetric(row) ?? NaN, unit),
        { unit: format.unit(quantity), decimals },
      );
    },

    /** Formats epoch milliseconds as ISO 8601 with the offset of the row's time zone. */
    createTimeColumn: (
      header: string,
      getTime: NumberGetter<Row>,
      getZone: (row: Row) => string,
    ): CsvColumn<Row> => ({
      header,
      getCell(row) {
        const time = getTime(row);
        return isKnown(time) ? formatIsoTime(time, getZone(row)) : null;
      },
    }),
  };
}
