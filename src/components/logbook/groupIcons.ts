import type { EntryGroup } from '../../analysis/logbook/totals';
import type { IconName } from '../common';

export const GROUP_ICONS: Record<EntryGroup, IconName> = {
  business: 'briefcase',
  commute: 'building',
  private: 'house',
  unmarked: 'circle-question',
  mismatch: 'triangle-exclamation',
};
