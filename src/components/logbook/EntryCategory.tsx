import type { LogbookEntry } from '../../analysis/logbook/entries';
import { useAction } from '../../hooks/useAction';
import { useMarkActions } from '../../hooks/useMarkActions';
import CategoryControl from './CategoryControl';

export interface EntryProps {
  vin: string;
  entry: LogbookEntry;
}

/** One tap saves the entry's category. */
const EntryCategory = ({ vin, entry }: EntryProps) => {
  const saveCategory = useAction(useMarkActions(vin, entry).saveCategory);
  return (
    <CategoryControl value={entry.mark?.category} onChange={saveCategory.run} />
  );
};

export default EntryCategory;
