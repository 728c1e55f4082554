import type { TFunction } from 'i18next';
import type { Position } from '../../types/common';
import type { PlacePair } from '../../types/logbook';
import type { Place } from '../../types/places';
import type { Recording } from '../../types/recording';
import type { Format } from '../../utils/format';
import { findPlace } from './findPlace';

/** Such as "Home → Office" or "From Home". Null if neither end has a name. */
export function formatRoute(
  t: TFunction,
  from: Place | null,
  to: Place | null,
): string | null {
  if (from && to) {
    return t('places.route', { from: from.name, to: to.name });
  }
  if (from) {
    return t('places.from', { from: from.name });
  }
  return to && t('places.to', { to: to.name });
}

/** Such as "Home → Office" or "Charge at Home". Null if no place matches. */
export function formatRecordingPlaces(
  t: TFunction,
  { kind, stats }: Pick<Recording, 'kind' | 'stats'>,
  places: Place[],
): string | null {
  const start = findPlace(places, stats?.startPosition);
  return kind === 'drive'
    ? formatRoute(t, start, findPlace(places, stats?.endPosition))
    : start && t('places.chargeAt', { place: start.name });
}

/** Such as "Home ⇄ Office", in alphabetical order. `places` is sorted by name. */
export function formatPlacePair(
  t: TFunction,
  { firstPlaceId, secondPlaceId }: PlacePair,
  places: Place[],
): string {
  const [first, second = first] = places
    .filter(({ id }) => id === firstPlaceId || id === secondPlaceId)
    .map(({ name }) => name);
  return t('places.pair', { first, second });
}

/** Such as "48.1371° N · 11.5754° E". */
export function formatPosition(
  t: TFunction,
  format: Format,
  { lat, lon }: Position,
): string {
  const formatDegrees = (value: number) =>
    `${format.number(Math.abs(value), 4)}°`;
  return [
    `${formatDegrees(lat)} ${t(lat < 0 ? 'detail.map.south' : 'detail.map.north')}`,
    `${formatDegrees(lon)} ${t(lon < 0 ? 'detail.map.west' : 'detail.map.east')}`,
  ].join(' · ');
}
