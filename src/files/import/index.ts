import type { Database } from '../../database';
import { createImportStage, dropImportStage } from '../../database/importStage';
import { createImportWriter } from '../../database/importWriter';
import type { Job } from '../../types/common';
import type { Recording } from '../../types/recording';
import { partOf } from '../../utils/job';
import type { createQueue } from '../../utils/queue';
import { createCsvReader } from './csv/reader';
import { inspectFiles, type Inspection } from './inspect';
import { scanRecordings, type FoundRecording } from './recordings';
import { createRowLog } from './rowLog';
import { createTeslaMateReader } from './teslaMate/reader';
import { readDocuments } from './text/documents';
import { addNewRecording, createTotals } from './totals';
import type { ImportAnswers, ImportPreview, ImportTotals } from './types';

/** The fraction of `prepare` that parsing takes. The scan for the preview takes the rest. */
const PARSE_PROGRESS_FRACTION = 0.75;

export interface PreparedImport {
  preview: ImportPreview;
  /** Writes each new recording whole or not at all. Safe to call again after a failure. */
  save(job: Job): Promise<ImportTotals>;
}

type StagedImport = Pick<
  Parameters<typeof scanRecordings>[0],
  'stage' | 'reader' | 'zone'
>;

/** Whether `stored` is a part of `found`, imported from a file that ended or began during it. */
function isTruncatedImport(stored: Recording, found: Recording): boolean {
  const endsEarly =
    stored.startedAt === found.startedAt &&
    (stored.endedAt ?? Infinity) < (found.endedAt ?? 0);
  const startsLate =
    stored.endedAt === found.endedAt && stored.startedAt > found.startedAt;
  return stored.source === 'import' && (endsEarly || startsLate);
}

/** An import is `inspect`, `prepare`, `save` and `discard`, one import at a time. */
export function createImporter(
  database: Database,
  newId: () => string,
  runExclusively: ReturnType<typeof createQueue>,
) {
  const discard = () => dropImportStage(database.sql);

  /** Adds `found` to `totals`, and returns whether it is new and which recording it replaces. */
  async function countRecording(totals: ImportTotals, found: FoundRecording) {
    const [stored, ...others] = await database.transfer.listOverlapping(
      found.recording,
    );
    const isNew =
      !stored ||
      (others.length === 0 && isTruncatedImport(stored, found.recording));
    if (!isNew) {
      totals.existingCount += 1;
      return { isNew };
    }
    addNewRecording(totals, found);
    return { isNew, replaced: stored };
  }

  async function saveRecordings(staged: StagedImport, job: Job) {
    const totals = createTotals();
    const writer = createImportWriter(database.sql);

    function createConsumer() {
      const id = newId();
      const { addSample, commit } = writer.openRecording(id);
      async function finish(found: FoundRecording) {
        const { isNew, replaced } = await countRecording(totals, found);
        if (isNew) {
          await commit(
            found.vehicle,
            found.recording,
            found.overview,
            replaced,
          );
        }
      }
      return { id, addSample, finish };
    }

    await scanRecordings({ ...staged, createConsumer }, job);
    await writer.flush();
    return totals;
  }

  async function stageFiles(
    { files, format, dialects }: Inspection,
    answers: ImportAnswers,
    job: Job,
  ): Promise<PreparedImport> {
    const { zone } = answers;
    const stage = await createImportStage(database.sql);
    const rowLog = createRowLog();
    const reader =
      format === 'teslaMate'
        ? createTeslaMateReader(stage, rowLog)
        : createCsvReader(stage, rowLog, dialects, answers);

    await readDocuments(files, reader.createParser, {
      async step(progress) {
        const yieldToUi = () => job.step(progress * PARSE_PROGRESS_FRACTION);
        await yieldToUi();
        await stage.flushIfFull(yieldToUi);
      },
    });
    await stage.flush(() => job.step(PARSE_PROGRESS_FRACTION));

    const staged = { stage, reader, zone };
    const totals = createTotals();
    const createConsumer = () => ({
      id: 'preview',
      finish: (found: FoundRecording) => countRecording(totals, found),
    });
    await scanRecordings(
      { ...staged, createConsumer, onSkip: rowLog.skipRow },
      partOf(job, PARSE_PROGRESS_FRACTION, 1),
    );
    return {
      preview: { format, zone, ...totals, ...rowLog.getReport() },
      save: saveJob => runExclusively(() => saveRecordings(staged, saveJob)),
    };
  }

  return {
    inspect: inspectFiles,
    /** Reads the files into the staging table, and changes no other table. */
    async prepare(inspection: Inspection, answers: ImportAnswers, job: Job) {
      try {
        return await stageFiles(inspection, answers, job);
      } catch (error) {
        await discard();
        throw error;
      }
    },
    /** Drops the staged rows. Never rejects. */
    discard,
  };
}
