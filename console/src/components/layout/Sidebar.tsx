import { LogOut } from 'lucide-react';
import { NavLink } from 'react-router';
import { twJoin } from 'tailwind-merge';

import type { StaffOverview, UserSummary } from '@/dtos';
import { formatCount } from '@/utils/format';
import { MemberLink } from '@console/components/member/MemberLink';
import { IconButton } from '@console/components/ui/Button';
import { ConfirmDialog } from '@console/components/ui/Dialog';
import { signOut } from '@console/services/auth.service';
import { closeDialog, openDialog } from '@console/stores/dialog.store';

import { NAVIGATION_GROUPS, type NavigationEntry } from './navigation';
import { Wordmark } from './Wordmark';

function SidebarLink({ to, label, icon: Icon, count = 0 }: NavigationEntry & { count?: number }) {
  return (
    <NavLink
      to={to}
      title={label}
      className={({ isActive }) =>
        twJoin(
          'relative flex h-11 items-center justify-center gap-3 rounded-full font-semibold text-small lg:h-[38px] lg:justify-start lg:pl-3.5 lg:pr-2',
          isActive
            ? 'bg-primary text-on-primary'
            : 'text-foreground-muted hover:bg-surface-muted hover:text-foreground',
        )
      }
    >
      <Icon size={19} strokeWidth={1.75} />
      <span className="flex-1 max-lg:sr-only">{label}</span>
      {count > 0 && (
        <span className="min-w-[22px] rounded-full bg-accent-soft px-1.5 py-[3px] text-center text-caption text-accent max-lg:absolute max-lg:-right-1.5 max-lg:-top-0.5">
          {formatCount(count)}
        </span>
      )}
    </NavLink>
  );
}

function confirmSignOut() {
  openDialog(
    <ConfirmDialog
      title="Sign out?"
      description="Anything you haven’t saved will be lost."
      cancelLabel="Stay"
      confirmLabel="Sign out"
      onCancel={closeDialog}
      onConfirm={signOut}
    />,
  );
}

/** The navigation with the queue sizes. It shrinks to icons in a small window. */
export function Sidebar({ user, overview }: { user: UserSummary; overview?: StaffOverview }) {
  return (
    <header className="shadow-card sticky top-0 flex h-dvh w-[76px] shrink-0 flex-col bg-surface lg:w-64">
      <div className="px-[22px] pb-3 pt-7">
        <Wordmark textClassName="max-lg:hidden" />
      </div>
      <nav aria-label="Console" className="flex-1 space-y-4 overflow-y-auto px-4 py-2">
        {NAVIGATION_GROUPS.map(({ title, entries }) => (
          <div key={entries[0].to}>
            {title && <p className="px-3.5 pb-1.5 font-semibold text-caption max-lg:sr-only">{title}</p>}
            {entries.map((entry) => (
              <SidebarLink key={entry.to} {...entry} count={entry.countKey && overview?.[entry.countKey]} />
            ))}
          </div>
        ))}
      </nav>
      <div className="flex items-center border-t border-border/50 px-4 py-3">
        <div className="min-w-0 flex-1 max-lg:hidden">
          <MemberLink user={user} />
        </div>
        <IconButton icon={LogOut} label="Sign out" onClick={confirmSignOut} />
      </div>
    </header>
  );
}
