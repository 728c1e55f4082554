import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../utils/errorText';
import { useServices } from './useServices';

/** Puts any error in plain words. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  const { clock } = useServices();
  return useCallback(error => errorText(error, t, clock.now()), [t, clock]);
}
