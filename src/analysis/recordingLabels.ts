import type { TFunction } from 'i18next';
import type { Format } from '../utils/format';
import type { OpenRecording } from './openRecording';

/** Such as "Drive", "Charge" or "DC charge". */
export const formatKind = (
  t: TFunction,
  { recording, stats }: Pick<OpenRecording, 'recording' | 'stats'>,
): string =>
  stats.current
    ? t('detail.chargeOn', { current: stats.current })
    : t(`common.kinds.${recording.kind}`);

/** Such as "14,400 samples". */
export const formatSampleCount = (
  t: TFunction,
  format: Format,
  sampleCount: number,
): string =>
  t('detail.samples', {
    count: sampleCount,
    shown: format.number(sampleCount),
  });
