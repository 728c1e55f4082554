import type { Range } from '../../types/keys';
import type { NoRoute, RouteChoice } from '../../types/routing';
import { FORMS } from '../signing/forms';

/** What is known of the ways to one car. */
export interface Ways {
  needsSigning: boolean;
  signedIn: boolean;
  offline: boolean;
  /** Signed in to the Fleet API, whose key the car has not turned down. */
  hasFleet: boolean;
  paired: boolean;
  /** Undefined until the car has been looked for. */
  range: Range | undefined;
}

/** The carmaker's servers handle these, so every car takes them unsigned. */
const NEVER_SIGNED = ['navigation_request'];

/** These have no plain form. */
const SIGNED_ONLY = ['set_low_power_mode', 'keep_accessory_power_mode'];

/** These need proof of the account, which Bluetooth cannot give. */
const NEVER_BLUETOOTH = ['remote_start_drive', 'set_pin_to_drive'];

/** A car may refuse these to a driver's key. The Fleet key counts as an owner's. */
const ACCESS_CONTROLS = /_pin|valet|speed_limit|guest_mode/;

const blocked = (reason: NoRoute): RouteChoice => ({ route: null, reason });

function overInternet(route: 'plain' | 'fleet', ways: Ways): RouteChoice {
  if (!ways.signedIn) {
    return blocked('signedOut');
  }
  return ways.offline ? blocked('offline') : { route };
}

/** Bluetooth comes first where it serves: it is quicker, and costs nothing. */
function signedRoute(name: string, ways: Ways): RouteChoice {
  const fleet = ways.hasFleet ? overInternet('fleet', ways) : undefined;
  if (!ways.paired) {
    return fleet ?? blocked('keyNeeded');
  }
  if (NEVER_BLUETOOTH.includes(name)) {
    return fleet ?? blocked('fleetNeeded');
  }
  if (fleet?.route && (ways.range !== 'near' || ACCESS_CONTROLS.test(name))) {
    return fleet;
  }
  return (ways.range ?? 'near') === 'near'
    ? { route: 'bluetooth' }
    : (fleet ?? blocked('outOfRange'));
}

export function chooseRoute(name: string, ways: Ways): RouteChoice {
  if (ways.needsSigning && !NEVER_SIGNED.includes(name)) {
    return name in FORMS ? signedRoute(name, ways) : blocked('unsupported');
  }
  return SIGNED_ONLY.includes(name)
    ? blocked('unsupported')
    : overInternet('plain', ways);
}
