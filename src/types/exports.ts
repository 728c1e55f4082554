import type { Bars } from '../analysis/geometry/bars';
import type { Chart } from '../analysis/geometry/chart';
import type { RoutePoint } from '../analysis/geometry/route';
import type { Hue } from '../theme';
import type { Measure } from '../utils/format';
import type { Maybe } from './common';

/** A string is always written as text, and a number as a number. Null, undefined and NaN are empty. */
export type CsvCell = Maybe<string | number>;

export interface CsvColumn<Row> {
  header: string;
  getCell(row: Row): CsvCell;
}

export interface CsvTable<Row> {
  columns: CsvColumn<Row>[];
  rows: Row[];
}

export interface PdfFigure {
  label: string;
  measure: Measure;
  note?: string;
  hue?: Hue;
}

export interface PdfTable {
  kind: 'table';
  title?: string;
  /** A `numeric` column is right-aligned. `numeric` and `noWrap` cells stay on one line. */
  columns: { header: string; numeric?: boolean; noWrap?: boolean }[];
  rows: string[][];
  /** A final row in bold. */
  totals?: string[];
}

export type PdfChart =
  { kind: 'lines'; chart: Chart } | { kind: 'bars'; chart: Bars };

export type PdfBlock =
  | PdfTable
  | PdfChart
  | { kind: 'chartPair'; charts: [PdfChart, PdfChart] }
  | { kind: 'figures'; title?: string; figures: PdfFigure[] }
  | { kind: 'route'; title: string; route: RoutePoint[] }
  | { kind: 'note'; title?: string; text: string };

/** A printable document as data. Every string in it is plain text. */
export interface PdfDocument {
  title: string;
  subtitle: string;
  blocks: PdfBlock[];
}

export type RecordingExportKind = 'samples' | 'statistics' | 'report' | 'route';
