import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createWording } from '../commands/wording';
import { useFormat } from './useFormat';

/** Words commands in the active car's units. */
export function useWording() {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => createWording(t, format), [t, format]);
}
