import { CircleCheck, Lock } from 'lucide-react';
import { useEffect } from 'react';
import { Outlet, ScrollRestoration, useLocation } from 'react-router';

import type { UserSummary } from '@/dtos';
import { isApiError } from '@/services/api-error';
import { Button } from '@console/components/ui/Button';
import { EmptyState } from '@console/components/ui/States';
import { useOverview } from '@console/hooks/use-overview';
import { signOut } from '@console/services/auth.service';
import { closeDialog, useDialogStore } from '@console/stores/dialog.store';
import { useToastStore } from '@console/stores/toast.store';

import { Sidebar } from './Sidebar';

const FORBIDDEN_STATUS = 403;

function DialogHost() {
  const { pathname } = useLocation();
  useEffect(() => closeDialog, [pathname]);
  return useDialogStore((state) => state.dialog);
}

function ToastHost() {
  const message = useToastStore((state) => state.message);
  return (
    <div role="status" className="pointer-events-none fixed inset-x-0 top-6 z-20 flex justify-center">
      {message && (
        <p className="shadow-floating flex items-center gap-2 rounded-full bg-foreground px-5 py-3 font-semibold text-small text-background">
          <CircleCheck size={18} />
          {message}
        </p>
      )}
    </div>
  );
}

/** The frame around every page of a signed-in moderator. */
export function Layout({ user }: { user: UserSummary }) {
  const overview = useOverview();

  if (isApiError(overview.error) && overview.error.status === FORBIDDEN_STATUS) {
    return (
      <main className="flex min-h-dvh items-center">
        <EmptyState
          icon={Lock}
          title="You’re no longer a moderator"
          message="Another moderator can give you the role again."
          action={<Button label="Sign out" onClick={signOut} />}
        />
      </main>
    );
  }
  return (
    <div className="flex">
      <Sidebar user={user} overview={overview.data} />
      <main className="min-w-0 flex-1">
        <Outlet />
      </main>
      <DialogHost />
      <ToastHost />
      <ScrollRestoration />
    </div>
  );
}
