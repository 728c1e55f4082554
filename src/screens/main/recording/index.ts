import RecordingDetailScreen from './RecordingDetailScreen';
import ReplayScreen from './ReplayScreen';

export const pages = {
  RecordingDetail: RecordingDetailScreen,
  Replay: ReplayScreen,
};
