import type { TFunction } from 'i18next';
import type { Notice } from '../types/device';
import type { Format } from '../utils/format';
import { mainFigure } from '../utils/mainFigure';
import type { ServiceNotice } from './keepAlive';
import type { EndReason } from './machine/types';
import type { LiveRecording } from './runner';

export interface Wording {
  t: TFunction;
  formatFor(vin: string): Format;
  nameOf(vin: string): string;
}

export function createNotices({ t, formatFor, nameOf }: Wording) {
  const channel = t('recordings.notice.channel');

  function describe({ recording }: LiveRecording): string {
    const { value, unit } = mainFigure(recording, formatFor(recording.vin));
    const car = nameOf(recording.vin);
    return unit ? t('recordings.notice.figure', { car, value, unit }) : car;
  }

  function titleOf(live: LiveRecording[]): string {
    const [first, second] = live.filter(
      ({ recording }) => recording.status !== 'paused',
    );
    const activity = second ? 'several' : (first?.recording.kind ?? 'paused');
    return t(`recordings.notice.${live.length > 0 ? activity : 'armed'}`);
  }

  function getEndTitle(
    { recording, phase }: LiveRecording,
    reason: EndReason,
  ): string {
    if (reason === 'signedOut') {
      return t('recordings.notice.signedOut');
    }
    if (phase === 'awaitingCharge') {
      return t('recordings.notice.noCharge');
    }
    return recording.sampleCount === 0
      ? t('recordings.notice.noSamples')
      : t(`recordings.saved.${recording.kind}`);
  }

  return {
    /** Null when nothing is recorded or armed. */
    ongoing(live: LiveRecording[], armed: string[]): ServiceNotice | null {
      const waiting = armed
        .filter(vin => !live.some(({ recording }) => recording.vin === vin))
        .map(vin => t('recordings.notice.waiting', { car: nameOf(vin) }));
      const body = [...live.map(describe), ...waiting].join(' · ');
      const stopLabel = t('recordings.stop');
      return body ? { channel, title: titleOf(live), body, stopLabel } : null;
    },
    ended: (live: LiveRecording, reason: EndReason): Notice => ({
      channel,
      title: getEndTitle(live, reason),
      body: describe(live),
    }),
    writeFailed: {
      channel,
      title: t('recordings.unsaved.title'),
      body: t('recordings.unsaved.message'),
    },
    disarmedBySignOut: {
      channel,
      title: t('recordings.notice.disarmed'),
      body: t('errors.signedOut'),
    },
  };
}
