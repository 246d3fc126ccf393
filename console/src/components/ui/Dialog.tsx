import { useId, useLayoutEffect, useRef, type PropsWithChildren, type SyntheticEvent } from 'react';
import { twJoin } from 'tailwind-merge';

import { Button } from './Button';
import { Hint } from './Text';

interface DialogProps {
  title: string;
  description?: string;
  isWide?: boolean;
  /** Runs on Escape. Without it the dialog cannot be dismissed, and its backdrop hides the page. */
  onDismiss?: () => void;
}

/** A native modal dialog that is open while it is mounted. */
export function Dialog({ title, description, isWide, onDismiss, children }: PropsWithChildren<DialogProps>) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  // Closing before the element is removed returns the focus to the control that opened it.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  function requestDismissal(event: SyntheticEvent) {
    event.preventDefault();
    onDismiss?.();
  }

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      // Browsers ignore a second prevented `cancel` event, but never a prevented key.
      onKeyDown={(event) => event.key === 'Escape' && requestDismissal(event)}
      // A file input's `cancel` event bubbles.
      onCancel={(event) => event.target === event.currentTarget && requestDismissal(event)}
      className={twJoin(
        'shadow-floating max-h-[calc(100dvh-48px)] flex-col rounded-sheet border border-border bg-surface text-foreground open:flex',
        isWide ? 'w-[660px]' : 'w-[480px]',
        onDismiss ? 'backdrop:bg-scrim/50' : 'backdrop:bg-background',
      )}
    >
      <div className="space-y-1 px-7 pb-4 pt-7">
        <h2 id={titleId} className="font-semibold text-heading">
          {title}
        </h2>
        {description && <Hint>{description}</Hint>}
      </div>
      {children}
    </dialog>
  );
}

interface ConfirmDialogProps {
  title: string;
  description: string;
  cancelLabel: string;
  confirmLabel: string;
  onCancel: () => void;
  onConfirm: () => void;
}

/** Asks before something is lost. The safe choice has the focus. */
export function ConfirmDialog({
  cancelLabel,
  confirmLabel,
  onCancel,
  onConfirm,
  ...texts
}: ConfirmDialogProps) {
  return (
    <Dialog {...texts} onDismiss={onCancel}>
      <div className="flex justify-end gap-3 px-7 pb-7 pt-2">
        <Button variant="secondary" label={cancelLabel} onClick={onCancel} />
        <Button variant="danger" label={confirmLabel} onClick={onConfirm} />
      </div>
    </Dialog>
  );
}
