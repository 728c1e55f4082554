import type { Job } from '../../../types/common';
import type { InputFile } from '../../../types/files';
import { splitBytes } from '../../../utils/chunks';
import { partOf } from '../../../utils/job';
import { sum } from '../../../utils/numbers';
import { createLineSplitter } from './lines';
import { createZipExtractor, isZipFile } from './zip';

/** Each read is a native call, so reads are larger than the chunks parsed. */
const READ_BYTES = 256 * 1024;
/** Parsed between two `job.step` calls. */
const TEXT_CHUNK_BYTES = 8 * 1024;
const ZIP_CHUNK_BYTES = 4 * 1024;

/** A picked file, or a CSV entry of a picked zip archive. */
export interface TextDocument {
  /** The same in every pass over the same files. */
  index: number;
  name: string;
}

export interface LineParser {
  parseLines(lines: string[], firstLineNumber: number): void;
  end(): void;
  /** Once this returns true, the parser receives no further calls. */
  isDone?(): boolean;
}

function createDocumentSink(name: string, parser: LineParser) {
  const splitter = createLineSplitter(name, parser.parseLines);
  const isDone = () => parser.isDone?.() ?? false;
  return {
    name,
    isDone,
    push(chunk: Uint8Array) {
      if (!isDone()) {
        splitter.push(chunk);
      }
    },
    end() {
      if (!isDone()) {
        splitter.end();
        parser.end();
      }
    },
  };
}

type DocumentSink = ReturnType<typeof createDocumentSink>;
type OpenSink = (name: string) => DocumentSink;

async function readTextFile(file: InputFile, openSink: OpenSink, job: Job) {
  const sink = openSink(file.name);
  for (let offset = 0; offset < file.size; offset += READ_BYTES) {
    const bytes = await file.read(offset, READ_BYTES);
    for (const chunk of splitBytes(bytes, TEXT_CHUNK_BYTES)) {
      sink.push(chunk);
      await job.step(offset / file.size);
    }
    if (sink.isDone()) {
      return;
    }
  }
  sink.end();
}

async function readZipFile(file: InputFile, openSink: OpenSink, job: Job) {
  const extractChunks = createZipExtractor(file.name);
  let sink: DocumentSink | undefined;
  let position = 0;

  async function readZipChunk(zipChunk: Uint8Array) {
    position += zipChunk.length;
    const isLast = position === file.size;
    for (const { entryName, bytes } of extractChunks(zipChunk, isLast)) {
      const name = `${file.name}/${entryName}`;
      if (sink?.name !== name) {
        sink?.end();
        sink = openSink(name);
      }
      for (const chunk of splitBytes(bytes, TEXT_CHUNK_BYTES)) {
        sink.push(chunk);
        await job.step(position / file.size);
      }
    }
    await job.step(position / file.size);
  }

  for (let offset = 0; offset < file.size; offset += READ_BYTES) {
    const bytes = await file.read(offset, READ_BYTES);
    for (const zipChunk of splitBytes(bytes, ZIP_CHUNK_BYTES)) {
      await readZipChunk(zipChunk);
    }
  }
  sink?.end();
}

/** Streams the lines of each non-empty document in `files` to a parser of its own. */
export async function readDocuments(
  files: InputFile[],
  createParser: (document: TextDocument) => LineParser,
  job: Job,
) {
  const totalBytes = sum(files.map(file => file.size));
  let bytesRead = 0;
  let documentCount = 0;
  const openSink: OpenSink = name =>
    createDocumentSink(name, createParser({ index: documentCount++, name }));

  for (const file of files.filter(({ size }) => size > 0)) {
    const startFraction = bytesRead / totalBytes;
    bytesRead += file.size;
    const fileJob = partOf(job, startFraction, bytesRead / totalBytes);
    const readFile = (await isZipFile(file)) ? readZipFile : readTextFile;
    await readFile(file, openSink, fileJob);
  }
}
