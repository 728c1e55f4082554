import type { KeyServices } from './keys';

/** The one path that every command takes. */
export async function withCommands(services: KeyServices) {
  return { ...services };
}

export type CommandServices = Awaited<ReturnType<typeof withCommands>>;
