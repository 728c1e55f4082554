import type { StaticScreenProps } from '@react-navigation/native';
import { LoadedView, Screen } from '../../../components/common';
import RecordingExport from '../../../components/export/RecordingExport';
import Gone from '../../../components/recording/Gone';
import { useRecordingDetail } from '../../../hooks/useRecording';

const ExportScreen = ({ route }: StaticScreenProps<{ id: string }>) => {
  const loaded = useRecordingDetail(route.params.id);
  if (loaded.data) {
    return <RecordingExport open={loaded.data} />;
  }
  return (
    <Screen>
      <LoadedView loaded={loaded} empty={<Gone />}>
        {() => null}
      </LoadedView>
    </Screen>
  );
};

export default ExportScreen;
