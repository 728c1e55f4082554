import type { Overview } from '../../types/summary';

/** Each is the sample where `sign` × the channel's value is greatest. */
const HIGHLIGHTS = [
  { key: 'topSpeed', channel: 'speedKmh', sign: 1, quantity: 'speed' },
  { key: 'peakPower', channel: 'powerKw', sign: 1, quantity: 'power' },
  { key: 'peakPower', channel: 'chargerPowerKw', sign: 1, quantity: 'power' },
  { key: 'peakRegen', channel: 'powerKw', sign: -1, quantity: 'power' },
  { key: 'highestPoint', channel: 'elevationM', sign: 1, quantity: 'length' },
] as const;

/** The extremes of a recording, with their exact times: thinning keeps every peak sample. */
export const findHighlights = ({ traces }: Overview) =>
  HIGHLIGHTS.flatMap(({ key, channel, sign, quantity }) => {
    const trace = traces[channel] ?? [];
    const values = trace.map(sample => sign * (sample[channel] ?? 0));
    const value = Math.max(...values);
    const peak = trace[values.indexOf(value)];
    return peak && value > 0 ? { key, quantity, value, t: peak.t } : [];
  });
