import { failedWith, type CarError } from '../../utils/carError';
import type { RecorderEvent, Step } from './types';

/** Whether the request may never have reached the service. */
export const isClientSideError = (error: unknown): boolean =>
  failedWith(error, 'unreachable', 'timeout', 'keychainLocked');

export interface Polling {
  tag: 'idle' | 'reading';
  startedAt: number;
  /** Whether the car gave data when last asked. */
  awake: boolean;
  failure: CarError | null;
}

export const NOT_POLLED: Polling = {
  tag: 'idle',
  startedAt: -Infinity,
  awake: false,
  failure: null,
};

export const dueNow = (polling: Polling): Polling => ({
  ...polling,
  startedAt: -Infinity,
});

/** Whether the last poll never reached the service. */
export const isCutOff = ({ failure }: Polling): boolean =>
  isClientSideError(failure);

export function hearPoll(polling: Polling, event: RecorderEvent): Polling {
  switch (event.type) {
    case 'polled':
      return { ...polling, tag: 'idle', awake: true, failure: null };
    case 'pollFailed':
      return {
        ...polling,
        tag: 'idle',
        awake:
          polling.awake &&
          !failedWith(event.error, 'carUnavailable', 'timeout'),
        failure: event.error,
      };
    default:
      return polling;
  }
}

/**
 * One poll at a time. A rate limit or the Fleet cap needs no wait of its own:
 * while either holds, the client refuses without calling the service.
 */
export function pollIfDue(
  polling: Polling,
  now: number,
  intervalMs: number,
): Step<Polling> {
  if (polling.tag === 'reading' || now - polling.startedAt < intervalMs) {
    return [polling];
  }
  return [
    { ...polling, tag: 'reading', startedAt: now },
    { type: 'poll', checkStateFirst: !polling.awake },
  ];
}
