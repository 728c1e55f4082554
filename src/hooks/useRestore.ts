import { useEffect, useState } from 'react';
import type { InputFile } from '../types/files';
import { Refusal } from '../utils/refusal';
import { useJob } from './useJob';
import { useServices } from './useServices';

export type RestoreState =
  | { step: 'idle' | 'running' | 'stopped' }
  | { step: 'locked'; file: InputFile; complaint?: string }
  | { step: 'done'; added: number; known: number }
  | { step: 'failed'; error: unknown };

export function useRestore() {
  const { backups, device } = useServices();
  const { run, cancel, progress } = useJob();
  const [state, setState] = useState<RestoreState>({ step: 'idle' });
  const [picked, setPicked] = useState<InputFile>();

  useEffect(
    () => () => {
      void picked?.release();
    },
    [picked],
  );

  async function restore(file: InputFile, passphrase: string) {
    setState({ step: 'running' });
    try {
      const count = await run(job => backups.restore(file, passphrase, job));
      setState(count ? { step: 'done', ...count } : { step: 'stopped' });
    } catch (error) {
      setState(
        error instanceof Refusal && error.field === 'passphrase'
          ? { step: 'locked', file, complaint: error.message }
          : { step: 'failed', error },
      );
    }
  }

  async function choose() {
    try {
      const [file] = await device.files.pick({ several: false });
      if (!file) {
        return;
      }
      setPicked(file);
      if (await backups.needsPassphrase(file)) {
        setState({ step: 'locked', file });
      } else {
        await restore(file, '');
      }
    } catch (error) {
      setState({ step: 'failed', error });
    }
  }

  const dismiss = () => setState({ step: 'idle' });
  return { state, choose, restore, dismiss, cancel, progress };
}
