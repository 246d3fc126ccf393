import { ArrowLeft } from 'lucide-react';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Link, useLocation, type Location } from 'react-router';

/** The page above another in the hierarchy. */
export interface ParentPage {
  to: string;
  label: string;
}

interface PageFrameProps {
  title: string;
  subtitle?: ReactNode;
  parent?: ParentPage;
  actions?: ReactNode;
}

function BackLink({ to, label }: ParentPage) {
  // A row's link passes the location of its list, which holds the search, the filters and the page.
  const origin: Partial<Location> | null = useLocation().state;
  return (
    <Link
      to={origin?.pathname === to ? origin : to}
      aria-label={`Back to ${label}`}
      className="mb-1 flex w-fit items-center gap-1.5 rounded-full py-1 font-semibold text-small text-foreground-muted hover:text-foreground"
    >
      <ArrowLeft size={16} />
      {label}
    </Link>
  );
}

/** The title, actions and content of a page. The title takes the focus, so that the keyboard continues there. */
export function PageFrame({ title, subtitle, parent, actions, children }: PropsWithChildren<PageFrameProps>) {
  const headingRef = useRef<HTMLHeadingElement>(null);
  useEffect(() => headingRef.current?.focus({ preventScroll: true }), []);

  return (
    <div className="mx-auto flex max-w-[1280px] flex-col gap-5 px-6 py-8 xl:px-10">
      {/* The title of a detail page may name a member, which must stay out of the browser's history. */}
      <title>{`${parent?.label ?? title} · Sepal console`}</title>
      <header className="flex flex-wrap items-end justify-between gap-4">
        <div className="min-w-0 grow basis-80 space-y-1.5">
          {parent && <BackLink {...parent} />}
          <h1 ref={headingRef} tabIndex={-1} className="font-bold text-title text-accent outline-none">
            {title}
          </h1>
          {subtitle && <div className="text-foreground-muted">{subtitle}</div>}
        </div>
        {actions && <div className="flex flex-wrap gap-2">{actions}</div>}
      </header>
      {children}
    </div>
  );
}
