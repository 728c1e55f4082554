import type { Position } from '../../types/common';
import type { RecordingKind } from '../../types/recording';
import type { Sample } from '../../types/sample';
import type { Channel, Overview } from '../../types/summary';
import { SECOND } from '../../utils/clock';
import { toPosition } from '../../utils/geo';
import { round } from '../../utils/numbers';
import type { Point } from '../geometry/plane';
import { isGap } from '../steps';
import {
  MOST_CHART_POINTS,
  peakThinner,
  routeThinner,
  type OnLeg,
} from '../thinning';

const SLOW_POINTS = 80;
const ROUTE_POINTS = 300;

const SLOW: [Channel, number][] = [
  ['soc', SLOW_POINTS],
  ['insideTempC', SLOW_POINTS / 2],
  ['outsideTempC', SLOW_POINTS / 2],
];

const LIMITS: Record<RecordingKind, [Channel, number][]> = {
  drive: [
    ['speedKmh', MOST_CHART_POINTS],
    ['powerKw', MOST_CHART_POINTS],
    ['elevationM', SLOW_POINTS],
    ...SLOW,
  ],
  charge: [['chargerPowerKw', MOST_CHART_POINTS], ...SLOW],
};

type OfSample = OnLeg & { sample: Sample };

/** Thins samples, as they come, into the traces of an overview. */
export function createSketch(kind: RecordingKind) {
  const route = routeThinner<Position & OfSample>(ROUTE_POINTS);
  const series = LIMITS[kind].map(([channel, limit]) => ({
    channel,
    thinner: peakThinner<Point & OfSample>(limit, SECOND),
  }));
  let before: Sample | undefined;
  let leg = 0;

  return {
    add(sample: Sample) {
      leg += before && isGap(before, sample) ? 1 : 0;
      before = sample;
      series.forEach(({ channel, thinner }) => {
        const y = sample[channel];
        if (y !== undefined) {
          thinner.add({ x: sample.t, y, leg, sample });
        }
      });
      const position = toPosition(sample.lat, sample.lon);
      if (position) {
        route.add({ lat: position.lat, lon: position.lon, leg, sample });
      }
    },
    traces(): Overview['traces'] {
      const all: Overview['traces'] = {
        route: route.points().map(({ lat, lon, sample, afterGap }) => ({
          t: sample.t,
          lat: round(lat, 5),
          lon: round(lon, 5),
          speedKmh: sample.speedKmh,
          afterGap,
        })),
      };
      for (const { channel, thinner } of series) {
        all[channel] = thinner.points().map(({ x, y, sample, afterGap }) => ({
          t: x,
          // The charge curve is this power against the battery's level.
          ...(channel === 'chargerPowerKw' && { soc: sample.soc }),
          [channel]: channel === 'elevationM' ? round(y, 1) : y,
          afterGap,
        }));
      }
      return Object.fromEntries(
        Object.entries(all).filter(([, trace]) => trace.length > 0),
      );
    },
  };
}
