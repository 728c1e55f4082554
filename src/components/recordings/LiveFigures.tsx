import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { LiveRecording } from '../../recorder/runner';
import type { Format } from '../../utils/format';
import { MetricTile, TileGrid } from '../common';

const LOOKS = {
  duration: { icon: 'clock', hue: 'purple' },
  speed: { icon: 'gauge-high', hue: 'sky' },
  power: { icon: 'bolt', hue: 'orange' },
  battery: { icon: 'battery-three-quarters', hue: 'green' },
  energy: { icon: 'plug', hue: 'yellow' },
  consumption: { icon: 'leaf', hue: 'green' },
  peak: { icon: 'arrow-trend-up', hue: 'red' },
  current: { icon: 'plug', hue: 'yellow' },
  range: { icon: 'road', hue: 'sky' },
} as const;

function listFigures(
  { recording, latest, trouble }: LiveRecording,
  format: Format,
) {
  const { kind, stats, status } = recording;
  // An old speed or power must not pass for the present one.
  const now = status === 'paused' || trouble ? null : latest;
  const duration = format.duration(stats.durationS);
  const battery = format.measure('percent', latest?.soc);
  return kind === 'drive'
    ? ([
        ['duration', duration],
        ['speed', format.measure('speed', now?.speedKmh)],
        ['power', format.measure('power', now?.powerKw)],
        ['battery', battery],
        ['energy', format.measure('energy', stats.energyUsedKwh)],
        ['consumption', format.measure('consumption', stats.whPerKm)],
      ] as const)
    : ([
        ['duration', duration],
        ['power', format.measure('power', now?.chargerPowerKw)],
        ['peak', format.measure('power', stats.peakPowerKw)],
        ['battery', battery],
        ['range', format.measure('distance', latest?.ratedRangeKm, 0)],
        ['current', stats.current ?? format.number(null)],
      ] as const);
}

interface Props {
  live: LiveRecording;
}

const LiveFigures = ({ live }: Props) => {
  const { t } = useTranslation();
  const format = useFormat(live.recording.vin);
  return (
    <TileGrid columns={3}>
      {listFigures(live, format).map(([name, measure]) => (
        <MetricTile
          key={name}
          label={t(`recordings.live.${name}`)}
          measure={measure}
          {...LOOKS[name]}
        />
      ))}
    </TileGrid>
  );
};

export default LiveFigures;
