import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { countValues, filterTree, rowsOf, type RawFilter } from '../analysis/rawData/rows';
import { buildTree } from '../analysis/rawData/tree';

export const NO_FILTER: RawFilter = { query: '', changedOnly: false };

/** A reply with no more values than this is easier to read opened up. */
const FEW_VALUES = 60;

/** A reply's rows. A long one starts shut, unless a filter is on. */
export function useRawTree(text: string | undefined, previous?: string) {
  const [typed, setTyped] = useState(NO_FILTER);
  const [flipped, setFlipped] = useState<string[]>([]);
  const filter = useDeferredValue(typed);
  const filtering = filter.changedOnly || filter.query.trim() !== '';

  const tree = useMemo(
    () => (text === undefined ? [] : buildTree(text, previous)),
    [text, previous],
  );
  const shown = useMemo(() => filterTree(tree, filter), [tree, filter]);
  const startOpen = filtering || countValues(shown) <= FEW_VALUES;
  const rows = useMemo(
    () => rowsOf(shown, path => startOpen !== flipped.includes(path)),
    [shown, startOpen, flipped],
  );

  const toggle = useCallback(
    (path: string) =>
      setFlipped(paths =>
        paths.includes(path)
          ? paths.filter(other => other !== path)
          : [...paths, path],
      ),
    [],
  );

  const changeFilter = (changes: Partial<RawFilter>) => {
    setTyped({ ...typed, ...changes });
    setFlipped([]);
  };

  return { shown, rows, filter: typed, changeFilter, toggle };
}
