import { kindStartedBy } from '../analysis/boundaries';
import type { PhoneFix } from '../types/device';
import type { RecordingKind } from '../types/recording';
import {
  NEW_LOOKOUT,
  stepLookout,
  type Lookout,
  type LookoutEvent,
} from './lookout';
import { isClientSideError } from './machine/polling';
import type { EndReason } from './machine/types';
import type { RecorderPorts } from './ports';
import type { LiveRecording } from './runner';
import { sampleOf } from './sampleOf';

/** Runs a lookout for each armed car. */
export function createAutoStart(
  { clock, linkTo }: RecorderPorts,
  start: (vin: string, kind: RecordingKind) => void,
) {
  const lookouts = new Map<string, Lookout>();

  async function checkCar(vin: string) {
    let driving = false;
    let offline = false;
    try {
      const reading = await linkTo(vin).read(true);
      driving = kindStartedBy(sampleOf(reading, 'drive')) === 'drive';
    } catch (error) {
      offline = isClientSideError(error);
    }
    if (driving && lookouts.get(vin)?.tag === 'checking') {
      start(vin, 'drive');
    } else {
      tell(vin, { type: 'missed', at: clock.steady(), offline });
    }
  }

  function tell(vin: string, event: LookoutEvent) {
    const before = lookouts.get(vin);
    if (before) {
      const lookout = stepLookout(before, event);
      lookouts.set(vin, lookout);
      if (lookout.tag === 'checking' && before.tag !== 'checking') {
        void checkCar(vin);
      }
    }
  }

  return {
    /** Looks out for exactly the armed cars, and rests while one is recorded. */
    watch(armed: string[], recorded: string[]) {
      const before = new Map(lookouts);
      lookouts.clear();
      armed.forEach(vin => lookouts.set(vin, before.get(vin) ?? NEW_LOOKOUT));
      recorded.forEach(vin => tell(vin, { type: 'started' }));
    },
    onFix(phoneFix: PhoneFix) {
      const fix = { ...phoneFix, at: clock.steady() };
      lookouts.forEach((_, vin) => tell(vin, { type: 'fix', fix }));
    },
    /** What the car has already begun is recorded at once, with no wait for the phone. */
    onEnd(
      { recording: { vin, kind }, latest }: LiveRecording,
      reason: EndReason,
    ) {
      const begun = latest && kindStartedBy(latest);
      const byOwner = reason === 'stopped';
      tell(vin, { type: 'ended', dismissed: byOwner && begun === 'drive' });
      if (lookouts.has(vin) && !byOwner && begun && begun !== kind) {
        start(vin, begun);
      }
    },
  };
}
