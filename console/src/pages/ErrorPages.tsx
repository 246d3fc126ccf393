import { CircleAlert, Compass } from 'lucide-react';

import { PageFrame } from '@console/components/layout/PageFrame';
import { Button, ButtonLink } from '@console/components/ui/Button';
import { Card } from '@console/components/ui/Card';
import { EmptyState } from '@console/components/ui/States';

/** The page of an unknown address. */
export function NotFoundPage() {
  return (
    <PageFrame title="Page not found">
      <Card>
        <EmptyState
          icon={Compass}
          title="Nothing at this address"
          message="The link may be old or mistyped."
          action={<ButtonLink to="/" label="Go to the overview" />}
        />
      </Card>
    </PageFrame>
  );
}

/** Replaces the console after an error during rendering. */
export function CrashPage() {
  return (
    <main className="flex min-h-dvh items-center">
      <EmptyState
        tone="accent"
        icon={CircleAlert}
        title="Something went wrong"
        message="Reload the page to carry on."
        action={<Button label="Reload" onClick={() => window.location.reload()} />}
      />
    </main>
  );
}
