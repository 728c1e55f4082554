import type { CommandReply, CommandRequest } from './carApi';
import type { CommandRoute } from './commandLog';
import type { Vehicle } from './vehicle';

export type NoRoute =
  | 'signedOut'
  | 'offline'
  | 'keyNeeded'
  | 'outOfRange'
  /** The car takes this command only over the internet, and has no Fleet key. */
  | 'fleetNeeded'
  /** This car takes the command in no form that the app can send. */
  | 'unsupported';

type Blocked = { route: null; reason: NoRoute };

export type RouteChoice = { route: CommandRoute } | Blocked;

export type RoutePlan = { route: CommandRoute; wakeFirst: boolean } | Blocked;

/** Gets commands to a car. Every failure is a `CarError`. */
export interface CommandRouter {
  /** From what is known now, with no call to the car. */
  choose(vehicle: Vehicle, name: string): RouteChoice;
  /** Asks whether the car sleeps, and settles on Bluetooth only once the car has answered there. */
  plan(vehicle: Vehicle, name: string): Promise<RoutePlan>;
  /** False if the car did not wake in time. */
  wake(vehicle: Vehicle, route: CommandRoute): Promise<boolean>;
  /** Uses that route and no other, whatever happens. */
  send(
    vehicle: Vehicle,
    route: CommandRoute,
    request: CommandRequest,
  ): Promise<CommandReply>;
}
