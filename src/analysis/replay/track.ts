import type { Pose } from '../../types/nativeViews';
import { radians } from '../../utils/geo';
import { turnBetween, type RoutePoint } from '../geometry/route';

export interface Waypoint extends Pose {
  t: number;
  afterGap: boolean;
}

/** Where the car reports no heading, it points the way that it goes. */
export function trackOf(
  points: RoutePoint[],
  isGap: (before: RoutePoint, after: RoutePoint) => boolean,
): Waypoint[] {
  let bearing = 0;
  return points.map((point, n) => {
    const { t, lat, lon, headingDeg } = point;
    const before = points[n - 1];
    const next = points[n + 1] ?? point;
    const north = next.lat - lat;
    const east = turnBetween(lon, next.lon) * Math.cos(radians(lat));
    if (north || east) {
      bearing = Math.atan2(east, north) / radians(1);
    }
    const afterGap = !!before && isGap(before, point);
    return { t, lat, lon, headingDeg: headingDeg ?? bearing, afterGap };
  });
}

/** Glides between waypoints, waits through a gap, and is null outside the track. */
export function poseAt(track: Waypoint[], t: number): Pose | null {
  'worklet';
  const index = track.findIndex(waypoint => waypoint.t >= t);
  const to = track[index];
  const from = to?.t === t ? to : track[index - 1];
  if (!from || !to) {
    return null;
  }
  const share = from === to || to.afterGap ? 0 : (t - from.t) / (to.t - from.t);
  const turned = turnBetween(from.headingDeg, to.headingDeg) * share;
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: turnBetween(0, from.lon + turnBetween(from.lon, to.lon) * share),
    headingDeg: (from.headingDeg + turned + 360) % 360,
  };
}
