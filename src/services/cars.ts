import type { CoreServices } from './core';

/** The car client, the account and the cars. */
export async function withCars(services: CoreServices) {
  return { ...services };
}

export type CarServices = Awaited<ReturnType<typeof withCars>>;
