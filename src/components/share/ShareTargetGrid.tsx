import MessageCircle from 'lucide-react-native/icons/message-circle';
import SearchX from 'lucide-react-native/icons/search-x';
import { Pressable, View } from 'react-native';
// Unlike React Native's, this ScrollView takes the drag gesture from the sheet around it on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { ChatAvatar } from '@/components/chat/ChatAvatar';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Button, CheckMark, EmptyState, Notice, Text } from '@/components/ui';
import { getCheckboxProps, type Selection } from '@/hooks/use-selection';
import { useAllBuddies } from '@/queries/chat/use-all-buddies';
import { useChatList } from '@/queries/chat/use-chats';
import { flattenPages } from '@/queries/paged';
import { mergeClasses } from '@/theme';
import { buildShareTargets, type ShareTarget } from '@/utils/chat/share-targets';
import { filterUsers } from '@/utils/people/filter-users';

/** In px: two rows and the top of a third, which shows that the grid scrolls. */
const GRID_HEIGHT = 252;
const AVATAR_SIZE = 60;
const SKELETON_COUNT = 8;
const NO_CHATS_CONTENT = {
  icon: MessageCircle,
  title: 'No chats yet',
  message: 'Your buddies will show up here.',
};
const NO_MATCH_CONTENT = { icon: SearchX, title: 'Nobody found', message: 'No chat or buddy has that name.' };

function TargetTile({ target, selection }: { target: ShareTarget; selection: Selection<ShareTarget> }) {
  const checkboxProps = getCheckboxProps(selection, target);
  return (
    <Pressable {...checkboxProps} aria-label={target.name} className="w-1/4 px-0.5 py-1.5 active:opacity-60">
      <View className={mergeClasses('items-center gap-1.5', checkboxProps.disabled && 'opacity-35')}>
        <View>
          <ChatAvatar chat={target} size={AVATAR_SIZE} />
          {checkboxProps['aria-checked'] && (
            <CheckMark checked className="absolute -bottom-1 -right-1 h-7 w-7 border-2 border-surface" />
          )}
        </View>
        <Text variant="caption" numberOfLines={2} className="max-w-full text-center">
          {target.name}
        </Text>
      </View>
    </Pressable>
  );
}

function GridSkeleton() {
  return (
    <SkeletonGroup className="flex-row flex-wrap">
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <View key={index} className="w-1/4 items-center gap-2 pb-5 pt-1.5">
          <Skeleton className="rounded-full" style={{ width: AVATAR_SIZE, height: AVATAR_SIZE }} />
          <Skeleton className="h-3 w-12" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** The chats that match `searchTerm`, then the buddies with no chat yet, as a grid of checkboxes. */
export function ShareTargetGrid({
  searchTerm,
  selection,
}: {
  searchTerm: string;
  selection: Selection<ShareTarget>;
}) {
  const chatQuery = useChatList('all', searchTerm);
  const { query: buddyQuery, buddies } = useAllBuddies();
  const targets = buildShareTargets(flattenPages(chatQuery.data), filterUsers(buddies, searchTerm));

  function renderPlaceholder() {
    if (chatQuery.isLoading || buddyQuery.isLoading) return <GridSkeleton />;
    if (chatQuery.isError || buddyQuery.isError) {
      const refetchTargets = () => Promise.all([chatQuery.refetch(), buddyQuery.refetch()]);
      return (
        <Notice
          message="We couldn’t load your chats."
          action={{ label: 'Try again', onPress: refetchTargets }}
        />
      );
    }
    return (
      <EmptyState
        compact
        className="rounded-card bg-background py-8"
        {...(searchTerm === '' ? NO_CHATS_CONTENT : NO_MATCH_CONTENT)}
      />
    );
  }

  return (
    <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={{ height: GRID_HEIGHT }}>
      {targets.length === 0 && renderPlaceholder()}
      <View className="flex-row flex-wrap">
        {targets.map((target) => (
          <TargetTile key={target.id} target={target} selection={selection} />
        ))}
      </View>
      {chatQuery.hasNextPage && (
        <Button
          variant="text"
          label="Show more chats"
          loading={chatQuery.isFetchingNextPage}
          onPress={chatQuery.fetchNextPage}
        />
      )}
    </ScrollView>
  );
}
