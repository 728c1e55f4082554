export type CommandRoute = 'plain' | 'bluetooth' | 'fleet';

export interface CommandLogEntry {
  id: string;
  vin: string;
  /** The command's id in the catalogue. */
  command: string;
  /** Metric. Never holds a PIN or a position. */
  params: Record<string, unknown>;
  /** Null when nothing could be sent. */
  route: CommandRoute | null;
  sentAt: number;
  result: 'pending' | 'ok' | 'failed';
  /** In plain words. Beside `ok`, it says that the car was already so. */
  reason: string | null;
}
