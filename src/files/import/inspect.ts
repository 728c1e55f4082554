import type { Job } from '../../types/common';
import type { InputFile } from '../../types/files';
import { isBackupFile } from '../backup/header';
import { createDialectDetector, type CsvDialect } from './csv/dialect';
import { createCsvParser } from './csv/parser';
import { createRefusal } from './refusal';
import { isDumpLine } from './teslaMate/dump';
import {
  readDocuments,
  type LineParser,
  type TextDocument,
} from './text/documents';
import type { ImportFormat, ImportQuestions } from './types';

/** Starts the output of `pg_dump --format=custom`. */
const CUSTOM_DUMP_SIGNATURE = 'PGDMP';

export interface Inspection {
  files: InputFile[];
  format: ImportFormat;
  questions: ImportQuestions;
  /** Keyed by document index. */
  dialects: Map<number, CsvDialect>;
}

function listQuestions(dialects: CsvDialect[]): ImportQuestions {
  const localDialect = dialects.find(dialect => dialect.hasLocalTimes);
  const hint = dialects.find(dialect => dialect.offsetHint)?.offsetHint;
  const example = dialects.find(
    dialect => dialect.ambiguousDate,
  )?.ambiguousDate;
  const questions: ImportQuestions = {};
  if (localDialect) {
    questions.zone = { abbreviation: localDialect.zoneAbbreviation, hint };
  }
  if (example) {
    questions.dateOrder = { example };
  }
  if (dialects.some(dialect => dialect.hasReadings && !dialect.vin)) {
    questions.vin = true;
  }
  return questions;
}

/**
 * Detects the format of `files` from their content, and what they leave open.
 * It usually reads only the start of each file.
 */
export async function inspectFiles(
  files: InputFile[],
  job: Job,
): Promise<Inspection> {
  const dialects = new Map<number, CsvDialect>();
  const dumpIndexes = new Set<number>();

  function createInspector({ index, name }: TextDocument): LineParser {
    const csvParser = createCsvParser(name, layout => {
      const detector = createDialectDetector(name, layout);
      dialects.set(index, detector.dialect);
      return detector;
    });
    return {
      parseLines(lines, firstLineNumber) {
        const isStart = firstLineNumber === 1;
        if (isStart && lines[0]?.startsWith(CUSTOM_DUMP_SIGNATURE)) {
          throw createRefusal('customDump', { fileName: name });
        }
        if (isStart && lines.some(isDumpLine)) {
          dumpIndexes.add(index);
        } else {
          csvParser.parseLines(lines, firstLineNumber);
        }
      },
      isDone: () => dumpIndexes.has(index) || !!csvParser.isDone?.(),
      end: csvParser.end,
    };
  }

  for (const file of files) {
    if (await isBackupFile(file)) {
      throw createRefusal('ownBackup', { fileName: file.name });
    }
  }
  await readDocuments(files, createInspector, job);

  const csvDialects = [...dialects.values()];
  const csvFormats = [...new Set(csvDialects.map(dialect => dialect.format))];
  if (csvFormats.length + dumpIndexes.size > 1) {
    throw createRefusal('mixedFormats');
  }
  const format = dumpIndexes.size > 0 ? 'teslaMate' : csvFormats[0];
  if (!format) {
    const isEmpty = files.every(file => file.size === 0);
    throw createRefusal(isEmpty ? 'emptyFile' : 'noLog');
  }
  return { files, format, dialects, questions: listQuestions(csvDialects) };
}
