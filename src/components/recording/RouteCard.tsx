import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OpenRecording } from '../../analysis/openRecording';
import { useFormat } from '../../hooks/useFormat';
import { SectionCard, Text } from '../common';
import RouteMap from '../route/RouteMap';
import SpeedLegend from '../route/SpeedLegend';
import { useRoutePoints } from '../route/useRoutePoints';

const RouteCard = ({ recording: { vin }, overview }: OpenRecording) => {
  const { t } = useTranslation();
  const format = useFormat(vin);
  const route = useRoutePoints(overview);
  return (
    <SectionCard title={t('detail.sections.route')} padded={!route.length}>
      {route.length > 0 ? (
        <>
          <RouteMap route={route} vin={vin} style={styles.map} />
          <SpeedLegend format={format} />
        </>
      ) : (
        <Text color="muted" center>
          {t('detail.map.none')}
        </Text>
      )}
    </SectionCard>
  );
};

export default RouteCard;

const styles = StyleSheet.create({ map: { height: 260 } });
