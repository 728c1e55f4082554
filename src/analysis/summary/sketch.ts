import type { RecordingKind } from '../../types/recording';
import type { Sample } from '../../types/sample';
import type { Channel, Overview } from '../../types/summary';
import { toPosition } from '../../utils/geo';
import { round } from '../../utils/numbers';
import { isGap } from '../steps';
import { thinByDistance, thinByTime, type Kept } from './thinning';

/** More points than this make the chart library slow, or fail on old phones. */
export const MOST_CHART_POINTS = 200;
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

const toTrace = <Value>(
  points: Kept<Value>[],
  fields: (point: Kept<Value>) => Partial<Sample>,
): Sample[] =>
  points.map((point, index) => ({
    t: point.sample.t,
    ...fields(point),
    ...(point.leg !== (points[index - 1] ?? point).leg && { afterGap: true }),
  }));

/** Thins samples, as they come, into the traces of an overview. */
export function createSketch(kind: RecordingKind) {
  const route = thinByDistance(ROUTE_POINTS);
  const series = LIMITS[kind].map(([channel, limit]) => ({
    channel,
    thinner: thinByTime(limit),
  }));
  let before: Sample | undefined;
  let leg = 0;

  return {
    add(sample: Sample) {
      leg += before && isGap(before, sample) ? 1 : 0;
      before = sample;
      series.forEach(({ channel, thinner }) => {
        const value = sample[channel];
        if (value !== undefined) {
          thinner.add({ sample, leg, value });
        }
      });
      const position = toPosition(sample.lat, sample.lon);
      if (position) {
        route.add({ sample, leg, value: position });
      }
    },
    traces(): Overview['traces'] {
      const all: [string, Sample[]][] = series.map(({ channel, thinner }) => [
        channel,
        toTrace(thinner.points(), ({ sample, value }) => ({
          [channel]: channel === 'elevationM' ? round(value, 1) : value,
          // The charge curve is this power against the battery's level.
          ...(channel === 'chargerPowerKw' && { soc: sample.soc }),
        })),
      ]);
      all.push([
        'route',
        toTrace(route.points(), ({ sample, value }) => ({
          lat: round(value.lat, 5),
          lon: round(value.lon, 5),
          speedKmh: sample.speedKmh,
        })),
      ]);
      return Object.fromEntries(all.filter(([, trace]) => trace.length > 0));
    },
  };
}
