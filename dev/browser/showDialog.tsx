import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** A dialog of the page itself, where a phone would show one of the system's. */
export function showDialog<T>(
  title: string,
  content: (close: (result: T | null) => void) => ReactNode,
): Promise<T | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  const root = createRoot(dialog);

  return new Promise<T | null>(close => {
    root.render(
      <>
        <h2>{title}</h2>
        {content(close)}
      </>,
    );

    dialog.ariaLabel = title;
    dialog.onclose = () => close(null);
    dialog.showModal();
  }).finally(() => {
    root.unmount();
    dialog.remove();
  });
}
