import { twJoin } from 'tailwind-merge';

import { Tag } from '@console/components/ui/Tag';

import markUrl from '../../../../assets/mark.svg';

/** Sepal's mark and name. `textClassName` can hide the name. */
export function Wordmark({ textClassName }: { textClassName?: string }) {
  return (
    <div className="flex items-center gap-2">
      <img src={markUrl} alt="" className="size-8" />
      <span className={twJoin('flex items-center gap-2', textClassName)}>
        <span className="font-bold text-title tracking-tighter">
          se<span className="text-primary">pal</span>
        </span>
        <Tag label="Console" tone="primary" />
      </span>
    </div>
  );
}
