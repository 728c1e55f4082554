import { sum } from '../../utils/numbers';
import type { RawNode } from './tree';

export interface RawFilter {
  query: string;
  changedOnly: boolean;
}

export interface RawRow {
  node: RawNode;
  depth: number;
  open: boolean;
}

/** Keeps the values whose path and text hold every word of the query, and their branches. */
export function filterTree(
  tree: RawNode[],
  { query, changedOnly }: RawFilter,
): RawNode[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);

  const matches = ({ path, text, was }: RawNode) => {
    const line = `${path} ${text}`.toLowerCase();
    return (
      (changedOnly ? was !== undefined : text !== '') &&
      words.every(word => line.includes(word))
    );
  };

  const keep = (node: RawNode): RawNode[] => {
    if (node.children.length === 0) {
      return matches(node) ? [node] : [];
    }
    const children = node.children.flatMap(keep);
    return children.length > 0 ? [{ ...node, children }] : [];
  };

  return tree.flatMap(keep);
}

export const countValues = (nodes: RawNode[]): number =>
  sum(nodes.map(({ children }) => countValues(children) || 1));

/** The tree as a flat list, for a view that draws only the rows in sight. */
export function rowsOf(
  tree: RawNode[],
  isOpen: (path: string) => boolean,
  depth = 0,
): RawRow[] {
  return tree.flatMap(node => {
    const open = node.children.length > 0 && isOpen(node.path);
    return [
      { node, depth, open },
      ...(open ? rowsOf(node.children, isOpen, depth + 1) : []),
    ];
  });
}
