import { i18n } from '../../locales';
import type { Job } from '../../types/common';
import type { Region } from '../../types/device';
import type { CsvColumn } from '../../types/exports';
import type { OutputFile } from '../../types/files';
import { SECOND } from '../../utils/clock';
import { createColumnBuilder } from '../../utils/csvColumns';
import { startCsv } from '../csv';
import { streamSampleRows, type ExportSource, type SampleRow } from './source';

/** The car reports positions and the odometer to six decimals. */
const FULL_DECIMALS = 6;
const DEGREES = { unit: '°', decimals: FULL_DECIMALS };

/** Users' spreadsheets depend on this order (docs/exports.md): add new columns at the end. */
function createColumns({
  recording,
  format,
}: ExportSource): CsvColumn<SampleRow>[] {
  const labels = i18n.t('exports.sampleColumns', { returnObjects: true });
  const builder = createColumnBuilder<SampleRow>(format);
  const unstreamedSource = recording.source === 'import' ? 'import' : 'poll';
  return [
    builder.createTimeColumn(
      labels.time,
      row => row.sample.t,
      () => recording.zone,
    ),
    builder.createNumberColumn(labels.elapsed, row => row.elapsedMs / SECOND, {
      unit: 's',
    }),
    builder.createNumberColumn(labels.latitude, row => row.sample.lat, DEGREES),
    builder.createNumberColumn(
      labels.longitude,
      row => row.sample.lon,
      DEGREES,
    ),
    builder.createQuantityColumn(
      labels.speed,
      'speed',
      row => row.sample.speedKmh,
    ),
    builder.createQuantityColumn(
      labels.power,
      'power',
      row => row.sample.powerKw,
    ),
    builder.createQuantityColumn(
      labels.battery,
      'percent',
      row => row.sample.soc,
    ),
    builder.createQuantityColumn(
      labels.usableBattery,
      'percent',
      row => row.sample.usableSoc,
    ),
    builder.createQuantityColumn(
      labels.elevation,
      'length',
      row => row.sample.elevationM,
    ),
    builder.createNumberColumn(
      labels.heading,
      row => row.sample.headingDeg,
      DEGREES,
    ),
    builder.createQuantityColumn(
      labels.odometer,
      'distance',
      row => row.sample.odometerKm,
      FULL_DECIMALS,
    ),
    builder.createTextColumn(labels.gear, row => row.sample.gear),
    builder.createQuantityColumn(
      labels.insideTemp,
      'temperature',
      row => row.sample.insideTempC,
    ),
    builder.createQuantityColumn(
      labels.outsideTemp,
      'temperature',
      row => row.sample.outsideTempC,
    ),
    builder.createQuantityColumn(
      labels.ratedRange,
      'distance',
      row => row.sample.ratedRangeKm,
    ),
    builder.createQuantityColumn(
      labels.energyAdded,
      'energy',
      row => row.sample.energyAddedKwh,
    ),
    builder.createQuantityColumn(
      labels.rangeAdded,
      'distance',
      row => row.sample.rangeAddedKm,
    ),
    builder.createTextColumn(
      labels.chargingState,
      row => row.sample.chargingState,
    ),
    builder.createQuantityColumn(
      labels.chargerPower,
      'power',
      row => row.sample.chargerPowerKw,
    ),
    builder.createQuantityColumn(
      labels.chargerVoltage,
      'voltage',
      row => row.sample.chargerVolts,
    ),
    builder.createQuantityColumn(
      labels.chargerCurrent,
      'current',
      row => row.sample.chargerAmps,
    ),
    builder.createNumberColumn(
      labels.chargerPhases,
      row => row.sample.chargerPhases,
    ),
    builder.createTextColumn(labels.chargerType, row => row.sample.current),
    builder.createTextColumn(labels.source, row =>
      row.sample.coarse ? 'stream' : unstreamedSource,
    ),
    builder.createNumberColumn(labels.afterGap, row =>
      row.isAfterGap ? 1 : 0,
    ),
  ];
}

export async function writeSamplesCsv(
  file: OutputFile,
  source: ExportSource,
  region: Region,
  job: Job,
): Promise<void> {
  const appendRows = await startCsv(file, createColumns(source), region);
  await streamSampleRows(source, job, appendRows);
}
