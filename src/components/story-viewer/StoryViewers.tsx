import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { QueryView } from '@/components/containers';
import { RowSkeleton } from '@/components/skeleton';
import { Button, EmptyState, Icon, Sheet, Tag, Text, UserRow } from '@/components/ui';
import type { Story } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { flattenPages } from '@/queries/paged';
import { useStoryViewers } from '@/queries/story/use-stories';
import { formatCount, formatRelativeTime, pluralise } from '@/utils/format';

function HeartMark({ name }: { name: string }) {
  return (
    <View accessible role="img" aria-label={`${name} sent a heart`}>
      <Icon icon={Heart} color="like" filled />
    </View>
  );
}

function ViewerList({ storyId, onSelect }: { storyId: string; onSelect: (handle: string) => void }) {
  const query = useStoryViewers(storyId);
  const views = flattenPages(query.data);

  if (views.length === 0) {
    return (
      <QueryView query={query} skeleton={<RowSkeleton rowCount={3} />}>
        {() => (
          <EmptyState
            icon={Eye}
            badgeIcon={Heart}
            title="No views"
            message="Members who watch your story are listed here, with their hearts."
            compact
          />
        )}
      </QueryView>
    );
  }
  return (
    <>
      {views.map(({ viewer, hearted, viewedAt }) => (
        <UserRow
          key={viewer.id}
          user={viewer}
          subtitle={`@${viewer.handle} · ${formatRelativeTime(viewedAt)}`}
          trailing={hearted && <HeartMark name={viewer.displayName} />}
          onPress={() => onSelect(viewer.handle)}
        />
      ))}
      {query.hasNextPage && (
        <Button
          variant="soft"
          label={query.isFetchNextPageError ? 'Try again' : 'Show more'}
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

/** An own story's view and heart counts, which open the list of its viewers. */
export function StoryViewers({ story: { id, viewCount = 0, heartCount = 0 } }: { story: Story }) {
  const navigation = useAppNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openProfile(handle: string) {
    setIsSheetVisible(false);
    navigation.push('Profile', { handle });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Viewers: ${pluralise(viewCount, 'view')}, ${pluralise(heartCount, 'heart')}`}
        onPress={() => setIsSheetVisible(true)}
        className="min-h-11 flex-row items-center gap-2 rounded-full border border-on-picture/30 bg-scrim/60 px-4 active:opacity-70"
      >
        <Icon icon={Eye} size={18} color="on-picture" />
        <Text variant="smallStrong" color="on-picture">
          {pluralise(viewCount, 'view')}
        </Text>
        {heartCount > 0 && (
          <View className="ml-1.5 flex-row items-center gap-1.5">
            <Icon icon={Heart} size={16} color="like" filled />
            <Text variant="smallStrong" color="on-picture">
              {formatCount(heartCount)}
            </Text>
          </View>
        )}
      </Pressable>
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Viewers"
        trailing={<Tag icon={Lock} label="Only you" />}
      >
        <ViewerList storyId={id} onSelect={openProfile} />
      </Sheet>
    </>
  );
}
