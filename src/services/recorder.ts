import type { CommandServices } from './commands';

/** The recorder, with recovery and automatic start. */
export async function withRecorder(services: CommandServices) {
  return { ...services };
}

export type RecorderServices = Awaited<ReturnType<typeof withRecorder>>;
