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

/** The part of an ended recording that reports read. */
export interface RecordingStatsRow extends Pick<
  Recording,
  'id' | 'kind' | 'startedAt' | 'zone'
> {
  /** The `YYYY-MM-DD` day of `startedAt` in `zone`. */
  day: string;
  stats: RecordingStats;
}
