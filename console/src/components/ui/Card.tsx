import type { PropsWithChildren, ReactNode } from 'react';

/** A surface with an optional heading. */
export function Card({
  title,
  trailing,
  children,
}: PropsWithChildren<{ title?: string; trailing?: ReactNode }>) {
  return (
    <section className="shadow-card flex min-w-0 flex-col gap-4 rounded-card bg-surface p-6">
      {title && (
        <div className="flex flex-wrap items-center justify-between gap-x-4 gap-y-1">
          <h2 className="font-semibold text-heading">{title}</h2>
          {trailing}
        </div>
      )}
      {children}
    </section>
  );
}

/** Lays cards out in a main column and a narrow one, which moves below it in a small window. */
export function CardColumns({ aside, children }: PropsWithChildren<{ aside: ReactNode }>) {
  return (
    <div className="grid grid-cols-1 items-start gap-5 xl:grid-cols-[minmax(0,1fr)_360px]">
      <div className="space-y-5">{children}</div>
      <div className="space-y-5">{aside}</div>
    </div>
  );
}
