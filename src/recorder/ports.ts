import type { Database } from '../database';
import type { CarStream, Connection, StreamEvent } from '../types/carApi';
import type { Device } from '../types/device';
import type { Reading } from '../types/reading';
import type { CarPreferences } from '../types/settings';
import type { PulsedClock } from '../utils/clock';

/** One car, as the recorder needs it. */
export interface CarLink {
  /** Checking the state first spares a sleeping car, and costs nothing. */
  read(checkStateFirst: boolean): Promise<Reading>;
  openStream(onEvent: (event: StreamEvent) => void): CarStream;
  /** The connection that serves reads. */
  connection(): Connection | undefined;
  preferences(): CarPreferences;
}

export interface RecorderPorts {
  clock: PulsedClock;
  database: Database;
  device: Device;
  newId(): string;
  linkTo(vin: string): CarLink;
}
