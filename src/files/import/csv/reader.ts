import type { ImportStage } from '../../../database/importStage';
import type { Vehicle } from '../../../types/vehicle';
import type { Header } from '../columns';
import { createRefusal } from '../refusal';
import { InvalidRowError, type RowLog } from '../rowLog';
import { readCell } from '../text/cells';
import type { TextDocument } from '../text/documents';
import { createTimestampParser } from '../text/timestamps';
import type { FormatReader, ImportAnswers } from '../types';
import { createVehicle, parseVin } from '../vehicles';
import type { CsvDialect } from './dialect';
import { createCsvJoiner } from './joiner';
import { createSecondsEstimator, createTimeResolver } from './localTime';
import { createCsvParser, type CsvLayout, type RowParser } from './parser';
import { createSampleParser, hasReading, isUnreachable } from './samples';
import { CSV_STREAMS } from './tables';

/**
 * Returns a function that gives each row's VIN: its own, that of its
 * `vehicle_id`, or that of the previous row, starting from `defaultVin`.
 */
function createVinResolver(
  fileName: string,
  header: Header,
  defaultVin?: string,
) {
  const vinIndex = header.findIndex('vin');
  const idIndex = header.findIndex('vehicle_id');
  const vinById = new Map<string, string>();
  let previousVin = defaultVin;

  return (cells: string[]): string => {
    const id = readCell(cells, idIndex);
    const impliedVin = id && vinById.size > 0 ? vinById.get(id) : previousVin;
    const vin = parseVin(readCell(cells, vinIndex)) ?? impliedVin;
    if (!vin) {
      throw createRefusal('missingVin', { fileName });
    }
    if (id) {
      vinById.set(id, vin);
    }
    previousVin = vin;
    return vin;
  };
}

/** Reads TeslaFi and Tessie files. `dialects` is keyed by document index. */
export function createCsvReader(
  stage: ImportStage,
  rowLog: RowLog,
  dialects: Map<number, CsvDialect>,
  answers: ImportAnswers,
): FormatReader {
  const vehicleByVin = new Map<string, Vehicle>();

  function createRowParser(
    document: TextDocument,
    layout: CsvLayout,
  ): RowParser {
    const { header, table } = layout;
    const { stream = CSV_STREAMS.complete } = table;
    const dialect = dialects.get(document.index);
    const timeIndex = header.findIndex(table.timeColumn);
    const nameIndex = header.findIndex('display_name');
    const stateIndex = header.findIndex('state');
    const documentLog = rowLog.openDocument(document.name);
    const parseSample = createSampleParser(layout, dialect?.decimalMark);
    const parseTimestamp = createTimestampParser(
      dialect?.dateOrder ?? answers.dateOrder,
    );
    const isNewestFirst = dialect?.isNewestFirst ?? false;
    const resolveTime = createTimeResolver(
      dialect?.zoneAbbreviation === 'UTC' ? 'UTC' : answers.zone,
      isNewestFirst,
    );
    const estimateTime = createSecondsEstimator(isNewestFirst);
    const resolveVin = createVinResolver(
      document.name,
      header,
      dialect?.vin ?? answers.vin,
    );

    function stageRow(cells: string[]) {
      header.checkColumnCount(cells);
      const timeText = readCell(cells, timeIndex) ?? '';
      const timestamp = parseTimestamp(timeText);
      if (!timestamp) {
        throw new InvalidRowError(
          'invalidTimestamp',
          table.timeColumn,
          timeText,
        );
      }
      const sample = parseSample(cells, resolveTime(timestamp));
      if (!hasReading(sample) || isUnreachable(readCell(cells, stateIndex))) {
        return;
      }
      if (!timestamp.hasSeconds) {
        sample.t = estimateTime(sample.t);
        rowLog.markEstimatedTimes();
      }
      const vin = resolveVin(cells);
      if (!vehicleByVin.has(vin)) {
        vehicleByVin.set(vin, createVehicle(vin, readCell(cells, nameIndex)));
      }
      stage.add({ source: vin, stream, sample });
    }

    return {
      parseRow: (cells, lineNumber) =>
        documentLog.trackRow(lineNumber, () => stageRow(cells)),
      end: documentLog.end,
    };
  }

  return {
    createParser: document =>
      createCsvParser(document.name, layout =>
        createRowParser(document, layout),
      ),
    getVehicle: row => vehicleByVin.get(row.source),
    createJoiner: createCsvJoiner,
  };
}
