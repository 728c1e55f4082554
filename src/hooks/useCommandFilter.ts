import { appliesTo } from '../commands/catalogue';
import type { Command } from '../commands/command';
import type { NoRoute } from '../types/routing';
import type { Vehicle } from '../types/vehicle';
import { useSnapshot } from './useCars';
import { useRoutes } from './useRoutes';

/** These do not resolve without the owner, so their controls are hidden, not disabled. */
const PERSISTENT_REASONS: NoRoute[] = [
  'keyNeeded',
  'fleetNeeded',
  'unsupported',
];

/** Returns a predicate for whether a command's control is shown for `vehicle`. */
export function useCommandFilter(vehicle: Vehicle) {
  const reading = useSnapshot(vehicle.vin)?.reading;
  const getRoute = useRoutes(vehicle);

  return (command: Command) => {
    const choice = getRoute(command.name);
    return (
      appliesTo(command, reading) &&
      (choice.route !== null || !PERSISTENT_REASONS.includes(choice.reason))
    );
  };
}
