import { ChevronRight, type LucideIcon } from 'lucide-react';
import { twJoin } from 'tailwind-merge';

import { IconBadge } from './Pictures';

interface ActionRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  destructive?: boolean;
  onClick: () => void;
}

/** A wide button that names an action and its effect. */
export function ActionRow({ icon, title, subtitle, destructive, onClick }: ActionRowProps) {
  return (
    <button
      type="button"
      onClick={onClick}
      className="-m-2 flex items-center gap-3 rounded-media p-2 text-left hover:bg-background active:bg-surface-muted"
    >
      <IconBadge icon={icon} tone={destructive ? 'danger' : 'primary'} />
      <span className="flex-1">
        <span className={twJoin('block font-semibold', destructive && 'text-danger')}>{title}</span>
        <span className="block text-small text-foreground-muted">{subtitle}</span>
      </span>
      <ChevronRight size={18} className="text-foreground-muted" />
    </button>
  );
}
