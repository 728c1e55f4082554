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

export interface Bluetooth {
  /** Asks for permission, unless it was answered before. */
  prepare(): Promise<BluetoothState>;
  /** One scan at a time, with no service filter. */
  scan(onFound: (advertisement: Advertisement) => void): Cancel;
  connect(
    id: string,
    channel: BluetoothChannel,
    listener: { onData(bytes: Uint8Array): void; onClose(): void },
  ): Promise<BluetoothLink>;
}
