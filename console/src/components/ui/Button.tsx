import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';
import { Link } from 'react-router';
import { twJoin } from 'tailwind-merge';

const variantClasses = {
  primary: 'bg-primary text-on-primary hover:bg-primary/90',
  secondary: 'border border-border bg-surface text-foreground hover:bg-surface-muted',
  danger: 'bg-danger text-on-danger hover:bg-danger/90',
};

interface ButtonAppearance {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof variantClasses;
  compact?: boolean;
}

function getButtonClasses(variant: ButtonAppearance['variant'] = 'primary', compact = false): string {
  return twJoin(
    'relative inline-flex shrink-0 items-center justify-center gap-2 whitespace-nowrap rounded-full text-small font-semibold disabled:pointer-events-none disabled:opacity-40 motion-safe:transition-transform motion-safe:active:scale-95',
    compact ? 'h-9 px-4' : 'h-11 px-5',
    variantClasses[variant],
  );
}

type ButtonProps = ButtonAppearance & ComponentProps<'button'> & { isBusy?: boolean };

/** A pill button. While busy it stays enabled, so that it keeps the keyboard focus. */
export function Button({ label, icon, variant, compact, isBusy, ...props }: ButtonProps) {
  const Icon = isBusy ? LoaderCircle : icon;
  return (
    <button type="button" aria-busy={isBusy} className={getButtonClasses(variant, compact)} {...props}>
      {Icon && <Icon size={17} className={twJoin(isBusy && 'animate-spin')} />}
      {label}
    </button>
  );
}

/** A link that looks like a Button. */
export function ButtonLink({ label, icon: Icon, variant, compact, to }: ButtonAppearance & { to: string }) {
  return (
    <Link to={to} className={getButtonClasses(variant, compact)}>
      {Icon && <Icon size={17} />}
      {label}
    </Link>
  );
}

type IconButtonProps = { label: string; icon: LucideIcon } & ComponentProps<'button'>;

/** A round button whose `label` is its tooltip and accessible name. */
export function IconButton({ label, icon: Icon, ...props }: IconButtonProps) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className="relative inline-flex size-11 shrink-0 items-center justify-center rounded-full text-foreground-muted hover:bg-surface-muted hover:text-foreground active:bg-primary-soft disabled:pointer-events-none disabled:opacity-30"
      {...props}
    >
      <Icon size={18} strokeWidth={1.75} />
    </button>
  );
}
