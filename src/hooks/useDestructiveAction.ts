import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';

interface Prompt {
  title: string;
  message: string;
  confirmLabel: string;
  /** Shown in a toast after `action` resolves. */
  successMessage?: string;
}

/** Runs `action` after a confirmation dialog. `busy` is true only while `action` is pending. */
export function useDestructiveAction(
  action: () => Promise<void>,
  getPrompt: () => Prompt | Promise<Prompt>,
) {
  const confirm = useConfirm();
  const toast = useToast();
  const confirmedAction = useAction(async (successMessage?: string) => {
    await action();
    if (successMessage) {
      toast.success(successMessage);
    }
  });
  const { run } = useAction(async () => {
    const { successMessage, ...question } = await getPrompt();
    if (await confirm({ ...question, danger: true })) {
      await confirmedAction.run(successMessage);
    }
  });
  return { run, busy: confirmedAction.busy };
}
