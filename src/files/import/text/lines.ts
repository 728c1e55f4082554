import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { createRefusal } from '../refusal';

/** In characters. A TeslaFi row, the widest of the formats, has under 3,000. */
export const MAX_LINE_LENGTH = 100_000;

/** A trailing CR stays buffered, because its LF may start the next chunk. */
const LINE_ENDING = /\r\n|\n|\r(?!$)/;

/** Decodes UTF-8 chunks and passes their complete lines to `onLines`. An invalid byte becomes U+FFFD. */
export function createLineSplitter(
  fileName: string,
  onLines: (lines: string[], firstLineNumber: number) => void,
) {
  let buffer = '';
  let nextLineNumber = 1;
  const decoder = new TextDecoder();

  function emitLines() {
    // Splitting on a string is much faster than on a pattern in Hermes.
    const lines = buffer.split(buffer.includes('\r') ? LINE_ENDING : '\n');
    const longIndex = lines.findIndex(line => line.length > MAX_LINE_LENGTH);
    if (longIndex >= 0) {
      throw createRefusal('lineTooLong', {
        fileName,
        lineNumber: nextLineNumber + longIndex,
        limit: MAX_LINE_LENGTH,
      });
    }
    buffer = lines.pop() ?? '';
    onLines(lines, nextLineNumber);
    nextLineNumber += lines.length;
  }

  return {
    push(chunk: Uint8Array) {
      buffer += decoder.decode(chunk, { stream: true });
      emitLines();
    },
    end() {
      buffer += '\n';
      emitLines();
    },
  };
}
