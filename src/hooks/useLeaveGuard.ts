import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm, useConfirmDiscard, type Question } from './useConfirm';

/** Asks `question`, by default about unsaved text, before a `dirty` page is left. */
export function useLeaveGuard(dirty: boolean, question?: Question): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(dirty, async ({ data }) => {
    if (await (question ? confirm(question) : confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
}
