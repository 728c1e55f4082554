import {
  beginCourse,
  follow,
  isLost,
  isOver,
  kindStartedBy,
  type Course,
} from '../../analysis/boundaries';
import type { RecordingKind } from '../../types/recording';
import type { Sample } from '../../types/sample';
import { MINUTE } from '../../utils/clock';
import type { EndReason, RecorderEvent } from './types';

/** A longer step means that the app was suspended or the clock jumped: nobody listened. */
const LONGEST_STEP_MS = MINUTE;

export interface Ending {
  course: Course;
  /** How long the car has given nothing new while it could be asked. */
  silentMs: number;
}

export const beginEnding = (kind: RecordingKind): Ending => ({
  course: beginCourse(kind),
  silentMs: 0,
});

/** After a pause, every wait starts again. */
export const restartWaits = ({ course }: Ending): Ending => ({
  course: { ...course, forMs: 0, last: null },
  silentMs: 0,
});

export const afterSilence = (ending: Ending, ms: number): Ending => ({
  ...ending,
  silentMs: ending.silentMs + Math.min(ms, LONGEST_STEP_MS),
});

export function afterSample(
  { course, silentMs }: Ending,
  sample: Sample,
): Ending {
  const waited = course.last ? course : { ...course, forMs: silentMs };
  return { course: follow(waited, sample), silentMs: 0 };
}

export function reasonToEnd(
  { course, silentMs }: Ending,
  event: RecorderEvent,
  rollsOver: boolean,
): EndReason | null {
  const { kind, last } = course;
  const repeated = event.type === 'polled' && event.sample.t === last?.t;
  if (isOver(course, repeated ? silentMs : 0)) {
    return 'carDone';
  }
  if (
    rollsOver &&
    kind === 'drive' &&
    last &&
    kindStartedBy(last) === 'charge'
  ) {
    return 'rolledOver';
  }
  return isLost(course, silentMs) ? 'carSilent' : null;
}
