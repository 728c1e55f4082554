import { FLEET_APP } from '../../dev/service/accounts';
import { aWorld } from './world';

export const CREDENTIALS = {
  ...FLEET_APP,
  redirectUri: 'tesla://auth/callback',
  region: 'na',
};

/** Signed in to the owner API, with no request logged yet. */
export async function aSignedInWorld(options = {}) {
  const world = await aWorld(options);
  await world.signIn();
  world.control.clearRequests();
  return world;
}

export async function connectFleet(world) {
  const fleet = world.services.fleet.getState();
  await fleet.saveCredentials(CREDENTIALS);
  await fleet.register();
  await fleet.signIn();
}

export const carsOf = world => world.services.cars.getState();
export const accountOf = world => world.services.account.getState();
export const carOf = (world, vin) =>
  carsOf(world).vehicles.find(car => car.vin === vin);

export const pathsOf = (world, route = '') =>
  world.control.requests(route).map(({ path }) => path);
