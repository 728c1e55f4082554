import type { Recording } from '../../types/recording';
import ChargeCostCard from '../cost/ChargeCostCard';
import DriveMarkCard from '../logbook/DriveMarkCard';

/** A drive's places, category and purpose, or a charge's place and cost. Empty until it ends. */
const RecordingAnnotations = ({ recording }: { recording: Recording }) => {
  if (!recording.stats?.durationS) {
    return null;
  }
  return recording.kind === 'drive' ? (
    <DriveMarkCard recording={recording} />
  ) : (
    <ChargeCostCard recording={recording} />
  );
};

export default RecordingAnnotations;
