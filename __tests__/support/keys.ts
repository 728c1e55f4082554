import { THREE } from './world';

/** Starts pairing, and does `inCar` once the car waits for the key card. */
export async function pair(world, inCar = world.control.tapKeyCard) {
  const pairing = world.services.keys.getState().pair(THREE);
  await world.clock.advance(1000);
  await inCar(THREE);
  await world.clock.until(pairing);
}
