import type { ServiceStatus } from '../types/carApi';
import type { Clock } from '../types/common';
import type { CarHosts } from '../types/ports';
import type { Send } from './transport';
import type { Vault } from './vault';

/** What the parts of the client share. */
export interface Wire {
  hosts: CarHosts;
  clock: Clock;
  status: ServiceStatus;
  send: Send;
  vault: Vault;
}
