import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { RecordingFilter } from '../database/recordings';
import { createRecordingPages } from '../store/recordingPages';
import { useServices } from './useServices';

/** The recordings that match, newest first. Keep `filter` stable. */
export function useRecordingPages(filter: RecordingFilter) {
  const { database } = useServices();
  const pages = useMemo(
    () => createRecordingPages(database, filter),
    [database, filter],
  );
  useEffect(() => {
    const { reload } = pages.getState();
    void reload();
    return database.onChange(['recordings'], reload);
  }, [database, pages]);
  return useStore(pages);
}
