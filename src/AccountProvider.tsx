import { QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { reportError } from '@/adapters/report-error';
import { Outbox } from '@/outbox/outbox';
import { outboxHandlers, type OutboxPayloads } from '@/outbox/registry';
import { OutboxContext } from '@/outbox/use-outbox';
import { isBookmarkQuery } from '@/queries/knowledge/knowledge-cache';
import { createQueryPersistence } from '@/queries/persistence';
import { createQueryClient } from '@/queries/query-client';
import { restoreAccountStores } from '@/stores/account-store';
import { useSessionStore } from '@/stores/session.store';

function QueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** Loads the account's stored queries, stores and unsent items, and renders `children` once they can show them. */
function StoredDataProvider({ accountId, children }: PropsWithChildren<{ accountId: string }>) {
  const queryClient = useQueryClient();
  const [persistence] = useState(() => createQueryPersistence(queryClient, accountId, isBookmarkQuery));
  const [outbox] = useState(
    () => new Outbox<OutboxPayloads>({ accountId, queryClient, handlers: outboxHandlers }),
  );
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const restorations = [persistence.restore(), outbox.restore(), restoreAccountStores(accountId)];
    void Promise.all(restorations.map((restoration) => restoration.catch(reportError))).then(() =>
      setIsRestored(true),
    );
  }, [accountId, persistence, outbox]);
  useEffect(() => (isRestored ? persistence.subscribe() : undefined), [isRestored, persistence]);
  useEffect(() => (isRestored ? outbox.start() : undefined), [isRestored, outbox]);

  return isRestored ? <OutboxContext value={outbox}>{children}</OutboxContext> : null;
}

/** Gives each account its own query client and outbox, and remounts `children` when the account changes. */
export function AccountProvider({ children }: PropsWithChildren) {
  const accountId = useSessionStore((state) => state.user?.id);
  return (
    <QueryProvider key={accountId}>
      {accountId ? <StoredDataProvider accountId={accountId}>{children}</StoredDataProvider> : children}
    </QueryProvider>
  );
}
