import type { StaticScreenProps } from '@react-navigation/native';
import { LoadedView, Screen } from '../../../components/common';
import Gone from '../../../components/recording/Gone';
import NothingToShow from '../../../components/recording/NothingToShow';
import Replay from '../../../components/replay/Replay';
import { useRecordingSnapshot } from '../../../hooks/useRecording';

const ReplayScreen = ({ route }: StaticScreenProps<{ id: string }>) => (
  <Screen fill>
    <LoadedView loaded={useRecordingSnapshot(route.params.id)} empty={<Gone />}>
      {open =>
        open.stats.durationS ? (
          <Replay open={open} />
        ) : (
          <NothingToShow {...open} />
        )
      }
    </LoadedView>
  </Screen>
);

export default ReplayScreen;
