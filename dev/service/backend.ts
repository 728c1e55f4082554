import type { Clock } from '../../src/types/common';
import type { FleetRegion } from '../../src/types/ports';
import { CARS, type Profile } from '../car/profiles';
import { LOGINS, type Login } from './accounts';
import { standInHosts } from './hosts';
import { serveCar } from './servedCar';
import { createTokens } from './tokens';

/** What the parts of the service share. */
export function createBackend(clock: Clock, root: string, seed?: number) {
  const cars = Object.values(CARS).map(car => serveCar(car, clock, seed));
  const account = {
    region: 'na' as FleetRegion,
    ownerApiClosed: false,
    carsHidden: false,
    longestPage: 100,
    /** The regions in which the Fleet app is registered. */
    registered: [] as FleetRegion[],
    /** The public key file on the Fleet app's domain. */
    keyFile: null as string | null,
  };

  function carsOf(login: Login) {
    const owned: Profile[] = LOGINS[login].cars;
    return cars.filter(({ profile }) => owned.includes(profile));
  }

  return {
    clock,
    cars,
    account,
    tokens: createTokens(clock),
    carsOf,
    listedCars: (login: Login) => (account.carsHidden ? [] : carsOf(login)),
    /** The hosts of the account's region, by the origin that the caller used. */
    hostsFor(url: string) {
      const { owner, fleet } = standInHosts(new URL(url).origin, root);
      return {
        owner: account.region === 'cn' ? owner.china : owner.world,
        fleet: fleet[account.region],
      };
    },
  };
}

export type Backend = ReturnType<typeof createBackend>;
