import { Layout } from '@console/components/layout/Layout';
import { Button } from '@console/components/ui/Button';
import { Dialog } from '@console/components/ui/Dialog';
import { signOut } from '@console/services/auth.service';
import { useSessionStore } from '@console/stores/session.store';

import { SignInForm } from './SignInForm';
import { SignInPage } from './SignInPage';

/** Shows the console to a moderator and the sign-in to anyone else. An expired session keeps its page. */
export function SessionGate() {
  const { session, isExpired } = useSessionStore();
  if (!session) return <SignInPage />;
  return (
    <>
      <Layout user={session.user} />
      {isExpired && (
        <Dialog
          title="Your session has ended"
          description="Sign in again to carry on. What you entered is still here, unless you sign out."
        >
          <div className="flex flex-col gap-2 px-7 pb-7">
            <SignInForm fixedEmail={session.email} />
            <Button variant="secondary" label="Sign out" onClick={signOut} />
          </div>
        </Dialog>
      )}
    </>
  );
}
