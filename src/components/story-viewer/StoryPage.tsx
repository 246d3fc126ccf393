import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PagedQuery } from '@/components/containers/PagedList';
import { IconButton, Spinner } from '@/components/ui';
import type { Story } from '@/dtos';
import { flattenPages } from '@/queries/paged';
import { isNotFoundError } from '@/services/api-error';

import { StoryNotice } from './StoryNotice';
import { StorySequence } from './StorySequence';
import type { StoryPageState } from './viewer-state';

interface StoryPageProps {
  query: PagedQuery<Story>;
  page: StoryPageState;
}

/** The stories of one author, or their loading, failed or unavailable state. */
export function StoryPage({ query, page }: StoryPageProps) {
  const insets = useSafeAreaInsets();
  const isNotFound = isNotFoundError(query.error);
  const stories = isNotFound ? [] : flattenPages(query.data);
  const hasStories = stories.length > 0;

  // The last story was deleted, or its author blocked, while it was open.
  const [hadStories, setHadStories] = useState(hasStories);
  if (hasStories && !hadStories) setHadStories(true);
  const closeIfActive = useEffectEvent(() => page.isActive && page.closeViewer());
  useEffect(() => {
    if (hadStories && !hasStories) closeIfActive();
  }, [hadStories, hasStories]);

  if (hasStories) return <StorySequence stories={stories} page={page} onReload={query.refetch} />;

  function renderState() {
    if (query.isPending || query.isFetching) return <Spinner size="large" color="on-picture" />;
    if (query.isError && !isNotFound) return <StoryNotice reason="failed" onAction={query.refetch} />;
    return <StoryNotice reason="unavailable" onAction={page.showNextPage} />;
  }

  return (
    <View className="flex-1 justify-center bg-picture">
      {renderState()}
      <View className="absolute right-1.5" style={{ top: insets.top + 18 }}>
        <IconButton variant="plain" color="on-picture" icon={X} label="Close" onPress={page.closeViewer} />
      </View>
    </View>
  );
}
