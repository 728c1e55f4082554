import RecordingListScreen from './RecordingListScreen';
import RecordingsScreen from './RecordingsScreen';

export const tab = { Recordings: RecordingsScreen };
export const pages = { RecordingList: RecordingListScreen };
