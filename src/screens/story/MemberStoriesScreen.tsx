import type { StaticScreenProps } from '@react-navigation/native';

import { StoryPage } from '@/components/story-viewer/StoryPage';
import { StoryPager } from '@/components/story-viewer/StoryPager';
import type { StoryPageState } from '@/components/story-viewer/viewer-state';
import { useUserStories } from '@/queries/story/use-stories';

function AuthorPage({ authorId, page }: { authorId: string; page: StoryPageState }) {
  return <StoryPage query={useUserStories(authorId)} page={page} />;
}

/** Plays the active stories of each of `authorIds`, starting with the author at `initialIndex`. */
export function MemberStoriesScreen({
  route,
}: StaticScreenProps<{ authorIds: string[]; initialIndex: number }>) {
  const { authorIds, initialIndex } = route.params;
  return (
    <StoryPager
      pageIds={authorIds}
      initialIndex={initialIndex}
      renderPage={(authorId, page) => <AuthorPage authorId={authorId} page={page} />}
    />
  );
}
