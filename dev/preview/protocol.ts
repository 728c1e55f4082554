import type { PhoneFix } from '../../src/types/device';

/** The socket on which the page sends its time, and gets a `ServiceReport` back. */
export const CLOCK_PATH = '/preview/clock';

/** A POST here starts a new service and empties the browser's storage. */
export const RESET_PATH = '/preview/reset';

export interface ServiceReport {
  now: number;
  /** The requests that the service has received and keeps unanswered on purpose. */
  held: number;
  /** Where a phone would be that rides in the car last driven. */
  fix: PhoneFix;
}
