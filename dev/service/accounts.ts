import { CARS } from '../car/profiles';

/** The test logins. None has a password. */
export const LOGINS = {
  several: { label: 'Several cars', cars: [CARS.s, CARS.three, CARS.x] },
  one: { label: 'One car', cars: [CARS.y] },
  none: { label: 'No cars', cars: [] },
};

export type Login = keyof typeof LOGINS;

export const OWNER_APP = {
  clientId: 'ownerapi',
  redirectUri: 'tesla://auth/callback',
};

/** The one developer app that the Fleet API knows. It takes any redirect address. */
export const FLEET_APP = {
  clientId: 'stand-in-client',
  clientSecret: 'stand-in-secret',
  domain: 'example.com',
};
