import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OpenRecording } from '../../analysis/openRecording';
import { chartsOf } from '../../analysis/recordingCharts';
import { useFormat } from '../../hooks/useFormat';
import { useMoment } from '../../hooks/useMoment';
import { usePlayback } from '../../hooks/usePlayback';
import { LoadedView, Stack } from '../common';
import { useRoutePoints } from '../route/useRoutePoints';
import Readout from './Readout';
import Scrubber from './Scrubber';
import Stage from './Stage';
import Transport from './Transport';

/** For a recording that spans some time. */
const Replay = ({ open }: { open: OpenRecording }) => {
  const { t } = useTranslation();
  const format = useFormat(open.recording.vin);
  const start = open.stats.fromT ?? 0;
  const route = useRoutePoints(open.overview);
  const playback = usePlayback((open.stats.toT ?? 0) - start);
  const { loaded, pose } = useMoment(open, route, playback);
  const [chart] = useMemo(() => chartsOf(open, format, t), [open, format, t]);

  return (
    <LoadedView loaded={loaded}>
      {moment => (
        <Stack style={styles.replay}>
          <Stage {...open} moment={moment} route={route} pose={pose} />
          <Readout {...open} moment={moment} />
          <Scrubber
            playback={playback}
            elapsedMs={moment.t - start}
            chart={chart}
            format={format}
          />
          <Transport playback={playback} />
        </Stack>
      )}
    </LoadedView>
  );
};

export default Replay;

const styles = StyleSheet.create({ replay: { flexGrow: 1 } });
