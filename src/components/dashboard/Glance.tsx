import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme';
import type { Reading } from '../../types/reading';
import { isKnown } from '../../utils/numbers';
import { MeasureText, MetricTile, ProgressBar, Row, TileGrid } from '../common';
import { activityOf } from './carStatus';
import { figuresOf } from './figures';

const LOW_LEVEL = 20;

const shareOf = (percent?: number) => (isKnown(percent) ? percent / 100 : null);

/** What an owner opens the app for. */
const Glance = ({ reading }: { reading: Reading }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { level, ratedRangeKm } = reading.battery;
  const { limit } = reading.charging;
  return (
    <>
      <View style={styles.battery}>
        <Row spread wrap>
          <MeasureText
            variant="reading"
            measure={format.measure('percent', level)}
          />
          <MeasureText
            variant="reading"
            measure={format.measure('distance', ratedRangeKm, 0)}
          />
        </Row>
        <ProgressBar
          label={activityOf(reading, t, format)}
          valueText={
            isKnown(limit)
              ? t('dashboard.limitOf', { limit: format.text('percent', limit) })
              : undefined
          }
          share={shareOf(level)}
          mark={shareOf(limit)}
          hue={isKnown(level) && level <= LOW_LEVEL ? 'orange' : 'green'}
        />
      </View>
      <TileGrid columns={3}>
        {figuresOf(reading, t, format).glance.map(figure => (
          <MetricTile key={figure.label} {...figure} />
        ))}
      </TileGrid>
    </>
  );
};

export default Glance;

const styles = StyleSheet.create({
  battery: { paddingHorizontal: space.xs, paddingBottom: space.xs },
});
