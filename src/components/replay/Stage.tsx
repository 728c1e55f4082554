import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { RoutePoint } from '../../analysis/geometry/route';
import type { OpenRecording } from '../../analysis/openRecording';
import type { Moment } from '../../analysis/replay/reader';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import type { Pose } from '../../types/nativeViews';
import { Badge, Row } from '../common';
import { spokenAsOne } from '../common/figure';
import RouteMap from '../route/RouteMap';
import Dial from './Dial';
import SteadyText from './SteadyText';

interface Props extends OpenRecording {
  moment: Moment;
  route: RoutePoint[];
  pose: SharedValue<Pose | null>;
}

/** The map, or a dial where there is no route, under the time of day. */
const Stage = ({ recording, stats, moment, route, pose }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat(recording.vin);
  const isDrive = recording.kind === 'drive';
  const time = format.timeWithSeconds(moment.t, recording.zone);
  const share = (moment.soFar.distanceKm ?? NaN) / (stats.distanceKm ?? NaN);
  const dial = isDrive
    ? { label: t('replay.driven'), from: 0, percent: Math.round(share * 100) }
    : {
        label: t('replay.values.soc'),
        from: stats.socStart,
        percent: moment.values.soc,
      };

  return (
    <View style={styles.stage}>
      {isDrive && route.length > 0 ? (
        <RouteMap
          route={route}
          pose={pose}
          vin={recording.vin}
          style={styles.map}
        />
      ) : (
        <Dial {...dial} icon={isDrive ? 'route' : 'bolt'} format={format} />
      )}
      <Row spread style={styles.overlay}>
        <View
          {...spokenAsOne(t('replay.time'), time)}
          style={[styles.clock, { backgroundColor: colors.page }]}
        >
          <SteadyText variant="pill">{time}</SteadyText>
        </View>
        {moment.inGap ? (
          <Badge tone="warning" label={t('detail.chart.gap')} />
        ) : (
          isDrive && !route.length && <Badge label={t('replay.noPosition')} />
        )}
      </Row>
    </View>
  );
};

export default Stage;

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 180 },
  map: { flex: 1 },
  overlay: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    pointerEvents: 'none',
  },
  clock: {
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
  },
});
