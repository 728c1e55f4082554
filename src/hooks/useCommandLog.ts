import { useCallback } from 'react';
import type { Database } from '../database';
import { useStored } from './useStored';

export const LOG_ENTRIES_SHOWN = 500;

const TABLES = ['commandLog'] as const;

/** That car's latest commands, newest first. */
export const useCommandLog = (vin: string) =>
  useStored(
    TABLES,
    useCallback(
      ({ commandLog }: Database) => commandLog.newest(vin, LOG_ENTRIES_SHOWN),
      [vin],
    ),
  );
