import type { StagedRow } from '../../database/importStage';
import type { Sample } from '../../types/sample';
import type { Vehicle } from '../../types/vehicle';
import type { LineParser, TextDocument } from './text/documents';

export type ImportFormat = 'teslaFi' | 'tessie' | 'tessieRaw' | 'teslaMate';

export type DateOrder = 'dmy' | 'mdy';

/** The UTC offset of a file's local timestamps at time `t`. */
export interface OffsetHint {
  t: number;
  offsetMs: number;
}

/** What the files do not state. An absent key needs no answer. */
export interface ImportQuestions {
  zone?: { abbreviation?: string; hint?: OffsetHint };
  dateOrder?: { example: string };
  vin?: true;
}

export interface ImportAnswers {
  /** The IANA zone of local timestamps, and of each recording's calendar day. */
  zone: string;
  dateOrder?: DateOrder;
  /** The car of rows that have no VIN. */
  vin?: string;
}

export type SkipReason =
  | 'invalidTimestamp'
  | 'invalidNumber'
  | 'columnCount'
  | 'duplicate'
  | 'unknownCar';

export interface SkippedRows {
  reason: SkipReason;
  rowCount: number;
  /** Localized. For invalid rows, it names the file, line and value of the first. */
  explanation: string;
}

/** The totals of one car's new recordings. */
export interface CarTotals {
  vehicle: Vehicle;
  driveCount: number;
  chargeCount: number;
  distanceKm: number | null;
  energyAddedKwh: number | null;
  fromT: number;
  toT: number;
}

export interface ImportTotals {
  cars: CarTotals[];
  newCount: number;
  /** Recordings that overlap a stored one, and are not saved. */
  existingCount: number;
}

export interface ImportPreview extends ImportTotals {
  format: ImportFormat;
  zone: string;
  /** Includes the skipped rows. */
  rowCount: number;
  skipped: SkippedRows[];
  /** Some timestamps had no seconds, so rows were spread over their minute. */
  hasEstimatedTimes: boolean;
}

/** Turns one car's staged rows, in time order, into samples. A row may yield none. */
export type RowJoiner = (row: StagedRow) => Sample | undefined;

/** The part of an import that depends on the format. */
export interface FormatReader {
  createParser(document: TextDocument): LineParser;
  /** Call after every document has been parsed. */
  getVehicle(row: StagedRow): Vehicle | undefined;
  createJoiner(): RowJoiner;
}
