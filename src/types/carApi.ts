import type { Cancel } from './common';
import type { Sample } from './sample';
import type { Snapshot, Vehicle, VehicleState } from './vehicle';

export type Connection = 'owner' | 'fleet';

/** A command by the carmaker's name for it, with the body of its plain form. */
export interface CommandRequest {
  name: string;
  body: Record<string, unknown>;
}

/** The car's own answer. The reason is its text, untouched, or empty. */
export type CommandReply = { ok: true } | { ok: false; reason: string };

export type ExtraData = 'nearbyChargers' | 'releaseNotes' | 'serviceData';

export type StreamEvent =
  | { type: 'sample'; sample: Sample }
  /** Routine when the car stands still: subscribe again on the same socket. */
  | { type: 'carDisconnected' }
  /** The stream is over. After `tokenRefused`, the next one has a fresh token. */
  | { type: 'closed'; cause: 'socket' | 'carError' | 'tokenRefused' };

export interface CarStream {
  subscribeAgain(): void;
  /** No event follows. */
  close: Cancel;
}

export interface RecallItem {
  campaignNumber: string;
  component: string;
  summary: string;
  remedy: string;
  /** `YYYY-MM-DD`. */
  reportDate: string;
}

export type RecallSource = (
  vehicle: Vehicle,
) => Promise<RecallItem[] | 'notProvided'>;

/** The car service. Every call rejects with a `CarError`, and none wakes a car but `wake`. */
export interface CarApi {
  /** The signed-in connections. The first serves reads and plain commands. */
  connections(): Connection[];
  listVehicles(): Promise<Vehicle[]>;
  /** Free, and does not keep the car awake. */
  readState(vehicle: Vehicle): Promise<VehicleState>;
  /**
   * Each read restarts the car's idle timer. Past the Fleet API's monthly cap,
   * only a read that the owner asked for by hand is sent.
   */
  readData(vehicle: Vehicle, options?: { byHand: boolean }): Promise<Snapshot>;
  /** The reply's text. */
  readExtra(vehicle: Vehicle, kind: ExtraData): Promise<string>;
  /** Answers at once, usually before the car is online. */
  wake(vehicle: Vehicle): Promise<VehicleState>;
  /** Sent again only after a refusal that proves that nothing ran, such as a 401. */
  sendCommand(vehicle: Vehicle, request: CommandRequest): Promise<CommandReply>;
  /** Carries one signed message over the Fleet connection, and gives the car's reply. */
  sendSigned(vehicle: Vehicle, message: Uint8Array): Promise<Uint8Array>;
  /** One socket, with no retries of its own. Only the owner connection streams. */
  openStream(
    vehicle: Vehicle,
    onEvent: (event: StreamEvent) => void,
  ): CarStream;
  recalls: RecallSource;
}

/** What the client has learnt of the service, shared by all of its callers. */
export interface ServiceStatus {
  /** Whether the last request got any answer. */
  setReached(reached: boolean): void;
  /** The end of a rate limit that still holds. */
  heldUntil(): number | null;
  holdUntil(retryAt: number): void;
  /** Whether the owner API refuses this account. */
  ownerClosed(): boolean;
  setOwnerClosed(closed: boolean): void;
}
