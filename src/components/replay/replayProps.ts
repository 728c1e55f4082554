import type { OpenRecording } from '../../analysis/openRecording';
import type { MomentStore } from '../../hooks/useMoment';

/** Shared by every part of the replay screen. */
export interface ReplayProps {
  open: OpenRecording;
  store: MomentStore;
}
