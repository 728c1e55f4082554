import Papa from 'papaparse';
import { parseHeader, type Header } from '../columns';
import { createRefusal } from '../refusal';
import type { LineParser } from '../text/documents';
import { MAX_LINE_LENGTH } from '../text/lines';
import { detectTable, type CsvTableSchema } from './tables';

const DELIMITERS = [',', ';', '\t', '|'];

/** Titles and export details can precede the header. */
const MAX_HEADER_LINE_NUMBER = 50;

export interface CsvLayout {
  table: CsvTableSchema;
  header: Header;
}

export interface RowParser extends Omit<LineParser, 'parseLines'> {
  parseRow(cells: string[], lineNumber: number): void;
}

const parseCsv = (text: string, delimiter: string) =>
  Papa.parse<string[]>(text, { delimiter, newline: '\n' });

const countLines = (cells: string[]) => cells.join('').split('\n').length;

function detectLayout(line: string) {
  for (const delimiter of DELIMITERS) {
    const header = parseHeader(parseCsv(line, delimiter).data[0] ?? []);
    const table = detectTable(header);
    if (table) {
      return { table, header, delimiter };
    }
  }
  return undefined;
}

/** Parses the lines below the header. A quoted cell can span lines and batches. */
function createBodyParser(
  fileName: string,
  delimiter: string,
  rowParser: RowParser,
): LineParser {
  let incompleteLines: string[] = [];
  let lineNumber = 0;

  return {
    isDone: rowParser.isDone,
    parseLines(newLines, firstLineNumber) {
      lineNumber = firstLineNumber - incompleteLines.length;
      const lines = incompleteLines.concat(newLines);
      const { data: rows, errors } = parseCsv(lines.join('\n'), delimiter);
      const hasMultilineRow = rows.length < lines.length;
      const hasOpenQuote = errors.some(({ code }) => code === 'MissingQuotes');
      incompleteLines = hasOpenQuote
        ? lines.slice(-countLines(rows.pop() ?? []))
        : [];

      for (const cells of rows) {
        if (cells.some(cell => cell.trim() !== '')) {
          rowParser.parseRow(cells, lineNumber);
        }
        lineNumber += hasMultilineRow ? countLines(cells) : 1;
      }
      if (incompleteLines.join('\n').length > MAX_LINE_LENGTH) {
        throw createRefusal('unclosedQuote', { fileName, lineNumber });
      }
    },
    end() {
      // A file truncated inside a quoted cell loses only its last row.
      if (incompleteLines.filter(Boolean).length > 1) {
        throw createRefusal('unclosedQuote', { fileName, lineNumber });
      }
      if (incompleteLines.length > 0) {
        rowParser.parseRow([], lineNumber);
      }
      rowParser.end();
    },
  };
}

/** Finds the header of a known table, then passes each non-empty row to a row parser. */
export function createCsvParser(
  fileName: string,
  createRowParser: (layout: CsvLayout) => RowParser,
): LineParser {
  let bodyParser: LineParser | undefined;
  let isUnusedTable = false;

  function findHeader(lines: string[], firstLineNumber: number) {
    for (const [index, line] of lines.entries()) {
      const lineNumber = firstLineNumber + index;
      if (lineNumber > MAX_HEADER_LINE_NUMBER) {
        throw createRefusal('unknownFormat', { fileName });
      }
      const layout = detectLayout(line);
      if (layout) {
        openBody(layout);
        bodyParser?.parseLines(lines.slice(index + 1), lineNumber + 1);
        return;
      }
    }
  }

  function openBody(layout: CsvLayout & { delimiter: string }) {
    const { table, header, delimiter } = layout;
    const column = table.requiredColumns?.find(name => !header.hasColumn(name));
    if (column) {
      throw createRefusal('missingColumn', { fileName, column });
    }
    isUnusedTable = table.stream === undefined;
    if (!isUnusedTable) {
      bodyParser = createBodyParser(
        fileName,
        delimiter,
        createRowParser(layout),
      );
    }
  }

  return {
    isDone: () => isUnusedTable || (bodyParser?.isDone?.() ?? false),
    parseLines: (lines, firstLineNumber) =>
      (bodyParser?.parseLines ?? findHeader)(lines, firstLineNumber),
    end() {
      if (!bodyParser && !isUnusedTable) {
        throw createRefusal('unknownFormat', { fileName });
      }
      bodyParser?.end();
    },
  };
}
