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
  const { time, number, quantity, text } =
    createColumnBuilder<SampleRow>(format);
  const unstreamedSource = recording.source === 'import' ? 'import' : 'poll';
  return [
    time(
      labels.time,
      row => row.sample.t,
      () => recording.zone,
    ),
    number(labels.elapsed, row => row.elapsedMs / SECOND, { unit: 's' }),
    number(labels.latitude, row => row.sample.lat, DEGREES),
    number(labels.longitude, row => row.sample.lon, DEGREES),
    quantity(labels.speed, 'speed', row => row.sample.speedKmh),
    quantity(labels.power, 'power', row => row.sample.powerKw),
    quantity(labels.battery, 'percent', row => row.sample.soc),
    quantity(labels.usableBattery, 'percent', row => row.sample.usableSoc),
    quantity(labels.elevation, 'length', row => row.sample.elevationM),
    number(labels.heading, row => row.sample.headingDeg, DEGREES),
    quantity(
      labels.odometer,
      'distance',
      row => row.sample.odometerKm,
      FULL_DECIMALS,
    ),
    text(labels.gear, row => row.sample.gear),
    quantity(labels.insideTemp, 'temperature', row => row.sample.insideTempC),
    quantity(labels.outsideTemp, 'temperature', row => row.sample.outsideTempC),
    quantity(labels.ratedRange, 'distance', row => row.sample.ratedRangeKm),
    quantity(labels.energyAdded, 'energy', row => row.sample.energyAddedKwh),
    quantity(labels.rangeAdded, 'distance', row => row.sample.rangeAddedKm),
    text(labels.chargingState, row => row.sample.chargingState),
    quantity(labels.chargerPower, 'power', row => row.sample.chargerPowerKw),
    quantity(labels.chargerVoltage, 'voltage', row => row.sample.chargerVolts),
    quantity(labels.chargerCurrent, 'current', row => row.sample.chargerAmps),
    number(labels.chargerPhases, row => row.sample.chargerPhases),
    text(labels.chargerType, row => row.sample.current),
    text(labels.source, row =>
      row.sample.coarse ? 'stream' : unstreamedSource,
    ),
    number(labels.afterGap, row => (row.isAfterGap ? 1 : 0)),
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
