import type { BluetoothState } from './transports';

/** Whether a car is within Bluetooth range, or why the phone cannot tell. */
export type Range =
  'near' | 'away' | 'locationOff' | Exclude<BluetoothState, 'ready'>;

export type PairingFailure =
  | Exclude<Range, 'near'>
  | 'linkLost'
  | 'noCard'
  | 'denied'
  | 'listFull'
  | 'valet'
  | 'notSaved';

export type Pairing =
  { step: 'findCar' | 'tapCard' } | { step: 'failed'; failure: PairingFailure };

export interface PairingWatcher {
  onCardWanted(): void;
  /** False once the owner has cancelled. */
  isWanted(): boolean;
}

/** Adds this phone's key to a car. Gives null once it is paired, and never rejects. */
export type PairCar = (
  vin: string,
  watcher: PairingWatcher,
) => Promise<PairingFailure | null>;
