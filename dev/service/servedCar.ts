import type { CommandRoute } from '../../src/types/commandLog';
import type { Clock } from '../../src/types/common';
import { runCommand } from '../car/commands';
import { positionOf } from '../car/landscape';
import type { Profile } from '../car/profiles';
import { createSimulatedCar } from '../car/simulatedCar';
import { simulatedFeed } from '../car/simulatedFeed';
import { createCarKeys } from './signing';

/** A car, and what the service knows about it. */
export function serveCar(profile: Profile, clock: Clock, seed?: number) {
  const car = createSimulatedCar(profile, clock, seed);
  const commands: { name: string; body: object; route: CommandRoute }[] = [];

  function run(name: string, body: object, route: CommandRoute) {
    commands.push({ name, body, route });
    car.touch();
    // A signed window command carries no position, and needs none.
    const besideCar =
      route !== 'plain' &&
      name === 'window_control' &&
      positionOf(car.now().state.point);
    return runCommand(car.now(), name, { ...body, ...besideCar });
  }

  return {
    profile,
    car,
    feed: simulatedFeed(car, clock),
    keys: profile.needsSigning
      ? createCarKeys({
          vin: profile.vin,
          clock,
          isAwake: () => car.now().state.presence === 'online',
          wake: car.wake,
          run,
        })
      : null,
    id: profile.id,
    /** The `command_signing` field of the owner API's list. */
    listedSigning: profile.needsSigning ? 'required' : 'off',
    /** Served as `vehicle_data` in place of the car's own. */
    fixedData: null as string | null,
    /** Calls that restart the car's idle timer. */
    awakeCalls: 0,
    commands,
    run,
  };
}

export type ServedCar = ReturnType<typeof serveCar>;
