import type { Phase } from '../../analysis/boundaries';
import type { RecordingKind } from '../../types/recording';
import type { Sample } from '../../types/sample';
import { failedWith, type CarError } from '../../utils/carError';
import { SECOND } from '../../utils/clock';
import {
  afterSample,
  afterSilence,
  beginEnding,
  reasonToEnd,
  restartWaits,
  type Ending,
} from './ending';
import {
  CATCH_UP_MS,
  markGap,
  mergeFrame,
  mergePoll,
  NOTHING_HEARD,
  releasePoll,
  releasePollIfDue,
  type Merge,
  type Merged,
} from './merge';
import {
  dueNow,
  hearPoll,
  isCutOff,
  NOT_POLLED,
  pollIfDue,
  type Polling,
} from './polling';
import {
  excuseStream,
  hearStream,
  isFlowing,
  NO_STREAM,
  proveDrops,
  resetStream,
  shutStream,
  tendStream,
  type Stream,
} from './stream';
import type {
  Conditions,
  Effect,
  EndReason,
  RecorderEvent,
  Step,
} from './types';

/** The stream has no temperatures or charge state. */
const BESIDE_STREAM_MS = 30 * SECOND;
/** After the phone's outage, the stream reopens only once a poll succeeds. */
const OUTAGE_POLL_MS = 5 * SECOND;

/** What lasts through a pause. */
interface Progress {
  polling: Polling;
  merge: Merge;
  ending: Ending;
}

interface Listening extends Progress {
  tag: 'recording';
  /** The time of the last step. */
  at: number;
  stream: Stream;
}

type Halt = { tag: 'paused' } | { tag: 'ended'; reason: EndReason };

export type Machine = Listening | (Progress & Halt);

const listen = (progress: Progress, at: number): Listening => ({
  ...progress,
  tag: 'recording',
  at,
  stream: NO_STREAM,
});

/** Nothing is read until the first step. */
export const begin = (kind: RecordingKind, now: number): Machine =>
  listen(
    { polling: NOT_POLLED, merge: NOTHING_HEARD, ending: beginEnding(kind) },
    now,
  );

const toKeep = (sample: Sample): Effect => ({ type: 'keep', sample });

/** A phone in a tunnel still says that it has a network, so failed polls count too. */
const isOnline = ({ polling, stream }: Listening, conditions: Conditions) =>
  conditions.connected &&
  (isFlowing(stream, conditions.now) || !isCutOff(polling));

function halt(state: Listening, next: Halt): Step<Machine> {
  const [merge, ...kept] = releasePoll(state.merge);
  const [, ...closing] = shutStream(state.stream);
  const ending = kept.reduce(afterSample, state.ending);
  return [
    { ...next, polling: state.polling, merge, ending },
    ...kept.map(toKeep),
    ...closing,
  ];
}

function mergeEvent(merge: Merge, event: RecorderEvent, now: number): Merged {
  switch (event.type) {
    case 'sample':
      return mergeFrame(merge, event.sample, now);
    case 'polled':
      return mergePoll(merge, event.sample, now);
    default:
      return releasePollIfDue(merge, now);
  }
}

/** Uses a poll's result to decide whether the preceding drops count towards the stream's backoff. */
function attributeDrops(
  stream: Stream,
  before: Polling,
  after: Polling,
): Stream {
  if (after === before || isCutOff(after)) {
    return stream;
  }
  const isCarBackOnline =
    failedWith(before.failure, 'carUnavailable') && !after.failure;
  return isCarBackOnline ? resetStream(stream) : proveDrops(stream);
}

/** A newly held poll gets a tick of its own, since the regular one can save it up to 2 s late. */
const scheduleHeldPollRelease = (before: Merge, after: Merge): Effect[] =>
  after.early && after.early !== before.early
    ? [{ type: 'scheduleTick', delayMs: CATCH_UP_MS }]
    : [];

