import type { Sample } from '../../types/sample';
import { MINUTE, SECOND } from '../../utils/clock';

/** How far the car's clock may leap against the phone's before it needs a second witness. */
const LEAP_MS = MINUTE;
/** With no frame for this long, none is still on its way. */
export const CATCH_UP_MS = SECOND;

const NOT_STREAMED = [
  'insideTempC',
  'outsideTempC',
  'usableSoc',
  'energyAddedKwh',
  'rangeAddedKm',
  'chargingState',
] as const satisfies (keyof Sample)[];

interface Heard {
  sample: Sample;
  at: number;
}

/** Joins polls and stream frames into one run of samples whose time always rises. */
export interface Merge {
  /** The newest sample kept. */
  last: Heard | null;
  lastPollT: number;
  /** A reading with an unlikely time, held until the next one agrees with it. */
  doubted: Heard | null;
  /** A poll that overtook the stream, held so that the frames behind it are not lost. */
  early: Heard | null;
  /** Fields for the next sample. */
  extras: Partial<Sample>;
}

export type Merged = [merge: Merge, ...kept: Sample[]];

export const NOTHING_HEARD: Merge = {
  last: null,
  lastPollT: -Infinity,
  doubted: null,
  early: null,
  extras: {},
};

const lead = ({ sample, at }: Heard) => sample.t - at;

const isNew = ({ last }: Merge, sample: Sample) =>
  !last || sample.t > last.sample.t;

const framesAreComing = ({ last }: Merge, now: number) =>
  last?.sample.coarse === true && now - last.at < CATCH_UP_MS;

const extrasOf = (poll: Sample): Partial<Sample> =>
  Object.fromEntries(NOT_STREAMED.map(field => [field, poll[field]]));

function keep([merge, ...kept]: Merged, heard: Heard): Merged {
  return isNew(merge, heard.sample)
    ? [
        { ...merge, last: heard, doubted: null, extras: {} },
        ...kept,
        { ...merge.extras, ...heard.sample },
      ]
    : [merge, ...kept];
}

export const releasePoll = ({ early, ...rest }: Merge): Merged =>
  early ? keep([{ ...rest, early: null }], early) : [{ ...rest, early }];

export const releasePollIfDue = (merge: Merge, now: number): Merged =>
  framesAreComing(merge, now) ? [merge] : releasePoll(merge);

/** One reading from the future would make every true one after it look stale. */
function isLikely({ last }: Merge, heard: Heard): boolean {
  const leap = last ? lead(heard) - lead(last) : Math.abs(lead(heard));
  return leap <= LEAP_MS;
}

const confirms = (heard: Heard, doubted: Heard) =>
  heard.sample.t > doubted.sample.t &&
  Math.abs(lead(heard) - lead(doubted)) <= LEAP_MS;

function admit(merge: Merge, heard: Heard): Merged {
  const { early, doubted } = merge;
  const before: Merged =
    early && early.sample.t < heard.sample.t ? releasePoll(merge) : [merge];
  if (doubted && confirms(heard, doubted)) {
    return keep(keep(before, doubted), heard);
  }
  return isLikely(merge, heard)
    ? keep(before, heard)
    : [{ ...merge, doubted: heard }];
}

export const mergeFrame = (merge: Merge, sample: Sample, at: number): Merged =>
  admit(merge, { sample, at });

export function mergePoll(before: Merge, sample: Sample, at: number): Merged {
  if (sample.t <= before.lastPollT) {
    return [before];
  }
  const heard = { sample, at };
  if (!isLikely(before, heard)) {
    return admit(before, heard);
  }
  const merge = { ...before, lastPollT: sample.t };
  // Only one poll can be held, so a second one releases both.
  const canHoldPoll = framesAreComing(merge, at) && !merge.early;
  if (isNew(merge, sample) && !canHoldPoll) {
    return admit(merge, heard);
  }
  const extras = { ...merge.extras, ...extrasOf(sample) };
  return [{ ...merge, extras, early: isNew(merge, sample) ? heard : null }];
}

/** Makes a pause of any length a gap. */
export const markGap = (merge: Merge): Merge => ({
  ...merge,
  doubted: null,
  extras: merge.last ? { afterGap: true } : {},
});
