import type { CarStream } from '../types/carApi';
import type { Cancel } from '../types/common';
import type { Recording, RecordingKind } from '../types/recording';
import type { Sample } from '../types/sample';
import type { RecordingStats } from '../types/summary';
import { CarError } from '../utils/carError';
import { MINUTE, SECOND } from '../utils/clock';
import { createJournal } from './journal';
import { begin, situationOf, step, type Situation } from './machine';
import type {
  Conditions,
  Effect,
  EndReason,
  RecorderEvent,
} from './machine/types';
import type { RecorderPorts } from './ports';
import { sampleOf } from './sampleOf';

/** Each beat saves, so a kill loses no more than this. */
const BEAT_MS = SECOND;
const BILLED_CHARGE_POLL_MS = MINUTE;

export interface LiveRecording extends Situation {
  recording: Recording & { stats: RecordingStats };
  latest: Sample | null;
}

export interface RunOwner {
  isArmed(): boolean;
  onProgress(live: LiveRecording): void;
  /** Follows every attempt to write. */
  onWrite(id: string, succeeded: boolean): void;
  /** Follows the first attempt at the last write, which is repeated until it succeeds. */
  onEnd(live: LiveRecording, reason: EndReason): void;
  onStored(id: string): void;
}

/** Starts a recording: feeds the machine its events, and carries out its effects. */
export function startRun(
  { clock, database, device, newId, linkTo }: RecorderPorts,
  vin: string,
  kind: RecordingKind,
  owner: RunOwner,
) {
  const id = newId();
  const car = linkTo(vin);
  const canStream = () => kind === 'drive' && car.connection() === 'owner';
  const source = canStream() ? car.preferences().source : 'poll';
  const journal = createJournal(database, {
    id,
    vin,
    kind,
    source,
    startedAt: clock.now(),
    zone: device.region.timeZone(),
  });
  let state = begin(kind, clock.steady());
  let stream: CarStream | undefined;
  let stopBeat: Cancel | undefined;
  let ending: Promise<void> | undefined;
  let connected = true;
  const stopWatching = device.connected.watch(value => (connected = value));

  const conditions = (): Conditions => ({
    now: clock.steady(),
    connected,
    pollMs:
      kind === 'charge' && car.connection() === 'fleet'
        ? BILLED_CHARGE_POLL_MS
        : car.preferences().pollSeconds * SECOND,
    streamWanted: source === 'stream' && canStream(),
    rollsOver: owner.isArmed(),
  });

  const live = (): LiveRecording => ({
    ...journal.current(),
    ...situationOf(state),
  });

  async function save() {
    const isLast = state.tag === 'ended';
    const succeeded = await journal.flush();
    if (isLast && succeeded) {
      stopBeat?.();
      owner.onStored(id);
    }
    owner.onWrite(id, succeeded);
  }

  async function poll(checkStateFirst: boolean): Promise<RecorderEvent> {
    try {
      const reading = await car.read(checkStateFirst);
      return { type: 'polled', sample: sampleOf(reading, kind) };
    } catch (cause) {
      const error =
        cause instanceof CarError ? cause : new CarError('badReply');
      return { type: 'pollFailed', error };
    }
  }

  function performEffect(effect: Effect) {
    switch (effect.type) {
      case 'keep':
        return journal.add(effect.sample);
      case 'poll':
        return poll(effect.checkStateFirst).then(tell);
      case 'scheduleTick':
        return clock.after(effect.delayMs, () => tell({ type: 'tick' }));
      case 'subscribeAgain':
        return stream?.subscribeAgain();
      case 'closeStream':
        return stream?.close();
      case 'openStream':
        stream = car.openStream(event => {
          dispatch(event);
          clock.pulse();
        });
    }
  }

  async function end(reason: EndReason) {
    stopWatching();
    journal.end(reason === 'signedOut' ? 'failed' : 'completed');
    await save();
    owner.onEnd(live(), reason);
  }

  function dispatch(event: RecorderEvent) {
    const [next, ...effects] = step(state, event, conditions());
    const changed = next.tag !== state.tag;
    state = next;
    effects.forEach(performEffect);
    if (changed && next.tag === 'ended') {
      ending = end(next.reason);
    } else if (changed && next.tag !== 'ended') {
      journal.setStatus(next.tag);
    }
  }

  /** For all but stream frames, which come too fast to save and show one by one. */
  function tell(event: RecorderEvent): Promise<void> {
    dispatch(event);
    if (!ending) {
      owner.onProgress(live());
    }
    return ending ?? save();
  }

  function beat() {
    stopBeat = clock.after(BEAT_MS, beat);
    void (ending ? save() : tell({ type: 'tick' }));
  }

  beat();
  return { id, vin, tell, summary: journal.summary, discard: journal.discard };
}

export type Run = ReturnType<typeof startRun>;
