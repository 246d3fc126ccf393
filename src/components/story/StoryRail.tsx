import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useCallback } from 'react';
import { ScrollView, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Avatar, IconBadge, Text } from '@/components/ui';
import type { StoryRailEntry } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOutboxItems } from '@/outbox/use-outbox';
import { flattenPages } from '@/queries/paged';
import { storyKeys } from '@/queries/story/story-keys';
import { useStoryRail } from '@/queries/story/use-stories';
import { useMe } from '@/stores/session.store';
import { getShortName, splitStoryRail } from '@/utils/story/story-rail';

import { OwnStoryTiles } from './OwnStoryTiles';
import { RAIL_AVATAR_SIZE, StoryRailTile } from './StoryRailTile';

const SKELETON_TILE_COUNT = 4;

function RailSkeleton() {
  return (
    // The feed's skeleton already tells screen readers that Home is loading.
    <View aria-hidden>
      <SkeletonGroup className="flex-row">
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <View key={index} className="items-center gap-2 px-1.5">
            <Skeleton className="h-16 w-16 rounded-full" />
            <Skeleton className="h-2.5 w-10" />
          </View>
        ))}
      </SkeletonGroup>
    </View>
  );
}

function RailPlaceholder({ query }: { query: ReturnType<typeof useStoryRail> }) {
  const hasQueuedStory = useOutboxItems('story').length > 0;

  if (query.data) {
    // The hint does not fit beside a second tile.
    if (hasQueuedStory) return null;
    return (
      <View className="min-h-16 w-[218px] justify-center pb-5 pl-2">
        <Text variant="small" color="foreground-muted">
          Stories from buddies and people you follow appear here.
        </Text>
      </View>
    );
  }
  if (!query.isError || query.isFetching) return <RailSkeleton />;
  return (
    <StoryRailTile caption="Reload" label="Reload stories" onPress={() => query.refetch()}>
      <IconBadge icon={RotateCw} tone="muted" size={RAIL_AVATAR_SIZE} />
    </StoryRailTile>
  );
}

function AuthorTile({
  entry: { author, hasUnseen },
  onPress,
}: {
  entry: StoryRailEntry;
  onPress: () => void;
}) {
  return (
    <StoryRailTile
      caption={getShortName(author)}
      captionColor={hasUnseen ? 'foreground' : 'foreground-muted'}
      label={`Story by @${author.handle}, ${hasUnseen ? 'new' : 'seen'}`}
      onPress={onPress}
    >
      <Avatar
        name={author.displayName}
        url={author.avatarUrl}
        size={RAIL_AVATAR_SIZE}
        ring={hasUnseen ? 'unseen' : 'seen'}
      />
    </StoryRailTile>
  );
}

/** Home's row of members with an active story: the own story, then unseen, then seen. */
export function StoryRail() {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const query = useStoryRail();
  const { ownEntry, otherEntries } = splitStoryRail(flattenPages(query.data), useMe().id);
  const authorIds = otherEntries.map((entry) => entry.author.id);

  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey: storyKeys.rail, stale: true }, { cancelRefetch: false });
    }, [queryClient]),
  );

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="px-2.5">
      <OwnStoryTiles entry={ownEntry} />
      {otherEntries.length === 0 && <RailPlaceholder query={query} />}
      {otherEntries.map((entry, index) => (
        <AuthorTile
          key={entry.author.id}
          entry={entry}
          onPress={() => navigation.navigate('MemberStories', { authorIds, initialIndex: index })}
        />
      ))}
    </ScrollView>
  );
}
