export type CommandRoute = 'plain' | 'bluetooth' | 'fleet';

export interface CommandLogEntry {
  id: string;
  vin: string;
  command: string;
  /** Never holds a PIN. */
  params: Record<string, unknown>;
  /** Null when nothing could be sent. */
  route: CommandRoute | null;
  sentAt: number;
  result: 'pending' | 'ok' | 'failed';
  reason: string | null;
}
