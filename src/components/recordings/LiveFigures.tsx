import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useCramped } from '../../hooks/useCramped';
import { useFormat } from '../../hooks/useFormat';
import type { LiveRecording } from '../../recorder/runner';
import type { Format, Measure } from '../../utils/format';
import { MetricTile, TileGrid } from '../common';

const TILE_STYLES = {
  duration: { icon: 'clock', hue: 'purple' },
  speed: { icon: 'gauge-high', hue: 'sky' },
  topSpeed: { icon: 'gauge-high', hue: 'sky' },
  power: { icon: 'bolt', hue: 'orange' },
  averagePower: { icon: 'bolt', hue: 'orange' },
  battery: { icon: 'battery-three-quarters', hue: 'green' },
  energy: { icon: 'plug', hue: 'yellow' },
  consumption: { icon: 'leaf', hue: 'green' },
  peak: { icon: 'arrow-trend-up', hue: 'red' },
  current: { icon: 'plug', hue: 'yellow' },
  range: { icon: 'road', hue: 'sky' },
} as const;

type Figure = [name: keyof typeof TILE_STYLES, measure: Measure | string];

/** While no readings arrive, statistics replace the speed and power of the last one. */
function listFigures(
  t: TFunction,
  { recording, latest, phase, trouble }: LiveRecording,
  format: Format,
): Figure[] {
  const { kind, stats, status } = recording;
  const isStale = status === 'paused' || trouble !== null;
  const duration: Figure = ['duration', format.duration(stats.durationS)];
  const battery: Figure = ['battery', format.measure('percent', latest?.soc)];
  const peak: Figure = ['peak', format.measure('power', stats.peakPowerKw)];

  if (kind === 'charge') {
    return [
      duration,
      isStale
        ? ['averagePower', format.measure('power', stats.avgPowerKw)]
        : ['power', format.measure('power', latest?.chargerPowerKw)],
      peak,
      battery,
      ['range', format.measure('distance', latest?.ratedRangeKm, 0)],
      ['current', stats.current ?? format.number(null)],
    ];
  }
  // A parked car reports no speed.
  const speed =
    phase === 'parked'
      ? t('dashboard.parked')
      : format.measure('speed', latest?.speedKmh);
  return [
    duration,
    isStale
      ? ['topSpeed', format.measure('speed', stats.maxSpeed)]
      : ['speed', speed],
    isStale ? peak : ['power', format.measure('power', latest?.powerKw)],
    battery,
    ['energy', format.measure('energy', stats.energyUsedKwh)],
    ['consumption', format.measure('consumption', stats.whPerKm)],
  ];
}

interface Props {
  live: LiveRecording;
}

const LiveFigures = ({ live }: Props) => {
  const { t } = useTranslation();
  const format = useFormat(live.recording.vin);
  const columnCount = useCramped() ? 2 : 3;
  return (
    <TileGrid columns={columnCount}>
      {listFigures(t, live, format).map(([name, measure]) => (
        <MetricTile
          key={name}
          label={t(`recordings.live.${name}`)}
          measure={measure}
          {...TILE_STYLES[name]}
        />
      ))}
    </TileGrid>
  );
};

export default LiveFigures;
