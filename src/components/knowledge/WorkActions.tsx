import { ShareButton } from '@/components/share/ShareButton';

import { BookmarkButton, type BookmarkButtonProps } from './BookmarkButton';

/** The header buttons of an article, episode or recipe. */
export function WorkActions({ work, bookmarked, variant }: BookmarkButtonProps) {
  return (
    <>
      <ShareButton contentRef={{ kind: work.kind, id: work.id }} variant={variant} />
      <BookmarkButton work={work} bookmarked={bookmarked} variant={variant} />
    </>
  );
}
