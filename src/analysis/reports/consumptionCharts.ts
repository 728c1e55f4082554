import type { TFunction } from 'i18next';
import type { Hue } from '../../theme';
import { SPEED_BAND_KMH, type RecordingStats } from '../../types/summary';
import type { Format } from '../../utils/format';
import { isKnown, sum } from '../../utils/numbers';
import { quantityAxis } from '../geometry/axes';
import type { Bars } from '../geometry/bars';
import { computeConsumption, sumEnergyUse, type EnergyUse } from './totals';

export const CONSUMPTION_FACTORS = ['temperature', 'speed'] as const;

export type ConsumptionFactor = (typeof CONSUMPTION_FACTORS)[number];

const MIN_BIN_DISTANCE_KM = 5;

/** A speed band with a smaller fraction of the distance is mostly acceleration and braking. */
const MIN_SPEED_BAND_FRACTION = 0.02;

const TEMPERATURE_BIN_WIDTHS = { C: 5, F: 10 };

/** A larger magnitude is a faulty reading, which would add many empty bins. */
const MAX_ABS_TEMP_C = 70;

const HUES: Record<ConsumptionFactor, Hue> = {
  temperature: 'orange',
  speed: 'purple',
};

const ZERO_ENERGY_USE: EnergyUse = { distanceKm: 0, energyKwh: 0 };

/** Bin `index` spans `index * binWidth` up to `(index + 1) * binWidth`, in the owner's unit. */
interface Histogram {
  binWidth: number;
  bins: Map<number, EnergyUse>;
  /** A bin with less distance has no bar. */
  minDistanceKm: number;
}

function addToBin(
  bins: Histogram['bins'],
  index: number,
  energyUse: EnergyUse,
) {
  const { distanceKm, energyKwh } = bins.get(index) ?? ZERO_ENERGY_USE;
  bins.set(index, {
    distanceKm: distanceKm + energyUse.distanceKm,
    energyKwh: energyKwh + energyUse.energyKwh,
  });
}

function binByTemperature(drives: RecordingStats[], format: Format): Histogram {
  const binWidth = TEMPERATURE_BIN_WIDTHS[format.units.tempUnit];
  const bins = new Map<number, EnergyUse>();
  for (const drive of drives) {
    const { outsideTempC } = drive;
    if (isKnown(outsideTempC) && Math.abs(outsideTempC) <= MAX_ABS_TEMP_C) {
      const temperature = format.convert('temperature', outsideTempC);
      addToBin(bins, Math.floor(temperature / binWidth), sumEnergyUse([drive]));
    }
  }
  return { binWidth, bins, minDistanceKm: MIN_BIN_DISTANCE_KM };
}

function binBySpeed(drives: RecordingStats[], format: Format): Histogram {
  const bins = new Map<number, EnergyUse>();
  for (const { speedBands = [] } of drives) {
    speedBands.forEach(([distanceKm, energyKwh], index) =>
      addToBin(bins, index, { distanceKm, energyKwh }),
    );
  }
  const totalKm = sum(
    [...bins.values()].map(energyUse => energyUse.distanceKm),
  );
  return {
    binWidth: format.convert('speed', SPEED_BAND_KMH),
    bins,
    minDistanceKm: Math.max(
      MIN_BIN_DISTANCE_KM,
      totalKm * MIN_SPEED_BAND_FRACTION,
    ),
  };
}

/** Returns every index from the lowest to the highest bin with enough distance. */
function listBinIndexes({ bins, minDistanceKm }: Histogram): number[] {
  const indexes = [...bins]
    .filter(([, energyUse]) => energyUse.distanceKm >= minDistanceKm)
    .map(([index]) => index);
  if (indexes.length === 0) {
    return [];
  }
  const firstIndex = Math.min(...indexes);
  const length = Math.max(...indexes) - firstIndex + 1;
  return Array.from({ length }, (_, offset) => firstIndex + offset);
}

/** Consumption in bins of `factor`. It has no bars if no bin has enough distance. */
export function buildConsumptionChart(
  t: TFunction,
  format: Format,
  factor: ConsumptionFactor,
  drives: RecordingStats[],
): Bars {
  const histogram =
    factor === 'temperature'
      ? binByTemperature(drives, format)
      : binBySpeed(drives, format);
  const binIndexes = listBinIndexes(histogram);
  const formatEdge = (index: number) =>
    format.number(index * histogram.binWidth);
  return {
    title: t(`reports.consumption.${factor}.title`),
    hue: HUES[factor],
    y: quantityAxis(format, 'consumption'),
    xCaption: t(`reports.consumption.${factor}.axis`, {
      unit: format.unit(factor),
    }),
    endTick: formatEdge((binIndexes[0] ?? 0) + binIndexes.length),
    bars: binIndexes.map(index => {
      const energyUse = histogram.bins.get(index) ?? ZERO_ENERGY_USE;
      const whPerKm = computeConsumption(energyUse, histogram.minDistanceKm);
      return {
        label: t('reports.consumption.bin', {
          from: formatEdge(index),
          to: formatEdge(index + 1),
          unit: format.unit(factor),
          distance: format.text('distance', energyUse.distanceKm, 0),
        }),
        tick: formatEdge(index),
        value: isKnown(whPerKm) ? format.convert('consumption', whPerKm) : null,
      };
    }),
  };
}

export const describeConsumptionChart = (
  t: TFunction,
  format: Format,
  factor: ConsumptionFactor,
): string =>
  t(`reports.consumption.${factor}.method`, {
    distance: format.text('distance', MIN_BIN_DISTANCE_KM, 0),
    share: format.text('percent', MIN_SPEED_BAND_FRACTION * 100),
  });
