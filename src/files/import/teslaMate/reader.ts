import type { ImportStage, StagedRow } from '../../../database/importStage';
import type { Sample } from '../../../types/sample';
import type { Vehicle } from '../../../types/vehicle';
import { KM_PER_MILE } from '../../../utils/units';
import {
  createNumbersParser,
  parseChargeCurrent,
  type Header,
  type NumberColumns,
} from '../columns';
import { InvalidRowError, type RowLog } from '../rowLog';
import { readCell } from '../text/cells';
import type { LineParser, TextDocument } from '../text/documents';
import { createTimestampParser } from '../text/timestamps';
import type { FormatReader } from '../types';
import { createVehicle, parseVin } from '../vehicles';
import { createDumpParser, unescapeText, type TableRowParser } from './dump';
import { createTeslaMateJoiner, TESLAMATE_STREAMS } from './joiner';

/** The columns of `positions` and `charges`. */
const NUMBER_COLUMNS: NumberColumns = {
  defaultUnits: { distance: 'km', speed: 'kmh', temperature: 'C', length: 'm' },
  names: {
    lat: 'latitude',
    lon: 'longitude',
    elevationM: 'elevation',
    speedKmh: 'speed',
    powerKw: 'power',
    odometerKm: 'odometer',
    ratedRangeKm: 'rated_battery_range_km',
    soc: 'battery_level',
    usableSoc: 'usable_battery_level',
    insideTempC: 'inside_temp',
    outsideTempC: 'outside_temp',
    energyAddedKwh: 'charge_energy_added',
    chargerPowerKw: 'charger_power',
    chargerVolts: 'charger_voltage',
    chargerAmps: 'charger_actual_current',
    chargerPhases: 'charger_phases',
  },
};

/** A streamed position has no range, and an odometer in steps of 0.1 mi. */
function isStreamed({ ratedRangeKm, odometerKm = NaN }: Sample): boolean {
  const steps = (odometerKm / KM_PER_MILE) * 10;
  return (
    ratedRangeKm === undefined && Math.abs(steps - Math.round(steps)) < 1e-4
  );
}

/** Returns a function that reads the named column of a row, or '' for a null. */
function createCellReader(header: Header, name: string) {
  const index = header.findIndex(name);
  return (cells: string[]) => readCell(cells, index) ?? '';
}

/**
 * Reads one TeslaMate backup. Its tables can come in any order, so rows are
 * staged under their own foreign key, which is resolved after the last table.
 */
export function createTeslaMateReader(
  stage: ImportStage,
  rowLog: RowLog,
): FormatReader {
  const parseTimestamp = createTimestampParser();
  const vehicleByCarId = new Map<string, Vehicle>();
  const carIdBySource = new Map<string, string>();
  const endTimeBySource = new Map<string, number>();

  function createCarParser(header: Header): TableRowParser {
    const readId = createCellReader(header, 'id');
    const readVin = createCellReader(header, 'vin');
    const readName = createCellReader(header, 'name');
    return cells => {
      const vin = parseVin(readVin(cells));
      if (vin) {
        const name = unescapeText(readName(cells));
        vehicleByCarId.set(readId(cells), createVehicle(vin, name));
      }
    };
  }

  function createChargingProcessParser(header: Header): TableRowParser {
    const readId = createCellReader(header, 'id');
    const readCarId = createCellReader(header, 'car_id');
    return cells =>
      carIdBySource.set(`charge ${readId(cells)}`, readCarId(cells));
  }

  function createPositionMapper(header: Header) {
    const readCarId = createCellReader(header, 'car_id');
    const readDriveId = createCellReader(header, 'drive_id');
    return (cells: string[], sample: Sample): StagedRow => {
      const carId = readCarId(cells);
      const driveId = readDriveId(cells);
      const source = driveId ? `drive ${driveId}` : `car ${carId}`;
      const stream = TESLAMATE_STREAMS[driveId ? 'drive' : 'parked'];
      carIdBySource.set(source, carId);
      sample.coarse = isStreamed(sample) || undefined;
      return { source, stream, sample };
    };
  }

  function createChargeMapper(header: Header) {
    const readProcessId = createCellReader(header, 'charging_process_id');
    const readFastCharger = createCellReader(header, 'fast_charger_present');
    return (cells: string[], sample: Sample): StagedRow => {
      const source = `charge ${readProcessId(cells)}`;
      sample.current = parseChargeCurrent(readFastCharger(cells));
      return { source, stream: TESLAMATE_STREAMS.charge, sample };
    };
  }

  function stageRow(row: StagedRow) {
    const endT = endTimeBySource.get(row.source) ?? -Infinity;
    endTimeBySource.set(row.source, Math.max(endT, row.sample.t));
    stage.add(row);
  }

  function createParser({ name }: TextDocument): LineParser {
    const documentLog = rowLog.openDocument(name);

    function createSampleParser(
      header: Header,
      mapRow: (cells: string[], sample: Sample) => StagedRow,
    ): TableRowParser {
      const readDate = createCellReader(header, 'date');
      const parseNumbers = createNumbersParser(header, NUMBER_COLUMNS, '.');
      return (cells, lineNumber) =>
        documentLog.trackRow(lineNumber, () => {
          header.checkColumnCount(cells);
          const date = readDate(cells);
          const timestamp = parseTimestamp(date);
          if (!timestamp) {
            throw new InvalidRowError('invalidTimestamp', 'date', date);
          }
          stageRow(mapRow(cells, parseNumbers(cells, timestamp.ms)));
        });
    }

    const tableParsers = new Map<string, (header: Header) => TableRowParser>([
      ['cars', createCarParser],
      ['charging_processes', createChargingProcessParser],
      [
        'positions',
        header => createSampleParser(header, createPositionMapper(header)),
      ],
      [
        'charges',
        header => createSampleParser(header, createChargeMapper(header)),
      ],
    ]);
    const dumpParser = createDumpParser(name, tableParsers, [
      'cars',
      'positions',
    ]);
    return {
      parseLines: dumpParser.parseLines,
      end() {
        dumpParser.end();
        documentLog.end();
      },
    };
  }

  return {
    createParser,
    getVehicle: row => vehicleByCarId.get(carIdBySource.get(row.source) ?? ''),
    createJoiner: () => createTeslaMateJoiner(endTimeBySource),
  };
}
