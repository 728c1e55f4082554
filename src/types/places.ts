import type { Position } from './common';

/** A price that applies from `fromMinute` until the next rate starts. */
export interface Rate {
  /** Minutes after local midnight. */
  fromMinute: number;
  /** In the owner's currency. 0 is free. */
  pricePerKwh: number;
}

/** A place's rates from `fromDay` until its next tariff starts. */
export interface Tariff {
  /** `YYYY-MM-DD`, in the time zone of the charge. */
  fromDay: string;
  /** Sorted by `fromMinute`. The last wraps past midnight, so one rate is a flat price. */
  rates: Rate[];
}

/** A named circle. All cars share the same places. */
export interface Place extends Position {
  id: string;
  name: string;
  address: string | null;
  radiusM: number;
  /** The percentage of metered energy that does not reach the battery. */
  lossPercent: number;
  /** Sorted by `fromDay`. */
  tariffs: Tariff[];
}
