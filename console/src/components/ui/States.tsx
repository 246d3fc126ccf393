import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff, RotateCw, Sprout, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { twJoin } from 'tailwind-merge';

import { getErrorMessage } from '@/services/api-error';

import { Button } from './Button';
import { Card } from './Card';
import { Notice } from './Notice';
import { toneClasses, type Tone } from './Tag';

/** What an empty state says. */
export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ReactNode;
  tone?: Tone;
}

/** A picture, a reason and a next step, in place of content. */
export function EmptyState({ icon: Icon, title, message, action, tone = 'primary' }: EmptyStateProps) {
  return (
    <div className="mx-auto flex max-w-md flex-col items-center gap-2 px-6 py-16 text-center">
      <div
        className={twJoin(
          'relative mb-3 flex size-28 items-center justify-center rounded-full',
          toneClasses[tone],
        )}
      >
        <Icon size={44} strokeWidth={1.5} />
        <Sprout
          size={40}
          strokeWidth={1.75}
          className="absolute -right-2 top-0 rounded-full bg-accent-soft p-2.5 text-accent ring-4 ring-surface"
        />
      </div>
      <h2 className="font-semibold text-heading">{title}</h2>
      <p className="mb-3 max-w-full text-foreground-muted">{message}</p>
      {action}
    </div>
  );
}

function SkeletonRows() {
  return (
    <div role="progressbar" aria-label="Loading" className="space-y-6 motion-safe:animate-pulse">
      {['w-2/5', 'w-3/5', 'w-1/3', 'w-1/2', 'w-1/4'].map((widthClass) => (
        <div key={widthClass} className="flex items-center gap-3">
          <div className="size-12 rounded-media bg-surface-muted" />
          <div className="flex-1 space-y-2">
            <div className={twJoin('h-3.5 rounded-full bg-surface-muted', widthClass)} />
            <div className="h-3 w-1/5 rounded-full bg-surface-muted" />
          </div>
          <div className="h-6 w-20 rounded-full bg-surface-muted" />
        </div>
      ))}
    </div>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, a skeleton before it arrives, or its error with a retry. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) {
    return (
      <>
        {query.isError && (
          <Notice tone="accent">This may be out of date. {getErrorMessage(query.error)}</Notice>
        )}
        {children(query.data)}
      </>
    );
  }
  return (
    <Card>
      {query.isError ? (
        <EmptyState
          tone="accent"
          icon={CloudOff}
          title="This didn’t load"
          message={getErrorMessage(query.error)}
          action={<Button icon={RotateCw} label="Try again" onClick={() => query.refetch()} />}
        />
      ) : (
        <SkeletonRows />
      )}
    </Card>
  );
}
