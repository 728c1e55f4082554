import { useShallow } from 'zustand/react/shallow';
import AutoStartRow from '../../../components/recordings/AutoStartRow';
import DoubleTapGuard from '../../../components/recordings/DoubleTapGuard';
import LiveCard from '../../../components/recordings/LiveCard';
import RecorderBanners from '../../../components/recordings/RecorderBanners';
import RecordingList from '../../../components/recordings/RecordingList';
import StartCard from '../../../components/recordings/StartCard';
import { useActiveVehicle } from '../../../hooks/useCars';
import { useRecorder } from '../../../hooks/useRecorder';
import { useOpenRecording } from './useOpenRecording';

const RecordingsScreen = () => {
  const open = useOpenRecording();
  const vin = useActiveVehicle()?.vin;
  const recorded = useRecorder(useShallow(state => Object.keys(state.live)));

  return (
    <DoubleTapGuard layoutKey={recorded.join()}>
      <RecordingList key={vin} initialFilter={{ vin }} onOpen={open}>
        <RecorderBanners />
        {vin && (
          <>
            {recorded.includes(vin) ? (
              <LiveCard vin={vin} onOpen={open} />
            ) : (
              <StartCard vin={vin} />
            )}
            <AutoStartRow vin={vin} />
          </>
        )}
        {recorded
          .filter(other => other !== vin)
          .map(other => (
            <LiveCard key={other} vin={other} onOpen={open} />
          ))}
      </RecordingList>
    </DoubleTapGuard>
  );
};

export default RecordingsScreen;
