import type { StaticScreenProps } from '@react-navigation/native';
import { LoadedView, Screen } from '../../../components/common';
import Gone from '../../../components/recording/Gone';
import NothingToShow from '../../../components/recording/NothingToShow';
import Replay from '../../../components/replay/Replay';
import { useRecordingSnapshot } from '../../../hooks/useRecording';

const ReplayScreen = ({ route }: StaticScreenProps<{ id: string }>) => {
  const loaded = useRecordingSnapshot(route.params.id);
  return loaded.data?.stats.durationS ? (
    <Replay open={loaded.data} />
  ) : (
    <Screen>
      <LoadedView loaded={loaded} empty={<Gone />}>
        {open => <NothingToShow {...open} />}
      </LoadedView>
    </Screen>
  );
};

export default ReplayScreen;
