import { createBackups } from '../store/backups';
import type { RecorderServices } from './recorder';

/** Backup, restore and import. */
export async function withHistory(services: RecorderServices) {
  return { ...services, backups: createBackups(services) };
}

export type HistoryServices = Awaited<ReturnType<typeof withHistory>>;
