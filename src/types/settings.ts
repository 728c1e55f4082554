import type { Position } from './common';
import type { LiveSource } from './recording';

export interface Units {
  distanceUnit: 'km' | 'mi';
  tempUnit: 'C' | 'F';
  pressureUnit: 'bar' | 'psi';
}

/** The choices that a new car takes over from the one last used. */
export interface CarPreferences extends Units {
  pollSeconds: number;
  source: LiveSource;
}

export interface CarSettings extends CarPreferences {
  garage?: Position;
  /** Whether automatic start is armed. */
  autoStart?: boolean;
  /** The owner's own figure for the battery's usable capacity when new. */
  asNewCapacityKwh?: number;
}

export type Appearance = 'system' | 'light' | 'dark';

export interface AppSettings {
  activeVin: string | null;
  appearance: Appearance;
  /** An ISO 4217 code. Null follows the phone's region. */
  currency: string | null;
  lastBackupAt: number | null;
  /** Whether the owner has been told why recording asks for location. */
  locationExplained: boolean;
}
