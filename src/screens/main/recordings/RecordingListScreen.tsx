import type { StaticScreenProps } from '@react-navigation/native';
import RecorderBanners from '../../../components/recordings/RecorderBanners';
import RecordingList from '../../../components/recordings/RecordingList';
import DeleteAllRecordings from '../../../components/settings/DeleteAllRecordings';
import type { RecordingFilter } from '../../../database/recordings';
import { useSignedIn } from '../../../hooks/useAccount';
import { useOpenRecording } from './useOpenRecording';

type Props = StaticScreenProps<
  Pick<RecordingFilter, 'vin' | 'kind' | 'days'> | undefined
>;

const RecordingListScreen = ({ route: { params = {} } }: Props) => {
  const openRecording = useOpenRecording();
  const signedIn = useSignedIn();
  return (
    <RecordingList initialFilter={params} onOpen={openRecording}>
      <RecorderBanners />
      {/* Settings, which also offers this, cannot be reached while signed out. */}
      {!signedIn && <DeleteAllRecordings />}
    </RecordingList>
  );
};

export default RecordingListScreen;
