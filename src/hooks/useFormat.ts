import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '../utils/format';
import { useServices } from './useServices';
import { useCarSettings } from './useSettings';

/** Formats in the units of that car, or of the active one. */
export function useFormat(vin?: string): Format {
  const { t } = useTranslation();
  const { region } = useServices().device;
  const units = useCarSettings(vin);
  return useMemo(() => createFormat(t, region, units), [t, region, units]);
}
