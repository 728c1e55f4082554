import { useCallback, useEffect } from 'react';
import type { Database, TableName } from '../database';
import { useLoaded, type Loaded } from './useLoaded';
import { useServices } from './useServices';

/**
 * Reads from the database, and again after a write to one of `tables`.
 * Keep `read` stable with `useCallback`.
 */
export function useStored<T>(
  tables: readonly TableName[],
  read: (database: Database) => Promise<T>,
): Loaded<T> {
  const { database } = useServices();
  const loaded = useLoaded(useCallback(() => read(database), [read, database]));
  useEffect(
    () => database.onChange(tables, loaded.reload),
    [database, tables, loaded.reload],
  );
  return loaded;
}
