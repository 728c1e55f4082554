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

/** Such as "Home → Office" or "Unrecorded · To Home". */
export function formatEntryTitle(
  t: TFunction,
  { kind, start, end }: LogbookEntry,
): string {
  const route = formatRoute(t, start.place, end.place);
  const kindLabel = t(`logbook.kinds.${kind}`);
  if (!route) {
    return kindLabel;
  }
  return kind === 'drive' ? route : `${kindLabel} · ${route}`;
}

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

/** The start and end of a drive, or the times of the two readings around a gap. */
export function formatEntryTimes(
  t: TFunction,
  format: Format,
  entry: LogbookEntry,
): string {
  const { kind, start, end, zone } = entry;
  const days = getPossibleDays(entry);
  const formatTime =
    days.from === days.to || kind === 'drive' ? format.time : format.dateTime;
  return t(kind === 'drive' ? 'logbook.range.text' : 'logbook.entry.between', {
    from: formatTime(start.t, zone),
    to: formatTime(end.t, zone),
  });
}

/** Such as "4 May 2026 · 07:41 – 08:05". An estimated day is left out. */
export function formatEntryDate(
  t: TFunction,
  format: Format,
  entry: LogbookEntry,
): string {
  const times = formatEntryTimes(t, format, entry);
  return entry.isDayEstimated ? times : `${format.day(entry.day)} · ${times}`;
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
