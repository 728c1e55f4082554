import type { StreamEvent } from '../../types/carApi';
import type { Sample } from '../../types/sample';
import type { CarError } from '../../utils/carError';

export type EndReason =
  'stopped' | 'signedOut' | 'carDone' | 'carSilent' | 'rolledOver';

export type RecorderEvent =
  | { type: 'tick' }
  | { type: 'polled'; sample: Sample }
  | { type: 'pollFailed'; error: CarError }
  | StreamEvent
  | { type: 'pause' }
  | { type: 'resume' }
  | { type: 'stop'; reason: EndReason };

export type Effect =
  | { type: 'poll'; checkStateFirst: boolean }
  | { type: 'openStream' }
  | { type: 'subscribeAgain' }
  | { type: 'closeStream' }
  | { type: 'scheduleTick'; delayMs: number }
  | { type: 'keep'; sample: Sample };

/** What holds outside the machine at the moment of a step. */
export interface Conditions {
  /** Never runs backwards. */
  now: number;
  /** Whether the phone has a network. */
  connected: boolean;
  pollMs: number;
  streamWanted: boolean;
  /** Whether a drive ends as soon as the car charges. */
  rollsOver: boolean;
}

export type Step<State> = [state: State, ...effects: Effect[]];
