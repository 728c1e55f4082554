import { CARS } from '../../dev/car/profiles';
import { createWorld, prepareWorld } from '../../dev/world';
import { oldestDriver } from './database';

export const S = CARS.s.vin;
export const THREE = CARS.three.vin;
export const X = CARS.x.vin;
export const Y = CARS.y.vin;

export const aWorld = ({ driver = oldestDriver(), ...options } = {}) =>
  createWorld({ driver, ...options });

export const anUnlaunchedWorld = (options = {}) =>
  prepareWorld({ driver: oldestDriver(), ...options });
