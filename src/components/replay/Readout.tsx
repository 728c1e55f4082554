import { useTranslation } from 'react-i18next';
import type { OpenRecording } from '../../analysis/openRecording';
import type { Moment } from '../../analysis/replay/reader';
import { useFormat } from '../../hooks/useFormat';
import { Stack, TileGrid } from '../common';
import { useFigures } from '../recording/useFigures';
import LiveTile from './LiveTile';
import Meter from './Meter';

const VALUES = {
  speedKmh: { quantity: 'speed', icon: 'gauge-high', hue: 'sky' },
  powerKw: { quantity: 'power', icon: 'bolt', hue: 'orange' },
  soc: { quantity: 'percent', icon: 'battery-three-quarters', hue: 'green' },
  elevationM: { quantity: 'length', icon: 'mountain', hue: 'purple' },
  outsideTempC: {
    quantity: 'temperature',
    icon: 'temperature-half',
    hue: 'sky',
  },
  chargerPowerKw: { quantity: 'power', icon: 'plug', hue: 'sky' },
  ratedRangeKm: { quantity: 'distance', icon: 'road', hue: 'green' },
  chargerVolts: { quantity: 'voltage', icon: 'bolt', hue: 'yellow' },
  chargerAmps: { quantity: 'current', icon: 'wave-square', hue: 'orange' },
} as const;

const LAYOUTS = {
  drive: {
    large: ['speedKmh', 'powerKw'],
    small: ['soc', 'elevationM', 'outsideTempC'],
    soFar: ['distance', 'energyUsed', 'consumption'],
  },
  charge: {
    large: ['chargerPowerKw', 'ratedRangeKm'],
    small: ['chargerVolts', 'chargerAmps', 'outsideTempC'],
    soFar: ['energyAdded', 'rangeAdded', 'avgPower'],
  },
} as const;

interface Props extends OpenRecording {
  moment: Moment;
}

/** The car's values at the play head, and the figures up to it. */
const Readout = ({ recording: { kind, vin }, stats, moment }: Props) => {
  const { t } = useTranslation();
  const format = useFormat(vin);
  const figure = useFigures(moment.soFar, vin);
  const { large, small, soFar } = LAYOUTS[kind];
  const limits = {
    speedKmh: { max: stats.maxSpeed },
    powerKw: { min: stats.minPowerKw, max: stats.peakPowerKw },
    chargerPowerKw: { max: stats.peakPowerKw },
    ratedRangeKm: { max: stats.rangeEndKm },
  };

  const tileOf = (field: keyof typeof VALUES) => {
    const { quantity, icon, hue } = VALUES[field];
    const value = moment.values[field];
    const regenerating = field === 'powerKw' && (value ?? 0) < 0;
    return {
      icon,
      hue: regenerating ? ('green' as const) : hue,
      label: t(`replay.values.${field}`),
      ...format.measure(quantity, value, 0),
    };
  };

  return (
    <Stack>
      <TileGrid>
        {large.map(field => {
          const tile = tileOf(field);
          return (
            <LiveTile key={field} {...tile} large>
              <Meter
                value={moment.values[field]}
                hue={tile.hue}
                {...limits[field]}
              />
            </LiveTile>
          );
        })}
      </TileGrid>
      <TileGrid columns={3}>
        {small.map(field => (
          <LiveTile key={field} {...tileOf(field)} />
        ))}
        {soFar.map(key => {
          const { icon, hue, measure } = figure(key);
          const label = t(`replay.soFar.${key}`);
          return <LiveTile key={key} {...{ label, icon, hue }} {...measure} />;
        })}
      </TileGrid>
    </Stack>
  );
};

export default Readout;
