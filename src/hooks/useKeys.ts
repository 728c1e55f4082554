import { useStore } from 'zustand';
import type { KeysState } from '../store/keysStore';
import { useServices } from './useServices';

export const useKeys = <T>(select: (state: KeysState) => T): T =>
  useStore(useServices().keys, select);
