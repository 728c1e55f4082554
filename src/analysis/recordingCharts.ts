import type { TFunction } from 'i18next';
import type { Hue } from '../theme';
import type { Sample } from '../types/sample';
import type { Channel } from '../types/summary';
import type { Format } from '../utils/format';
import { isKnown } from '../utils/numbers';
import type { Quantity } from '../utils/units';
import { quantityAxis, timeAxis } from './geometry/axes';
import type { Chart, Series } from './geometry/chart';
import type { Point } from './geometry/plane';
import type { OpenRecording } from './openRecording';

/** The most that the charger gave at each level of the battery. */
function chargeCurve(trace: Sample[]): Point[] {
  const most = new Map<number, number>();
  for (const { soc, chargerPowerKw } of trace) {
    if (isKnown(soc) && chargerPowerKw) {
      most.set(soc, Math.max(most.get(soc) ?? 0, chargerPowerKw));
    }
  }
  return [...most].map(([x, y]) => ({ x, y })).sort((a, b) => a.x - b.x);
}

/** A recording's charts, with the one that a replay scrubs over first. */
export function chartsOf(
  { recording, stats, overview: { traces } }: OpenRecording,
  format: Format,
  t: TFunction,
): [Chart, ...Chart[]] {
  const names = t('detail.series', { returnObjects: true });
  const span = [stats.fromT, stats.toT].filter(isKnown);

  type Line = Partial<Series> & { channel: Channel; hue: Hue };
  const chart = (
    title: string,
    quantity: Quantity,
    ...lines: Line[]
  ): Chart => ({
    title,
    x: timeAxis(format, recording.zone, span),
    y: quantityAxis(format, quantity, {
      includes: quantity === 'speed' || quantity === 'power' ? [0] : [],
    }),
    series: lines.map(({ channel, ...line }) => ({
      label: title,
      points: (traces[channel] ?? []).map(sample => ({
        x: sample.t,
        y: format.convert(quantity, sample[channel] ?? NaN),
        afterGap: sample.afterGap,
      })),
      ...line,
    })),
  });
  const area = (channel: Channel, hue: Hue): Line => ({
    channel,
    hue,
    look: 'area',
  });

  const battery = chart(names.battery, 'percent', area('soc', 'green'));
  const temperatures = chart(
    names.temperatures,
    'temperature',
    { channel: 'insideTempC', hue: 'orange', label: names.inside },
    { channel: 'outsideTempC', hue: 'sky', label: names.outside },
  );

  if (recording.kind === 'charge') {
    const power = area('chargerPowerKw', 'sky');
    const points = chargeCurve(traces.chargerPowerKw ?? []);
    return [
      chart(names.power, 'power', power),
      {
        ...chart(names.curve, 'power', {
          ...power,
          label: names.power,
          hue: 'purple',
          points,
        }),
        x: quantityAxis(format, 'percent'),
        xTitle: names.battery,
      },
      battery,
      temperatures,
    ];
  }
  return [
    chart(names.speed, 'speed', area('speedKmh', 'sky')),
    chart(names.power, 'power', {
      ...area('powerKw', 'orange'),
      belowZero: { label: names.regeneration, hue: 'green' },
    }),
    battery,
    chart(names.elevation, 'length', area('elevationM', 'purple')),
    temperatures,
  ];
}
