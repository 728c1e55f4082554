import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { RoutePoint } from '../../analysis/geometry/route';
import { space } from '../../theme';
import type { Pose } from '../../types/nativeViews';
import RouteMap from '../route/RouteMap';
import Dial from './Dial';
import HighlightsMenu from './HighlightsMenu';
import ReplayClock from './ReplayClock';
import type { ReplayProps } from './replayProps';

interface Props extends ReplayProps {
  route: RoutePoint[];
  pose: SharedValue<Pose | null>;
  onSelectTime(t: number): void;
}

/** The map, or a dial where there is no route, under the time of day and the highlights. */
const Stage = ({ open, store, route, pose, onSelectTime }: Props) => {
  const { kind, vin } = open.recording;
  return (
    <View style={styles.stage}>
      {kind === 'drive' && route.length > 0 ? (
        <RouteMap route={route} pose={pose} vin={vin} style={styles.map} />
      ) : (
        <Dial open={open} store={store} />
      )}
      <View style={styles.clock}>
        <ReplayClock open={open} store={store} />
      </View>
      <View style={styles.highlights}>
        <HighlightsMenu open={open} onSelectTime={onSelectTime} />
      </View>
    </View>
  );
};

export default Stage;

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 190 },
  map: { flex: 1 },
  clock: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    pointerEvents: 'none',
  },
  highlights: { position: 'absolute', top: 0, right: space.sm },
});
