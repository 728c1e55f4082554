import { i18n } from '../../locales';
import { createRefusal } from './refusal';
import type { SkippedRows, SkipReason } from './types';

/** A document above both limits is rejected as malformed: its remaining rows would give wrong statistics. */
const MAX_INVALID_ROW_COUNT = 10;
const MAX_INVALID_ROW_FRACTION = 0.1;

const MAX_VALUE_LENGTH = 40;

type InvalidRowReason = Exclude<SkipReason, 'duplicate' | 'unknownCar'>;

export class InvalidRowError extends Error {
  readonly reason: InvalidRowReason;
  readonly values: { column?: string; value?: string };

  constructor(reason: InvalidRowReason, column?: string, value?: string) {
    super(`Invalid row: reason=${reason}, column=${column}`);
    this.reason = reason;
    this.values = { column, value: value?.slice(0, MAX_VALUE_LENGTH) };
  }
}

const explainSkip = (reason: SkipReason, values: object): string =>
  i18n.t(`imports.skipped.${reason}`, { replace: values });

/** Counts the rows of an import, and the skipped ones by reason. */
export function createRowLog() {
  const skippedByReason = new Map<SkipReason, SkippedRows>();
  let totalRowCount = 0;
  let hasEstimatedTimes = false;

  function skipRow(reason: SkipReason, values: object = {}) {
    const entry = skippedByReason.get(reason) ?? {
      reason,
      rowCount: 0,
      explanation: explainSkip(reason, values),
    };
    entry.rowCount += 1;
    skippedByReason.set(reason, entry);
  }

  function openDocument(fileName: string) {
    let rowCount = 0;
    let invalidRowCount = 0;
    let firstExplanation = '';

    function skipInvalidRow(error: InvalidRowError, lineNumber: number) {
      const values = { ...error.values, fileName, lineNumber };
      firstExplanation ||= explainSkip(error.reason, values);
      invalidRowCount += 1;
      skipRow(error.reason, values);
    }

    return {
      /** Counts a row, as skipped if `parseRow` throws an `InvalidRowError`. */
      trackRow(lineNumber: number, parseRow: () => void) {
        rowCount += 1;
        totalRowCount += 1;
        try {
          parseRow();
        } catch (error) {
          if (!(error instanceof InvalidRowError)) {
            throw error;
          }
          skipInvalidRow(error, lineNumber);
        }
      },
      /** Throws a refusal if too many of the document's rows were invalid. */
      end() {
        const limit = Math.max(
          MAX_INVALID_ROW_COUNT,
          rowCount * MAX_INVALID_ROW_FRACTION,
        );
        const hasNoValidRow = rowCount > 0 && invalidRowCount === rowCount;
        if (invalidRowCount > limit || hasNoValidRow) {
          throw createRefusal('invalidRows', {
            invalidRowCount,
            rowCount,
            explanation: firstExplanation,
          });
        }
      },
    };
  }

  return {
    openDocument,
    skipRow,
    markEstimatedTimes() {
      hasEstimatedTimes = true;
    },
    getReport: () => ({
      rowCount: totalRowCount,
      skipped: [...skippedByReason.values()],
      hasEstimatedTimes,
    }),
  };
}

export type RowLog = ReturnType<typeof createRowLog>;
