import type { PropsWithChildren } from 'react';
import { twJoin } from 'tailwind-merge';

import type { ContentStatus } from '@/dtos';
import { formatIdentifier } from '@console/utils/format';

/** The background and text classes of each tone. */
export const toneClasses = {
  muted: 'bg-surface-muted text-foreground-muted',
  primary: 'bg-primary-soft text-primary',
  accent: 'bg-accent-soft text-accent',
  danger: 'bg-danger-soft text-danger',
};

export type Tone = keyof typeof toneClasses;

/** A small pill that names a state or a category. */
export function Tag({ label, tone = 'muted' }: { label: string; tone?: Tone }) {
  return (
    <span
      className={twJoin(
        'inline-block max-w-full truncate rounded-full px-2.5 py-1 align-middle font-semibold text-caption',
        toneClasses[tone],
      )}
    >
      {label}
    </span>
  );
}

/** A wrapping row of tags. */
export function TagRow({ children }: PropsWithChildren) {
  return <div className="flex flex-wrap items-center gap-1.5">{children}</div>;
}

/** Marks content that moderation has hidden or removed. */
export function ModerationTag({ status }: { status: ContentStatus }) {
  return status !== 'visible' && <Tag label={formatIdentifier(status)} tone="danger" />;
}
