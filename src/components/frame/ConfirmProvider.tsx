import { useCallback, useState, type ReactNode } from 'react';
import { ConfirmContext, type Question } from '../../hooks/useConfirm';
import { Dialog } from '../common';

interface Asked extends Question {
  resolve(confirmed: boolean): void;
}

/** Questions wait their turn, so each gets its own answer. */
const ConfirmProvider = ({ children }: { children: ReactNode }) => {
  const [[asked], setWaiting] = useState<Asked[]>([]);

  const confirm = useCallback(
    (question: Question) =>
      new Promise<boolean>(resolve =>
        setWaiting(waiting => [...waiting, { ...question, resolve }]),
      ),
    [],
  );

  const answer = (confirmed: boolean) => {
    setWaiting(waiting => waiting.filter(other => other !== asked));
    asked?.resolve(confirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Dialog
          title={asked.title}
          carName={asked.carName}
          message={asked.message}
          cancelLabel={asked.cancelLabel}
          confirm={{
            label: asked.confirmLabel,
            danger: asked.danger,
            onPress: () => answer(true),
          }}
          onDismiss={() => answer(false)}
        />
      )}
    </ConfirmContext>
  );
};

export default ConfirmProvider;
