import { sqlJsDriver } from '../../dev/device/sqlJsDriver';
import { openDatabase } from '../../src/database';

/** SQLite 3.8.7, older than any phone's, so that newer syntax fails here first. */
export const oldestDriver = () => sqlJsDriver(globalThis.openFloorDatabase());

export const emptyDatabase = () => openDatabase(oldestDriver());

export async function samplesOf(database, recordingId) {
  const all = [];
  await database.samples.eachBlock(recordingId, block => all.push(...block));
  return all;
}
