import type { Position } from '../../types/common';
import type { RecordingKind } from '../../types/recording';
import type { Sample } from '../../types/sample';
import type { Channel, Overview } from '../../types/summary';
import { SECOND } from '../../utils/clock';
import { toPosition } from '../../utils/geo';
import { round } from '../../utils/numbers';
import type { Point } from '../geometry/plane';
import { GAP_MS, isGap } from '../steps';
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

/**
 * Returns a function that gives the `leg` of each reading of one trace. A trace
 * breaks at every gap, and also where its own field is missing for over `GAP_MS`.
 */
function createLegCounter() {
  let lastT = Infinity;
  let outageCount = 0;
  return (t: number, gapCount: number): number => {
    outageCount += t - lastT > GAP_MS ? 1 : 0;
    lastT = t;
    return gapCount + outageCount;
  };
}

/** Thins samples, as they come, into the traces of an overview. */
export function createSketch(kind: RecordingKind) {
  const route = routeThinner<Position & OfSample>(ROUTE_POINTS);
  const getRouteLeg = createLegCounter();
  const series = LIMITS[kind].map(([channel, limit]) => ({
    channel,
    thinner: peakThinner<Point & OfSample>(limit, SECOND),
    getLeg: createLegCounter(),
  }));
  let before: Sample | undefined;
  let gapCount = 0;

  return {
    add(sample: Sample) {
      gapCount += before && isGap(before, sample) ? 1 : 0;
      before = sample;
      series.forEach(({ channel, thinner, getLeg }) => {
        const y = sample[channel];
        if (y !== undefined) {
          const leg = getLeg(sample.t, gapCount);
          thinner.add({ x: sample.t, y, leg, sample });
        }
      });
      const position = toPosition(sample.lat, sample.lon);
      if (position) {
        const leg = getRouteLeg(sample.t, gapCount);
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
