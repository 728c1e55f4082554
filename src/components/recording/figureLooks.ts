import type { FigureKey } from '../../analysis/figures';
import type { Figure } from '../common';

export const FIGURE_LOOKS: Record<FigureKey, Pick<Figure, 'icon' | 'hue'>> = {
  distance: { icon: 'road', hue: 'sky' },
  duration: { icon: 'clock', hue: 'purple' },
  consumption: { icon: 'leaf', hue: 'green' },
  energyUsed: { icon: 'bolt', hue: 'orange' },
  energyRegen: { icon: 'arrows-rotate', hue: 'green' },
  energyNet: { icon: 'car-battery', hue: 'yellow' },
  energyAdded: { icon: 'bolt', hue: 'green' },
  rangeAdded: { icon: 'road', hue: 'sky' },
  socStart: { icon: 'battery-half', hue: 'grey' },
  socEnd: { icon: 'battery-half', hue: 'green' },
  avgSpeed: { icon: 'gauge', hue: 'sky' },
  maxSpeed: { icon: 'gauge-high', hue: 'red' },
  avgPower: { icon: 'plug', hue: 'yellow' },
  peakPower: { icon: 'arrow-trend-up', hue: 'red' },
  climb: { icon: 'arrow-trend-up', hue: 'purple' },
  descent: { icon: 'arrow-trend-down', hue: 'purple' },
  outsideTemp: { icon: 'temperature-half', hue: 'sky' },
  odometer: { icon: 'road', hue: 'grey' },
  gap: { icon: 'signal', hue: 'grey' },
};
