import type { Recording } from '../types/recording';
import { useRecorder } from './useRecorder';

/** The current sample count. The stored `sampleCount` is out of date while the recording runs. */
export const useSampleCount = (recording: Recording): number =>
  useRecorder(({ live }) => {
    const running = live[recording.vin]?.recording;
    return (running?.id === recording.id ? running : recording).sampleCount;
  });
