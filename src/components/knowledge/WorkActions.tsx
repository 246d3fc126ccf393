import Flag from 'lucide-react-native/icons/flag';

import { ShareButton } from '@/components/share/ShareButton';
import { IconButton } from '@/components/ui';
import type { UserSummary } from '@/dtos';
import { openReportSheet } from '@/stores/report-sheet.store';
import { useMe } from '@/stores/session.store';

import { BookmarkButton, type BookmarkButtonProps } from './BookmarkButton';

interface WorkActionsProps extends BookmarkButtonProps {
  /** Undefined for a work by the editors or by a former member. */
  author: UserSummary | undefined;
}

/** The header buttons of an article, episode or recipe. */
export function WorkActions({ work, bookmarked, variant, author }: WorkActionsProps) {
  const me = useMe();
  return (
    <>
      <ShareButton contentRef={{ kind: work.kind, id: work.id }} variant={variant} />
      <BookmarkButton work={work} bookmarked={bookmarked} variant={variant} />
      {author?.id !== me.id && (
        <IconButton
          icon={Flag}
          label={`Report ${work.kind}`}
          variant={variant}
          onPress={() => openReportSheet({ kind: work.kind, id: work.id, author })}
        />
      )}
    </>
  );
}
