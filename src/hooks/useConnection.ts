import { useStore } from 'zustand';
import { billOf } from '../utils/fleetBill';
import { useConnections } from './useAccount';
import { useServices } from './useServices';

/** What stands between the app and the car service. */
export function useConnection() {
  const { connection, fleetUsage, clock } = useServices();
  const { offline, retryAt, apiClosed } = useStore(connection);
  // The cap stops nothing while the owner API serves the reads.
  const onFleet = useConnections()[0] === 'fleet';
  const cap = useStore(fleetUsage, ({ usage }) =>
    onFleet ? billOf(usage, clock.now()).cap : 'ok',
  );
  return { offline, retryAt, apiClosed: apiClosed && !onFleet, cap };
}
