import { useBeforeUnload, useBlocker } from 'react-router';

import { ConfirmDialog } from '@console/components/ui/Dialog';

/** Asks whether to drop unsaved input. */
export function DiscardDialog(props: { onCancel: () => void; onConfirm: () => void }) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      description="What you entered hasn’t been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      {...props}
    />
  );
}

function preventUnload(event: BeforeUnloadEvent) {
  event.preventDefault();
}

/** While mounted, asks before a navigation, a reload or the closing of the tab. */
export function UnsavedInputGuard() {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload(preventUnload);
  return (
    blocker.state === 'blocked' && <DiscardDialog onCancel={blocker.reset} onConfirm={blocker.proceed} />
  );
}
