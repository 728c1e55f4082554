import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Shows a piece of the phone's own interface over the app, until it closes itself. */
export function present<T>(
  draw: (close: (result: T) => void) => ReactNode,
): Promise<T> {
  const host = document.body.appendChild(document.createElement('div'));
  const root = createRoot(host);
  return new Promise<T>(close => root.render(draw(close))).finally(() => {
    root.unmount();
    host.remove();
  });
}

/** As a dialog's `ref`, makes the app behind it inert. */
export const showModal = (dialog: HTMLDialogElement | null) =>
  dialog?.showModal();
