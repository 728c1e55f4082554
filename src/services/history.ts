import { createImporter } from '../files/import';
import { createBackups } from '../store/backups';
import type { RecorderServices } from './recorder';

/** Backup, restore and import. */
export async function withHistory(services: RecorderServices) {
  const importer = createImporter(services.database, services.newId);
  // A killed import leaves its staged rows, which hold positions.
  await importer.discard();
  return { ...services, backups: createBackups(services), importer };
}

export type HistoryServices = Awaited<ReturnType<typeof withHistory>>;
