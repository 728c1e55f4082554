import type { RecordingKind } from '../types/recording';
import type { Sample } from '../types/sample';
import { HOUR, MINUTE } from '../utils/clock';
import { isKnown } from '../utils/numbers';
import { isCharging, isGap, isParked, MIN_MOVEMENT_KM } from './steps';

/** How long a recording may stay in each phase before it is over. */
const PATIENCE = {
  driving: Infinity,
  parked: 10 * MINUTE,
  awaitingCharge: 30 * MINUTE,
  charging: Infinity,
  chargeInterrupted: 10 * MINUTE,
  chargeEnded: 0,
};

const LONGEST_SILENCE = { drive: 30 * MINUTE, charge: 12 * HOUR };

const CHARGE_ENDINGS = ['Complete', 'Stopped', 'Disconnected'];

export type Phase = keyof typeof PATIENCE;

/** Where a drive or a charge stands, judged from its samples alone. */
export interface Course {
  kind: RecordingKind;
  phase: Phase;
  /** How long it has been in that phase, as of `last`. */
  forMs: number;
  last: Sample | null;
}

export function kindStartedBy(sample: Sample): RecordingKind | null {
  if (!isParked(sample)) {
    return 'drive';
  }
  return isCharging(sample) ? 'charge' : null;
}

export const beginCourse = (kind: RecordingKind): Course => ({
  kind,
  phase: kind === 'drive' ? 'driving' : 'awaitingCharge',
  forMs: 0,
  last: null,
});

function phaseAt(sample: Sample, { kind, phase }: Course): Phase {
  if (kind === 'drive') {
    return isParked(sample) ? 'parked' : 'driving';
  }
  if (isCharging(sample)) {
    return 'charging';
  }
  if (phase === 'awaitingCharge') {
    return phase;
  }
  return CHARGE_ENDINGS.includes(sample.chargingState ?? '') ||
    !isParked(sample)
    ? 'chargeEnded'
    : 'chargeInterrupted';
}

/** A gap counts as parked time only if `odometerKm` is unchanged across it. */
function computePhaseDuration(
  { phase, forMs, last }: Course,
  sample: Sample,
): number {
  if (!last) {
    return forMs;
  }
  const continuedMs = forMs + sample.t - last.t;
  const movedKm = (sample.odometerKm ?? NaN) - (last.odometerKm ?? NaN);
  if (phase === 'parked' && isKnown(movedKm)) {
    return movedKm < MIN_MOVEMENT_KM ? continuedMs : 0;
  }
  return isGap(last, sample) && phase !== 'awaitingCharge'
    ? forMs
    : continuedMs;
}

/** Takes the next sample, which must be newer than the last. */
export function follow(course: Course, sample: Sample): Course {
  const phase = phaseAt(sample, course);
  const forMs =
    phase === course.phase ? computePhaseDuration(course, sample) : 0;
  return { kind: course.kind, phase, forMs, last: sample };
}

/** `unchangedMs` is how long the car is known to have stayed as its last sample says. */
export const isOver = ({ phase, forMs }: Course, unchangedMs = 0): boolean =>
  forMs + unchangedMs >= PATIENCE[phase];

/** Whether this much silence ends the recording at its last sample. */
export const isLost = (course: Course, silentMs: number): boolean =>
  course.phase === 'awaitingCharge'
    ? isOver(course, silentMs)
    : silentMs >= LONGEST_SILENCE[course.kind];
