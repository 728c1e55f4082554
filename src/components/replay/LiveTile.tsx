import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useCramped } from '../../hooks/useCramped';
import type { MomentStore } from '../../hooks/useMoment';
import type { Maybe } from '../../types/common';
import type { Format } from '../../utils/format';
import { MetricTile } from '../common';
import Meter from './Meter';
import FixedWidthMeasure from './FixedWidthMeasure';

const FIELDS = {
  speedKmh: { quantity: 'speed', icon: 'gauge-high', hue: 'sky' },
  powerKw: { quantity: 'power', icon: 'bolt', hue: 'orange' },
  soc: { quantity: 'percent', icon: 'battery-three-quarters', hue: 'green' },
  elevationM: { quantity: 'length', icon: 'mountain', hue: 'purple' },
  insideTempC: {
    quantity: 'temperature',
    icon: 'temperature-half',
    hue: 'orange',
  },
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

const REGENERATING = { icon: 'arrows-rotate', hue: 'green' } as const;

export type LiveField = keyof typeof FIELDS;

interface Props {
  field: LiveField;
  store: MomentStore;
  format: Format;
  /** Makes the tile large, with a meter over this range. */
  range?: { min?: Maybe<number>; max: Maybe<number> };
}

/** One field of the sample at the playhead. */
const LiveTile = ({ field, store, format, range }: Props) => {
  const { t } = useTranslation();
  const smallVariant = useCramped() ? 'strong' : 'value';
  const value = useStore(store, ({ values }) => values[field]);
  const isInGap = useStore(store, ({ gap }) => gap !== null);
  const isRegenerating = field === 'powerKw' && (value ?? 0) < 0;
  const { icon, hue } = isRegenerating ? REGENERATING : FIELDS[field];
  const measure = format.measure(FIELDS[field].quantity, value, 0);
  // A dash fits on one line, so the layout does not shift on entering a gap.
  const displayed = isInGap ? { value: t('replay.noValue') } : measure;

  return (
    <MetricTile label={t(`replay.values.${field}`)} {...{ icon, hue, measure }}>
      {range ? (
        <>
          <View style={styles.large}>
            <FixedWidthMeasure {...displayed} variant="reading" />
          </View>
          <Meter value={value} hue={hue} {...range} />
        </>
      ) : (
        <FixedWidthMeasure {...displayed} variant={smallVariant} />
      )}
    </MetricTile>
  );
};

export default LiveTile;

const styles = StyleSheet.create({
  // Right-aligned, so that the unit stays still when the digit count changes.
  large: { alignItems: 'flex-end' },
});
