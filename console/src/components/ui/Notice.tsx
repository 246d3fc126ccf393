import { CircleAlert, Info } from 'lucide-react';
import type { PropsWithChildren } from 'react';
import { twJoin } from 'tailwind-merge';

import { toneClasses, type Tone } from './Tag';

/** A tinted message. One of tone `danger` is announced at once. */
export function Notice({ tone = 'primary', children }: PropsWithChildren<{ tone?: Tone }>) {
  const Icon = tone === 'primary' ? Info : CircleAlert;
  return (
    <div
      role={tone === 'danger' ? 'alert' : undefined}
      className={twJoin('flex gap-3 rounded-field px-4 py-3 font-medium text-small', toneClasses[tone])}
    >
      <Icon size={18} className="shrink-0" />
      <div className="min-w-0 flex-1 space-y-1.5">{children}</div>
    </div>
  );
}
