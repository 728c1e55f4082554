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
  /** Each read restarts the car's idle timer. */
  readData(vehicle: Vehicle): Promise<Snapshot>;
  /** The reply's text. */
  readExtra(vehicle: Vehicle, kind: ExtraData): Promise<string>;
  /** Answers at once, usually before the car is online. */
  wake(vehicle: Vehicle): Promise<VehicleState>;
  /** Sent again only after a 401, which proves that nothing ran. */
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
