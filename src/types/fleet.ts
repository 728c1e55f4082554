import type { FleetRegion } from './ports';

/** The owner's own developer application at the carmaker. */
export interface FleetCredentials {
  clientId: string;
  clientSecret: string;
  /** Hosts the public key. */
  domain: string;
  redirectUri: string;
  region: FleetRegion;
}

export type BilledCall = 'read' | 'command' | 'wake';

/** Keeps the month's bill on the Fleet API. */
export interface FleetMeter {
  count(call: BilledCall): void;
  capReached(): boolean;
}
