import { useStore } from 'zustand';
import type { RecorderState } from '../store/recorderStore';
import { useServices } from './useServices';

export const useRecorder = <T>(select: (state: RecorderState) => T): T =>
  useStore(useServices().recorder, select);
