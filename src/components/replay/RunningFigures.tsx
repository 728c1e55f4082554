import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useCramped } from '../../hooks/useCramped';
import { radius, space } from '../../theme';
import { Text, TileGrid } from '../common';
import { spokenAsOne } from '../common/figure';
import { useSurface } from '../common/useSurface';
import { useFigures } from '../recording/useFigures';
import type { ReplayProps } from './replayProps';
import FixedWidthMeasure from './FixedWidthMeasure';

const FIGURE_KEYS = {
  drive: ['distance', 'energyUsed', 'consumption'],
  charge: ['energyAdded', 'rangeAdded', 'avgPower'],
} as const;

/** The statistics from the start to the playhead. */
const RunningFigures = ({ open: { recording, stats }, store }: ReplayProps) => {
  const { t } = useTranslation();
  const variant = useCramped() ? 'strong' : 'value';
  const soFar = useStore(store, moment => moment.soFar);
  // The flags are those of the whole recording, so that the mark does not flicker.
  const { energyApproximate, addedEstimated } = stats;
  const getFigure = useFigures(
    { ...soFar, energyApproximate, addedEstimated },
    recording.vin,
  );

  return (
    <View style={[useSurface('tile'), styles.tile]}>
      <TileGrid columns={3}>
        {FIGURE_KEYS[recording.kind].map(key => {
          const { measure, note } = getFigure(key);
          const label = t(`replay.soFar.${key}`);
          return (
            <View
              key={key}
              {...spokenAsOne(
                t('replay.spokenSoFar', { label }),
                measure,
                note,
              )}
            >
              <Text variant="label" color="muted">
                {note ? t('replay.approximate', { label }) : label}
              </Text>
              <FixedWidthMeasure {...measure} variant={variant} />
            </View>
          );
        })}
      </TileGrid>
    </View>
  );
};

export default RunningFigures;

const styles = StyleSheet.create({
  tile: { padding: space.sm, paddingRight: 0, borderRadius: radius.small },
});
