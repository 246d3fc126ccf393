import { Wordmark } from '@console/components/layout/Wordmark';
import { Hint } from '@console/components/ui/Text';

import { SignInForm } from './SignInForm';
import welcomeUrl from '../../../../assets/welcome.jpg';

/** What every address shows until a moderator has signed in. */
export function SignInPage() {
  return (
    <main className="grid min-h-dvh md:grid-cols-2">
      <title>Sign in · Sepal console</title>
      <div className="m-auto w-full max-w-md space-y-6 p-8">
        <Wordmark />
        <div className="space-y-1.5 pt-4">
          <h1 className="font-bold text-title text-accent">Welcome back</h1>
          <p className="text-foreground-muted">Sign in with your moderator account.</p>
        </div>
        <SignInForm />
        <Hint>
          Forgot your password, or joined with Apple or Google? Set a password in the Sepal app first.
        </Hint>
      </div>
      <div className="relative h-dvh p-4 max-md:hidden">
        <img src={welcomeUrl} alt="" className="size-full rounded-sheet object-cover object-top" />
        <p className="absolute inset-x-12 bottom-14 max-w-sm font-bold text-title text-on-picture">
          Keep the community <span className="text-on-picture-primary">kind, safe and well informed.</span>
        </p>
      </div>
    </main>
  );
}
