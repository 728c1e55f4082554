import type { RecordingStats, Thumbnail } from './summary';

export type RecordingKind = 'drive' | 'charge';

/** What the owner can choose to record from. */
export type LiveSource = 'poll' | 'stream';

export type RecordingStatus = 'recording' | 'paused' | 'completed' | 'failed';

export interface Recording {
  id: string;
  vin: string;
  kind: RecordingKind;
  source: LiveSource | 'import';
  status: RecordingStatus;
  startedAt: number;
  endedAt: number | null;
  /** The IANA time zone that it was made in, which decides its calendar day. */
  zone: string;
  sampleCount: number;
  note: string | null;
  /** Null until the recording ends. */
  stats: RecordingStats | null;
  thumbnail: Thumbnail | null;
}
