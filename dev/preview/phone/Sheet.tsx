import type { ReactNode } from 'react';
import { showModal } from './present';

interface Props {
  title: string;
  cancelLabel?: string;
  onCancel(): void;
  children: ReactNode;
}

const Sheet = ({
  title,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: Props) => (
  <dialog
    className="sheet"
    aria-label={title}
    ref={showModal}
    onCancel={onCancel}
  >
    <header>
      <h2>{title}</h2>
      <button onClick={onCancel}>{cancelLabel}</button>
    </header>
    {children}
  </dialog>
);

export default Sheet;
