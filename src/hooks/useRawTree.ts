import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import {
  countValues,
  filterTree,
  rowsOf,
  type RawFilter,
} from '../analysis/rawData/rows';
import { buildTree } from '../analysis/rawData/tree';

export const NO_FILTER: RawFilter = { query: '', changedOnly: false };

/** A reply with at most this many values is initially expanded. */
const MAX_EXPANDED_VALUE_COUNT = 60;

/** The rows of the reply `text`. A long reply is initially collapsed, unless a filter is active. */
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
  const isExpandedByDefault =
    filtering || countValues(shown) <= MAX_EXPANDED_VALUE_COUNT;
  const rows = useMemo(
    () => rowsOf(shown, path => isExpandedByDefault !== flipped.includes(path)),
    [shown, isExpandedByDefault, flipped],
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
