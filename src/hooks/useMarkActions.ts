import type { LogbookEntry } from '../analysis/logbook/entries';
import { removeEntryMark, saveEntryMark } from '../store/logbook';
import type { Category, GapMark } from '../types/logbook';
import { useServices } from './useServices';

/** Each action rejects if the write fails. */
export function useMarkActions(vin: string, entry: LogbookEntry) {
  const { database, clock } = useServices();
  const knownDay = entry.isDayEstimated ? null : entry.day;

  /** A null `day` keeps the entry's day. */
  const saveMark = ({
    category,
    purpose,
    day,
  }: Pick<GapMark, 'category' | 'purpose' | 'day'>) =>
    saveEntryMark(database, vin, entry, {
      category,
      purpose,
      day: day ?? knownDay,
      markedAt: clock.now(),
    });

  /** Keeps the purpose, unless it belongs to a default that `category` overrides. */
  const saveCategory = (category: Category) => {
    const { mark } = entry;
    const overridesDefault =
      mark?.source === 'route' && mark.category !== category;
    const purpose = mark && !overridesDefault ? mark.purpose : null;
    return saveMark({ category, purpose, day: null });
  };

  const removeMark = () => removeEntryMark(database, vin, entry);

  return { saveMark, saveCategory, removeMark };
}