function applyEvent(
  state: Listening,
  event: RecorderEvent,
  conditions: Conditions,
): Step<Listening> {
  const { now } = conditions;
  const wasAbleToPoll =
    isOnline(state, conditions) &&
    state.polling.failure?.reason !== 'rateLimited';
  const ending = afterSilence(state.ending, wasAbleToPoll ? now - state.at : 0);
  const [merge, ...kept] = mergeEvent(state.merge, event, now);
  const polling = hearPoll(state.polling, event);
  const stream = hearStream(state.stream, event, now);
  return [
    {
      tag: 'recording',
      at: now,
      merge,
      ending: kept.reduce(afterSample, ending),
      polling,
      stream: attributeDrops(stream, state.polling, polling),
    },
    ...kept.map(toKeep),
    ...scheduleHeldPollRelease(state.merge, merge),
  ];
}

function steerStream(state: Listening, conditions: Conditions): Step<Stream> {
  if (!conditions.streamWanted) {
    return shutStream(state.stream);
  }
  return isOnline(state, conditions)
    ? tendStream(state.stream, conditions.now)
    : excuseStream(state.stream);
}

function getPollIntervalMs(
  { stream, polling, ending }: Listening,
  { now, pollMs, rollsOver, streamWanted }: Conditions,
): number {
  if (isFlowing(stream, now)) {
    // Only a poll detects a charge, and energy added before that is not recorded.
    const isChargeExpected = rollsOver && ending.course.phase === 'parked';
    return isChargeExpected
      ? Math.min(pollMs, BESIDE_STREAM_MS)
      : BESIDE_STREAM_MS;
  }
  return streamWanted && isCutOff(polling) ? OUTAGE_POLL_MS : pollMs;
}

function record(
  before: Listening,
  event: RecorderEvent,
  conditions: Conditions,
): Step<Machine> {
  const { now, rollsOver } = conditions;
  const [state, ...keeping] = applyEvent(before, event, conditions);
  const reason = reasonToEnd(state.ending, event, rollsOver);
  if (reason) {
    const [ended, ...closing] = halt(state, { tag: 'ended', reason });
    return [ended, ...keeping, ...closing];
  }
  const [stream, ...streaming] = steerStream(state, conditions);
  const dropped = stream.drops > before.stream.drops;
  const [polling, ...reading] = pollIfDue(
    dropped ? dueNow(state.polling) : state.polling,
    now,
    getPollIntervalMs({ ...state, stream }, conditions),
  );
  return [{ ...state, stream, polling }, ...keeping, ...streaming, ...reading];
}

/** Pure. Whatever the event, it also does all that has become due. */
export function step(
  state: Machine,
  event: RecorderEvent,
  conditions: Conditions,
): Step<Machine> {
  if (state.tag === 'ended') {
    return [state];
  }
  if (event.type === 'stop') {
    const ended = { tag: 'ended', reason: event.reason } as const;
    return state.tag === 'paused'
      ? [{ ...state, ...ended }]
      : halt(state, ended);
  }
  if (state.tag === 'recording') {
    return event.type === 'pause'
      ? halt(state, { tag: 'paused' })
      : record(state, event, conditions);
  }
  if (event.type !== 'resume') {
    return [{ ...state, polling: hearPoll(state.polling, event) }];
  }
  const progress = {
    polling: { ...NOT_POLLED, tag: state.polling.tag },
    merge: markGap(state.merge),
    ending: restartWaits(state.ending),
  };
  return record(listen(progress, conditions.now), event, conditions);
}

export interface Situation {
  phase: Phase;
  /** Where samples come from at the moment. */
  feed: 'poll' | 'stream' | 'backoff' | 'fallback';
  /** Why none arrive, if that is known. */
  trouble: CarError | null;
}

export function situationOf(state: Machine): Situation {
  const { phase } = state.ending.course;
  if (state.tag !== 'recording') {
    return { phase, feed: 'poll', trouble: null };
  }
  const { stream, polling, at } = state;
  const { tag } = stream.link;
  return {
    phase,
    feed: tag === 'off' ? 'poll' : tag === 'open' ? 'stream' : tag,
    trouble: isFlowing(stream, at) ? null : polling.failure,
  };
}
