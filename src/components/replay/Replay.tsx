import { StyleSheet } from 'react-native';
import type { OpenRecording } from '../../analysis/openRecording';
import { useMoment } from '../../hooks/useMoment';
import { usePlayback } from '../../hooks/usePlayback';
import { LoadedView, Screen, Stack } from '../common';
import { useRoutePoints } from '../route/useRoutePoints';
import LiveValues from './LiveValues';
import Player from './Player';
import RunningFigures from './RunningFigures';
import Stage from './Stage';

/** The whole screen, for a recording whose duration is above 0. */
const Replay = ({ open }: { open: OpenRecording }) => {
  const startT = open.stats.fromT ?? 0;
  const route = useRoutePoints(open.overview);
  const playback = usePlayback((open.stats.toT ?? 0) - startT);
  const { loaded, pose } = useMoment(open, route, playback.playhead);

  return (
    <Screen
      fill
      footer={
        loaded.data && (
          <Player open={open} store={loaded.data} playback={playback} />
        )
      }
    >
      <LoadedView loaded={loaded}>
        {store => (
          <Stack style={styles.replay}>
            <Stage
              {...{ open, store, route, pose }}
              onSelectTime={t => playback.pauseAt(t - startT)}
            />
            <LiveValues open={open} store={store} />
            <RunningFigures open={open} store={store} />
          </Stack>
        )}
      </LoadedView>
    </Screen>
  );
};

export default Replay;

const styles = StyleSheet.create({ replay: { flexGrow: 1 } });
