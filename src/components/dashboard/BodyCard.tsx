import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/useCramped';
import { useFormat } from '../../hooks/useFormat';
import { space } from '../../theme';
import type { Corner, Reading } from '../../types/reading';
import { isKnown } from '../../utils/numbers';
import { Badge, MetricTile, Row, SectionCard, Text, TileGrid } from '../common';
import CarDrawing from './CarDrawing';
import { alertsOf, CORNERS } from './carStatus';

const BodyCard = ({ reading }: { reading: Reading }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const cramped = useCramped();
  const { pressureBar, recommendedFrontBar, recommendedRearBar } =
    reading.tyres;
  const alerts = alertsOf(reading, t);

  const tyre = (corner: Corner) => (
    <View key={corner}>
      <MetricTile
        label={t(`dashboard.corners.${corner}`)}
        measure={format.measure('pressure', pressureBar?.[corner])}
      />
    </View>
  );
  const car = <CarDrawing reading={reading} />;

  return (
    <SectionCard icon="car-side" title={t('dashboard.sections.tyres')}>
      {cramped ? (
        <>
          {car}
          <TileGrid>{CORNERS.map(tyre)}</TileGrid>
        </>
      ) : (
        <View style={styles.plan}>
          <View style={styles.side}>
            {[tyre('frontLeft'), tyre('rearLeft')]}
          </View>
          {car}
          <View style={styles.side}>
            {[tyre('frontRight'), tyre('rearRight')]}
          </View>
        </View>
      )}
      {alerts.length > 0 && (
        <Row wrap style={styles.alerts}>
          {alerts.map(alert => (
            <Badge key={alert} tone="warning" label={alert} />
          ))}
        </Row>
      )}
      {isKnown(recommendedFrontBar) && isKnown(recommendedRearBar) && (
        <Text variant="label" color="muted" center style={styles.advice}>
          {t('dashboard.recommended', {
            front: format.text('pressure', recommendedFrontBar),
            rear: format.text('pressure', recommendedRearBar),
          })}
        </Text>
      )}
    </SectionCard>
  );
};

export default BodyCard;

const styles = StyleSheet.create({
  plan: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 416,
    paddingVertical: space.sm,
  },
  side: { flex: 1, justifyContent: 'space-around', gap: space.xxl },
  alerts: { justifyContent: 'center', rowGap: space.sm, padding: space.xs },
  advice: { padding: space.xs },
});
