import type { PropsWithChildren } from 'react';

import { formatRelativeTime } from '@/utils/format';
import { formatDateTime } from '@console/utils/format';

/** Secondary text. */
export function Hint({ children }: PropsWithChildren) {
  return <p className="text-small text-foreground-muted">{children}</p>;
}

/** What a member or a moderator wrote, as plain text with its line breaks. */
export function Quote({ text }: { text: string }) {
  return (
    <blockquote dir="auto" className="whitespace-pre-wrap rounded-media bg-surface-muted px-4 py-3">
      {text}
    </blockquote>
  );
}

/** The age of `timestamp`, with the exact time as its tooltip. */
export function RelativeTime({ timestamp }: { timestamp: string }) {
  return (
    <time
      dateTime={timestamp}
      title={formatDateTime(timestamp)}
      className="whitespace-nowrap text-small text-foreground-muted"
    >
      {formatRelativeTime(timestamp)}
    </time>
  );
}

/** Opens an https address in a new tab. Any other address, which a draft may hold, stays plain text. */
export function WebLink({ href, children }: PropsWithChildren<{ href?: string }>) {
  if (!href?.toLowerCase().startsWith('https://')) return <span>{children}</span>;
  return (
    <a
      href={href}
      title={href}
      target="_blank"
      rel="noreferrer"
      className="font-medium text-primary underline underline-offset-2"
    >
      {children}
    </a>
  );
}
