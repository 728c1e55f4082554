import { createImporter } from '../files/import';
import { createBackups } from '../store/backups';
import { createQueue } from '../utils/queue';
import type { RecorderServices } from './recorder';

/** Backup, restore and import. */
export async function withHistory(services: RecorderServices) {
  // Backups, restores, imports and deletions each span many transactions.
  // Interleaved, they would store duplicates or undo a deletion.
  const runExclusively = createQueue();
  const importer = createImporter(
    services.database,
    services.newId,
    runExclusively,
  );
  const backups = createBackups({ ...services, runExclusively });
  // A killed import leaves its staged rows, which hold positions. Launch does not wait for the drop.
  void importer.discard();
  return { ...services, backups, importer, runExclusively };
}

export type HistoryServices = Awaited<ReturnType<typeof withHistory>>;
