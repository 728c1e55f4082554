import type { Cancel, Clock, Position } from './common';
import type { Files } from './files';
import type { SqlDriver } from './sql';
import type { Bluetooth, Http, OpenSocket } from './transports';

/** The keychain. A read can throw while the phone is locked: try again later. */
export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Removes every entry of this app. */
  clear(): Promise<void>;
}

export interface AuthorizeRequest {
  authorizeUrl: string;
  tokenUrl: string;
  clientId: string;
  redirectUri: string;
  scopes: string[];
  pkce: boolean;
}

export interface Authorization {
  code: string;
  /** Present when PKCE was asked for. */
  verifier?: string;
  /** The callback's `issuer`, unchecked. */
  issuer?: string;
}

export interface Browser {
  /** Signs in within the system browser and checks `state`. Null if cancelled. */
  authorize(request: AuthorizeRequest): Promise<Authorization | null>;
  /** Hands a web or mailto address to the system. Rejects if nothing opens it. */
  open(url: string): Promise<void>;
}

/** A fact about the phone. `watch` reports it soon after the call, then each change. */
export interface Signal {
  watch(listener: (value: boolean) => void): Cancel;
}

/** Where the phone is. Never stored, and never taken for the car's position. */
export interface PhoneFix extends Position {
  speedKmh: number | null;
  accuracyM: number;
}

export interface PhoneLocation {
  /** Asks for while-in-use permission, unless it was answered before. */
  requestPermission(): Promise<boolean>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
  /**
   * Updates come every few seconds, and keep the app running in the background.
   * `onError` means that they have stopped, as when location is switched off.
   */
  watch(onFix: (fix: PhoneFix) => void, onError: () => void): Cancel;
}

export interface Notice {
  /** The name under which the system lists this kind of notice. */
  channel: string;
  title: string;
  body: string;
}

/** Android's foreground service with its notice. Needs location permission first. */
export interface BackgroundService {
  /** Requests the notification permission. A denial hides notifications, but does not stop the service. */
  requestPermission(): Promise<void>;
  /** Starts the service, or updates its notice. */
  show(notice: Notice & { stopLabel: string }): Promise<void>;
  stop(): Promise<void>;
  onStopPressed(listener: () => void): Cancel;
  /** A one-off notice, such as the end of a recording. */
  announce(notice: Notice): Promise<void>;
}

export interface Region {
  /** A BCP 47 tag, such as `de-DE`. */
  locale: string;
  decimalSeparator: '.' | ',';
  /** An ISO 4217 code. */
  currency: string;
  uses24HourClock: boolean;
  /** The phone's IANA time zone at this moment. */
  timeZone(): string;
}

/** All that the app needs of the phone. The entry point hands it in. */
export interface Device {
  platform: 'ios' | 'android';
  clock: Clock;
  /** Resolves once the screen has had a chance to draw. */
  nextTurn(): Promise<void>;
  /** Cryptographically secure. */
  randomBytes(length: number): Uint8Array;
  region: Region;
  openDatabase(): Promise<SqlDriver>;
  secrets: Secrets;
  http: Http;
  openSocket: OpenSocket;
  bluetooth: Bluetooth;
  browser: Browser;
  /** Whether the phone has a network. */
  connected: Signal;
  /** Whether the app is on screen. */
  foreground: Signal;
  location: PhoneLocation;
  backgroundService: BackgroundService;
  files: Files;
  copyText(text: string): void;
}
