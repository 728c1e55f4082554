import type { HistoryServices } from './history';

/** Sign-out and deletion, which reach into every other service. */
export async function withRemoval(services: HistoryServices) {
  return { ...services };
}

export type RemovalServices = Awaited<ReturnType<typeof withRemoval>>;
