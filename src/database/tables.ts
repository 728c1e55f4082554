import { batteryReadingsTable } from './batteryReadings';
import { commandLogTable } from './commandLog';
import { overviewsTable } from './overviews';
import { recordingsTable } from './recordings';
import { samplesTable } from './samples';
import { settingsTable } from './settings';
import { snapshotsTable } from './snapshots';
import { vehiclesTable } from './vehicles';

/** Every table, by what its rows belong to. Deletion and backups follow this list. */
export const TABLES = {
  /** These have a `recordingId`. */
  ofRecording: [samplesTable, overviewsTable],
  /** These have a `vin`. */
  ofCar: [
    vehiclesTable,
    recordingsTable,
    snapshotsTable,
    batteryReadingsTable,
    commandLogTable,
  ],
  ofApp: [settingsTable],
};
