import type { Cancel } from './common';

export interface HttpRequest {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: { forEach(visit: (value: string, name: string) => void): void };
  text(): Promise<string>;
}

/** The part of `fetch` that the car client uses. */
export type Http = (url: string, request: HttpRequest) => Promise<HttpResponse>;

export interface SocketListener {
  onOpen(): void;
  onMessage(data: string | Uint8Array): void;
  /** Also follows a failure to connect. Not called after `close()`. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export type OpenSocket = (url: string, listener: SocketListener) => Socket;

export type BluetoothState = 'ready' | 'off' | 'refused' | 'unsupported';

export interface Advertisement {
  id: string;
  name: string;
}

/** The UUIDs of a service and of its two characteristics. */
export interface BluetoothChannel {
  service: string;
  write: string;
  indicate: string;
}

export interface BluetoothLink {
  mtu: number;
  /** One write with response, of at most `mtu - 3` bytes. */
  write(bytes: Uint8Array): Promise<void>;
  close(): void;
}

export interface ScanListener {
  onFound(advertisement: Advertisement): void;
  /** Android refuses to scan while the system's location switch is off. */
  onLocationOff(): void;
}

export interface Bluetooth {
  /** Shows the system's permission dialog, unless permission is granted. */
  requestPermission(): Promise<void>;
  /** Shows no dialog once `requestPermission` has been answered. */
  getState(): Promise<BluetoothState>;
  /** Opens the system settings page that holds this app's permissions. */
  openSettings(): Promise<void>;
  /** One scan at a time, with no service filter. */
  scan(listener: ScanListener): Cancel;
  connect(
    id: string,
    channel: BluetoothChannel,
    listener: { onData(bytes: Uint8Array): void; onClose(): void },
  ): Promise<BluetoothLink>;
}
