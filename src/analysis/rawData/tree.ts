import { isBranch, parseReply, type Branch } from './json';

export interface RawNode {
  key: string;
  /** The keys from the top, joined by dots. */
  path: string;
  /** Undefined for a field that only the reply before held. */
  value: unknown;
  /** The value as the reply spells it. Empty for a node with children. */
  text: string;
  /** Set where the reply before said otherwise. Empty if it lacked the field. */
  was?: string;
  children: RawNode[];
}

const fieldsOf = (value: unknown) =>
  new Map(isBranch(value) ? Object.entries(value) : []);

function textOf(value: unknown): string {
  if (isBranch(value)) {
    return Object.keys(value).length > 0 ? '' : JSON.stringify(value);
  }
  if (value === undefined) {
    return '';
  }
  return typeof value === 'string' ? `"${value}"` : String(value);
}

function nodesOf(branch: unknown, before: unknown, prefix: string): RawNode[] {
  const fields = fieldsOf(branch);
  const earlier = fieldsOf(before);
  return [...new Set([...fields.keys(), ...earlier.keys()])].map(key => {
    const value = fields.get(key);
    const old = earlier.get(key);
    const path = prefix + key;
    const text = textOf(value);
    const was = textOf(old);
    const isLeaf = value === undefined ? was !== '' : text !== '';
    return isLeaf
      ? { key, path, value, text, children: [], ...(was !== text && { was }) }
      : { key, path, value, text, children: nodesOf(value, old, `${path}.`) };
  });
}

/** Lifts the groups out of the reply's `response` wrapper, which keeps the loose values. */
function groupsOf(text: string): Branch {
  const reply = parseReply(text);
  if (!isBranch(reply)) {
    return { response: reply };
  }
  const { response, ...others } = reply;
  const isGroup = ([key, value]: [string, unknown]) =>
    isBranch(value) && !textOf(value) && !(key in reply) && key !== 'tokens';
  const fields = [...fieldsOf(response)];
  const groups = fields.filter(isGroup);
  if (groups.length === 0) {
    return reply;
  }
  const loose = fields.filter(field => !isGroup(field));
  return {
    ...Object.fromEntries(groups),
    ...(loose.length > 0 && { response: Object.fromEntries(loose) }),
    ...others,
  };
}

/** Everything in a reply, marked where it differs from the reply before. */
export function buildTree(text: string, previous?: string): RawNode[] {
  const groups = groupsOf(text);
  return nodesOf(groups, previous ? groupsOf(previous) : groups, '');
}
