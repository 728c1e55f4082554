import { batteryReadingsTable } from './batteryReadings';
import { chargeTotalsTable } from './chargeTotals';
import { commandLogTable } from './commandLog';
import { driveMarksTable } from './driveMarks';
import { gapMarksTable } from './gapMarks';
import { overviewsTable } from './overviews';
import { placesTable } from './places';
import { recordingsTable } from './recordings';
import { routeMarksTable } from './routeMarks';
import { samplesTable } from './samples';
import { settingsTable } from './settings';
import { snapshotsTable } from './snapshots';
import { tariffsTable } from './tariffs';
import { vehiclesTable } from './vehicles';

/** The tables of `TABLES.ofRecording` that hold the owner's input, not recorded data. */
export const ANNOTATION_TABLES = [driveMarksTable, chargeTotalsTable];

/** Every table, by what its rows belong to. Deletion and backups follow this list. */
export const TABLES = {
  /** These have a `recordingId`. */
  ofRecording: [samplesTable, overviewsTable, ...ANNOTATION_TABLES],
  /** These have a `vin`. */
  ofCar: [
    vehiclesTable,
    recordingsTable,
    snapshotsTable,
    batteryReadingsTable,
    commandLogTable,
    gapMarksTable,
  ],
  ofApp: [settingsTable, placesTable, tariffsTable, routeMarksTable],
};
