import { useCallback, useEffect, useRef, useState } from 'react';
import type { PreparedImport } from '../files/import';
import type { Inspection } from '../files/import/inspect';
import type { ImportAnswers, ImportTotals } from '../files/import/types';
import type { Job } from '../types/common';
import type { InputFile } from '../types/files';
import { useJob } from './useJob';
import { useServices } from './useServices';

type Task = 'inspecting' | 'reading' | 'saving';

export type ImportState =
  | { step: 'idle' | 'picking' | 'stopped' }
  | { step: 'running'; task: Task }
  | { step: 'asking'; inspection: Inspection }
  | { step: 'previewing'; prepared: PreparedImport }
  | { step: 'done'; totals: ImportTotals }
  | { step: 'failed'; error: unknown };

const isInProgress = ({ step }: ImportState) =>
  ['picking', 'running', 'asking', 'previewing'].includes(step);

export function useImport() {
  const { importer, device } = useServices();
  const { run, cancel, progress } = useJob();
  const [state, setState] = useState<ImportState>({ step: 'idle' });
  const [fileNames, setFileNames] = useState<string[]>([]);
  const openFiles = useRef<InputFile[]>([]);
  const isMounted = useRef(false);

  /** Drops the file copies and the staged rows. */
  const releaseResources = useCallback(() => {
    void Promise.allSettled(
      openFiles.current.splice(0).map(file => file.release()),
    );
    void importer.discard();
  }, [importer]);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      releaseResources();
    };
  }, [releaseResources]);

  function enterState(nextState: ImportState) {
    setState(nextState);
    if (!isInProgress(nextState)) {
      releaseResources();
    }
  }

  async function runTask(task: Task, work: (job: Job) => Promise<ImportState>) {
    const cancelledStep = task === 'saving' ? 'stopped' : 'idle';
    enterState({ step: 'running', task });
    try {
      enterState((await run(work)) ?? { step: cancelledStep });
    } catch (error) {
      enterState({ step: 'failed', error });
    }
  }

  async function preparePreview(
    inspection: Inspection,
    answers: Partial<ImportAnswers>,
    job: Job,
  ): Promise<ImportState> {
    const zone = answers.zone ?? device.region.timeZone();
    const prepared = await importer.prepare(
      inspection,
      { ...answers, zone },
      job,
    );
    return { step: 'previewing', prepared };
  }

  async function inspectFiles(
    picked: InputFile[],
    job: Job,
  ): Promise<ImportState> {
    const inspection = await importer.inspect(picked, job);
    if (Object.keys(inspection.questions).length > 0) {
      return { step: 'asking', inspection };
    }
    enterState({ step: 'running', task: 'reading' });
    return preparePreview(inspection, {}, job);
  }

  async function pickFiles() {
    enterState({ step: 'picking' });
    try {
      const picked = await device.files.pick({ several: true });
      openFiles.current = picked;
      setFileNames(picked.map(file => file.name));
      // Copying a large file can outlast the page.
      if (picked.length === 0 || !isMounted.current) {
        enterState({ step: 'idle' });
      } else {
        await runTask('inspecting', job => inspectFiles(picked, job));
      }
    } catch (error) {
      enterState({ step: 'failed', error });
    }
  }

  return {
    state,
    fileNames,
    isActive: isInProgress(state),
    progress,
    cancel,
    pickFiles,
    submitAnswers: (inspection: Inspection, answers: Partial<ImportAnswers>) =>
      runTask('reading', job => preparePreview(inspection, answers, job)),
    saveImport: (prepared: PreparedImport) =>
      runTask('saving', async job => ({
        step: 'done',
        totals: await prepared.save(job),
      })),
    dismiss: () => enterState({ step: 'idle' }),
  };
}
