import { createCommandStore } from '../store/commandStore';
import type { KeyServices } from './keys';

/** The one path that every command takes. */
export async function withCommands(services: KeyServices) {
  const { database, t } = services;
  // What the last run left pending is never sent again. On a full disk, the next launch marks it.
  await Promise.allSettled([
    database.commandLog.failPending(t('controls.failures.notConfirmed')),
  ]);
  return { ...services, commands: createCommandStore(services) };
}

export type CommandServices = Awaited<ReturnType<typeof withCommands>>;
