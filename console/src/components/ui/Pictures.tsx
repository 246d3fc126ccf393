import type { LucideIcon } from 'lucide-react';
import { twJoin } from 'tailwind-merge';

import type { Media, UserSummary } from '@/dtos';
import { getInitials } from '@/utils/text';

import { toneClasses, type Tone } from './Tag';

/** An icon on a tinted disc. */
export function IconBadge({ icon: Icon, tone = 'primary' }: { icon: LucideIcon; tone?: Tone }) {
  return (
    <span
      className={twJoin('flex size-11 shrink-0 items-center justify-center rounded-full', toneClasses[tone])}
    >
      <Icon size={20} strokeWidth={1.75} />
    </span>
  );
}

/** A small picture for a row, or `icon` where there is none. */
export function Thumbnail({ url, icon: Icon }: { url?: string; icon: LucideIcon }) {
  return (
    <span className="flex size-12 shrink-0 items-center justify-center overflow-hidden rounded-media bg-primary-soft text-primary">
      {url ? (
        <img src={url} alt="" className="size-full object-cover" />
      ) : (
        <Icon size={20} strokeWidth={1.75} />
      )}
    </span>
  );
}

/** A member's picture or initials. */
export function Avatar({ user }: { user: UserSummary }) {
  return (
    <span
      aria-hidden
      className="flex size-9 shrink-0 items-center justify-center overflow-hidden rounded-full bg-primary-soft font-semibold text-caption text-primary"
    >
      {user.avatarUrl ? (
        <img src={user.avatarUrl} alt="" className="size-full object-cover" />
      ) : (
        getInitials(user.displayName)
      )}
    </span>
  );
}

/** An uncropped photo, or a video with its controls. */
export function MediaView({ media }: { media: Media }) {
  const props = {
    src: media.url,
    width: media.width,
    height: media.height,
    className: 'max-h-96 w-full rounded-media bg-surface-muted object-contain',
  };
  return media.type === 'video' ? (
    <video
      controls
      preload="metadata"
      poster={media.thumbnailUrl}
      aria-label={media.altText || 'Video'}
      {...props}
    />
  ) : (
    <img alt={media.altText || 'Photo without a description'} {...props} />
  );
}
