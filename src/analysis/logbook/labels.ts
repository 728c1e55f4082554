import type { TFunction } from 'i18next';
import type { Hue } from '../../theme';
import type { Format } from '../../utils/format';
import { formatPosition, formatRoute } from '../places/labels';
import { getPossibleDays, type Endpoint, type LogbookEntry } from './entries';
import { ODOMETER_TOLERANCE_KM } from './segments';
import type { EntryGroup } from './totals';

export const GROUP_HUES: Record<EntryGroup, Hue> = {
  business: 'blue',
  commute: 'orange',
  private: 'green',
  unmarked: 'grey',
  mismatch: 'red',
};

/** Such as "Home → Office", or the entry's kind if neither end has a name. */
export const formatEntryTitle = (
  t: TFunction,
  { kind, start, end }: LogbookEntry,
): string =>
  (kind !== 'mismatch' && formatRoute(t, start.place, end.place)) ||
  t(`logbook.kinds.${kind}`);

/** The place's name and address, or else the coordinates. Empty if the position is unknown. */
export function formatEndpoint(
  t: TFunction,
  format: Format,
  { place, position }: Endpoint,
): string {
  if (place) {
    return place.address ? `${place.name}, ${place.address}` : place.name;
  }
  return position ? formatPosition(t, format, position) : '';
}

/** The start and end of a drive, or the readings around a gap. Empty for a gap that the owner dated. */
export function formatEntryTimes(
  t: TFunction,
  format: Format,
  entry: LogbookEntry,
): string {
  const { kind, start, end, zone } = entry;
  const times = {
    from: format.time(start.t, zone),
    to: format.time(end.t, zone),
  };
  if (kind === 'drive') {
    return t('logbook.range.text', times);
  }
  const { from, to } = getPossibleDays(entry);
  if (from === to) {
    return t('logbook.entry.between', times);
  }
  return entry.isDayEstimated
    ? t('logbook.entry.between', { from: format.day(from), to: format.day(to) })
    : '';
}

/** Such as "4 May 2026 · 07:41 – 08:05" or "Unrecorded · 4 May 2026". */
export function formatEntrySubtitle(
  t: TFunction,
  format: Format,
  entry: LogbookEntry,
): string {
  const { kind, start, end, day, isDayEstimated } = entry;
  const isKindHidden =
    kind === 'unrecorded' && (start.place ?? end.place) !== null;
  return [
    isKindHidden && t('logbook.kinds.unrecorded'),
    !isDayEstimated && format.day(day),
    formatEntryTimes(t, format, entry),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Such as "84,120.3 – 84,141.0 km". */
export const formatOdometerRange = (
  t: TFunction,
  format: Format,
  fromKm?: number,
  toKm?: number,
): string =>
  t('logbook.range.text', {
    from: format.measure('distance', fromKm).value,
    to: format.text('distance', toKm),
  });

/** The purpose or a prompt for one, and the source of a mark that the entry inherits. */
export const describeMark = (
  t: TFunction,
  { mark }: LogbookEntry,
): [purpose: string, source?: string] => [
  mark?.purpose ?? t('logbook.entry.purposeMissing'),
  mark && mark.source !== 'own'
    ? t(`logbook.sources.${mark.source}`)
    : undefined,
];

/** The paragraphs that explain the figures, on the screen and in the PDF. */
export const describeLogbookMethod = (
  t: TFunction,
  format: Format,
): string[] => [
  t('logbook.method.odometer', {
    tolerance: format.text('distance', ODOMETER_TOLERANCE_KM, 2),
  }),
  t('logbook.method.unrecorded'),
  t('logbook.method.marks'),
];
