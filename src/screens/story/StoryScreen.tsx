import type { StaticScreenProps } from '@react-navigation/native';

import { StoryPage } from '@/components/story-viewer/StoryPage';
import { StoryPager } from '@/components/story-viewer/StoryPager';
import { useSingleStory } from '@/queries/story/use-stories';

/** One story, opened from a card, a notification or the archive. */
export function StoryScreen({ route }: StaticScreenProps<{ storyId: string }>) {
  const { storyId } = route.params;
  const query = useSingleStory(storyId);
  return (
    <StoryPager
      pageIds={[storyId]}
      renderPage={(_storyId, page) => <StoryPage query={query} page={page} />}
    />
  );
}
