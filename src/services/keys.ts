import type { CarServices } from './cars';

/** Signing keys, and the choice of a route for each command. */
export async function withKeys(services: CarServices) {
  return { ...services };
}

export type KeyServices = Awaited<ReturnType<typeof withKeys>>;
