import { parseHeader, type Header } from '../columns';
import { createRefusal } from '../refusal';
import type { LineParser } from '../text/documents';

/** Captures the table name without its schema, and the column list. */
const COPY_STATEMENT = /^COPY (?:\S+\.)?"?(\w+)"? \((.*)\) FROM stdin;/i;
const END_OF_DATA = '\\.';

export type TableRowParser = (cells: string[], lineNumber: number) => void;

export const isDumpLine = (line: string): boolean =>
  /^\s*-- PostgreSQL database (cluster )?dump/.test(line) ||
  COPY_STATEMENT.test(line.trim());

/** Resolves the backslash escapes of COPY text. Control characters become spaces. */
export const unescapeText = (text: string): string =>
  text.replace(/\\(.)/g, (_, character: string) =>
    'bfnrtv'.includes(character) ? ' ' : character,
  );

/**
 * Parses the COPY blocks of a plain `pg_dump`. The lines of a table that is not
 * in `tableParsers`, such as `tokens`, are discarded unparsed.
 */
export function createDumpParser(
  fileName: string,
  tableParsers: Map<string, (header: Header) => TableRowParser>,
  requiredTables: string[],
): LineParser {
  const missingTables = new Set(requiredTables);
  let block: { parseRow?: TableRowParser } | undefined;

  function openBlock(line: string) {
    const [, name, columns] = COPY_STATEMENT.exec(line.trim()) ?? [];
    if (name && columns) {
      const tableName = name.toLowerCase();
      const header = parseHeader(columns.split(','));
      missingTables.delete(tableName);
      block = { parseRow: tableParsers.get(tableName)?.(header) };
    }
  }

  return {
    parseLines(lines, firstLineNumber) {
      lines.forEach((line, index) => {
        if (!block) {
          openBlock(line);
        } else if (line.trimEnd() === END_OF_DATA) {
          block = undefined;
        } else if (line !== '') {
          block.parseRow?.(line.split('\t'), firstLineNumber + index);
        }
      });
    },
    end() {
      if (block) {
        throw createRefusal('truncatedDump', { fileName });
      }
      const [table] = missingTables;
      if (table) {
        throw createRefusal('missingTable', { fileName, table });
      }
    },
  };
}
