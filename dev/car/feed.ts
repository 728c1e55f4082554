import type { Cancel } from '../../src/types/common';
import type { Gauges } from './gauges';

/** The groups of a `vehicle_data` reply, as the service spells them. */
export type Groups = Record<string, Record<string, unknown>>;

/** What the service hears from a car, simulated or played from a log. */
export interface Feed {
  presence(): string;
  /** Null when the car gives no data. */
  read(): Groups | null;
  /** Reports each change. Null when the car cannot be reached. */
  watch(report: (gauges: Gauges) => void): Cancel | null;
  /** Whether a subscription outlasts `vehicle_disconnected`, so that no row is missed. */
  lingers: boolean;
}
