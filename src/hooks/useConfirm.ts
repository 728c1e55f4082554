import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

export interface Question {
  title: string;
  carName?: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm>(async () => false);

/** Asks in a dialog. Any way out but the confirming button answers false. */
export const useConfirm = () => useContext(ConfirmContext);

/** Asks whether typed text may be thrown away. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      danger: true,
    });
}
