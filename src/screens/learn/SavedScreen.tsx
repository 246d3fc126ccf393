import Bookmark from 'lucide-react-native/icons/bookmark';

import { QueryView, ScreenHeader, ScrollScreen } from '@/components/containers';
import { BookmarkButton } from '@/components/knowledge/BookmarkButton';
import { MedicalNotice } from '@/components/knowledge/MedicalNotice';
import { WorkCard } from '@/components/knowledge/WorkCard';
import { WorkListSkeleton } from '@/components/skeleton/WorkSkeleton';
import { EmptyState, OfflineBanner, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOutboxItems } from '@/outbox/use-outbox';
import { useBookmarks } from '@/queries/knowledge/use-bookmarks';
import { applyBookmarkChange, type WorkListing } from '@/utils/knowledge/work-listing';

function SavedWorks({ storedWorks }: { storedWorks: WorkListing[] }) {
  const navigation = useAppNavigation();
  const works = useOutboxItems('bookmark')
    .filter(({ status }) => status !== 'failed')
    .map(({ payload }) => payload)
    .reduce(applyBookmarkChange, storedWorks);

  if (works.length === 0) {
    return (
      <EmptyState
        icon={Bookmark}
        title="Nothing saved yet"
        message="Tap the bookmark on an article or recipe to keep it here, even offline."
        action={{ label: 'Browse articles', onPress: () => navigation.navigate('Articles') }}
      />
    );
  }
  return (
    <>
      <OfflineBanner />
      <Text color="foreground-muted">Only you see these. They open offline too.</Text>
      {works.map((work) => (
        <WorkCard
          key={work.id}
          work={work}
          trailing={<BookmarkButton work={work} bookmarked variant="plain" />}
        />
      ))}
      <MedicalNotice />
    </>
  );
}

/** The member's bookmarked articles and recipes, with queued changes applied. */
export function SavedScreen() {
  const query = useBookmarks();
  return (
    <ScrollScreen header={<ScreenHeader title="Saved" />} onRefresh={() => query.refetch()}>
      <QueryView query={query} skeleton={<WorkListSkeleton />}>
        {(works) => <SavedWorks storedWorks={works} />}
      </QueryView>
    </ScrollScreen>
  );
}
