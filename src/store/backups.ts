import type { Database } from '../database';
import type { Entry } from '../database/transfer';
import { needsPassphrase, readBackup, writeBackup } from '../files/backup';
import { writeFile } from '../files/writeFile';
import type { Job } from '../types/common';
import type { Device } from '../types/device';
import type { InputFile } from '../types/files';
import type { createQueue } from '../utils/queue';
import { dayOf } from '../utils/zone';
import { mergeSettings } from './mergeSettings';
import type { SettingsStore } from './settingsStore';

interface Parts {
  database: Database;
  device: Device;
  settings: SettingsStore;
  runExclusively: ReturnType<typeof createQueue>;
}

export function createBackups({
  database,
  device,
  settings,
  runExclusively,
}: Parts) {
  const isSettings = ([table, row]: Entry) =>
    table === 'settings' && row.name === settings.persist.getOptions().name;

  /** Returns the counts of added and of existing recordings. */
  async function restoreBackup(file: InputFile, passphrase: string, job: Job) {
    // A phone with no history yet has only defaults to lose.
    const [anyRecording] = await database.recordings.list({ limit: 1 });
    const winner = anyRecording ? 'here' : 'backup';
    const merge = await database.transfer.startMerge();

    async function take(entries: Entry[]) {
      for (const [, row] of entries.filter(isSettings)) {
        const { state } = JSON.parse(String(row.value));
        await settings.setState(here => mergeSettings(here, state, winner));
      }
      await merge.add(entries.filter(entry => !isSettings(entry)));
    }

    const { createdAt } = await readBackup(file, passphrase, take, job);
    const { lastBackupAt, change } = settings.getState();
    await change({ lastBackupAt: Math.max(lastBackupAt ?? 0, createdAt) });
    return merge.count;
  }

  return {
    /** False if the owner closed the share sheet, which leaves them no backup. */
    async backUp(passphrase: string, job: Job): Promise<boolean> {
      const now = device.clock.now();
      const name = `odowatt-${dayOf(now, device.region.timeZone())}.backup`;
      const file = await writeFile(device.files, name, output =>
        runExclusively(() =>
          writeBackup({ database, device }, output, passphrase, job),
        ),
      );
      const shared = await file.share('application/octet-stream');
      await (shared
        ? settings.getState().change({ lastBackupAt: now })
        : file.remove());
      return shared;
    },

    needsPassphrase,

    restore: (file: InputFile, passphrase: string, job: Job) =>
      runExclusively(() => restoreBackup(file, passphrase, job)),
  };
}
