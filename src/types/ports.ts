import type { RecallSource } from './carApi';
import type { Device } from './device';

/** Addresses have no trailing slash, except `stream`, which is used whole. */
export interface OwnerHosts {
  /** Serves `/oauth2/v3/authorize` and `/oauth2/v3/token`. */
  auth: string;
  /** Serves `/api/1/…`. */
  api: string;
  stream: string;
}

export type FleetRegion = 'na' | 'eu' | 'cn';

export interface FleetHosts {
  /** Serves `/oauth2/v3/authorize`. */
  auth: string;
  /** Serves `/oauth2/v3/token`. */
  token: string;
  api: string;
}

/** The only addresses that ever receive a code or a token. */
export interface CarHosts {
  owner: { world: OwnerHosts; china: OwnerHosts };
  fleet: Record<FleetRegion, FleetHosts>;
}

/** What an entry point hands to the app's services. */
export interface Ports {
  device: Device;
  hosts: CarHosts;
  /** The carmaker has no known recall call: without this, none are provided. */
  recalls?: RecallSource;
}
