import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { formatRecordingPlaces } from '../analysis/places/labels';
import { loadPlacesOverview } from '../store/placesOverview';
import type { Recording } from '../types/recording';
import { useServices } from './useServices';
import { useStored } from './useStored';

const TABLES = ['recordings', 'places', 'routeMarks'] as const;

export const usePlaces = () =>
  useStore(useServices().places, state => state.places);

/** Such as "Home → Office" or "Charge at Home". Null if no place matches. */
export function usePlaceTitle(
  recording: Pick<Recording, 'kind' | 'stats'>,
): string | null {
  const { t } = useTranslation();
  return formatRecordingPlaces(t, recording, usePlaces());
}

export const usePlacesOverview = () => useStored(TABLES, loadPlacesOverview);
