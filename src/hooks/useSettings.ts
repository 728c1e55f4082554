import { useStore } from 'zustand';
import { settingsOf, type SettingsState } from '../store/settingsStore';
import { useServices } from './useServices';

export const useSettings = <T>(select: (state: SettingsState) => T): T =>
  useStore(useServices().settings, select);

/** The settings of that car, or of the active one. */
export const useCarSettings = (vin?: string) =>
  useSettings(state => settingsOf(state, vin ?? state.activeVin));
