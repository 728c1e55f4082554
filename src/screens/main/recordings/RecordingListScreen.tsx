import type { StaticScreenProps } from '@react-navigation/native';
import RecorderBanners from '../../../components/recordings/RecorderBanners';
import RecordingList from '../../../components/recordings/RecordingList';
import type { RecordingFilter } from '../../../database/recordings';
import { useOpenRecording } from './useOpenRecording';

type Props = StaticScreenProps<
  Pick<RecordingFilter, 'vin' | 'kind' | 'days'> | undefined
>;

const RecordingListScreen = ({ route: { params = {} } }: Props) => (
  <RecordingList initialFilter={params} onOpen={useOpenRecording()}>
    <RecorderBanners />
  </RecordingList>
);

export default RecordingListScreen;
