import type { Maybe, Position } from '../../types/common';
import type { PlacePair } from '../../types/logbook';
import type { Place } from '../../types/places';
import { metresBetween } from '../../utils/geo';

export const DEFAULT_RADIUS_M = 100;

const MIN_METRES_PER_DEGREE_LAT = 111_000;

/** The latitude test rejects most places without trigonometry. */
const containsPosition = (place: Place, position: Position) =>
  Math.abs(place.lat - position.lat) * MIN_METRES_PER_DEGREE_LAT <=
    place.radiusM && metresBetween(place, position) <= place.radiusM;

/** Returns the smallest place that contains `position`; among equal radii, the nearest. */
export function findPlace(
  places: Place[],
  position: Maybe<Position>,
): Place | null {
  if (!position) {
    return null;
  }
  const [place = null] = places
    .filter(candidate => containsPosition(candidate, position))
    .sort(
      (a, b) =>
        a.radiusM - b.radiusM ||
        metresBetween(a, position) - metresBetween(b, position),
    );
  return place;
}

/** Returns null unless both ends are at a named place. */
export function getPlacePair(
  from: Place | null,
  to: Place | null,
): PlacePair | null {
  if (!from || !to) {
    return null;
  }
  return from.id < to.id
    ? { firstPlaceId: from.id, secondPlaceId: to.id }
    : { firstPlaceId: to.id, secondPlaceId: from.id };
}
