import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmDiscard } from './useConfirm';

/** Asks before a page with unsaved text is left. */
export function useLeaveGuard(dirty: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(dirty, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
