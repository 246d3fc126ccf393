import { useState } from 'react';
import { View } from 'react-native';

import { PendingPosts } from '@/components/composer/PendingPosts';
import { PostList } from '@/components/post/PostList';
import { VerifyEmailPrompt } from '@/components/settings/VerifyEmailPrompt';
import { StoryRail } from '@/components/story/StoryRail';
import { ChipRow } from '@/components/ui';
import type { Feed } from '@/dtos';
import { useOutboxItems } from '@/outbox/use-outbox';
import { useFeedPosts } from '@/queries/post/use-post-lists';
import { useStoryRail } from '@/queries/story/use-stories';

import { FeedEmptyState } from './FeedEmptyState';

const FEED_OPTIONS: { value: Feed; label: string }[] = [
  { value: 'personalised', label: 'For you' },
  { value: 'buddies', label: 'Buddies' },
  { value: 'creators', label: 'Creators' },
];

/** The three home feeds, below the story rail. */
export function HomeFeeds() {
  const [feed, setFeed] = useState<Feed>('personalised');
  const query = useFeedPosts(feed);
  const { refetch: refetchRail } = useStoryRail();

  // A newly queued post appears at the top of the personalised feed, so the list restarts there.
  const queuedSequenceNumber = useOutboxItems('post').at(-1)?.sequenceNumber ?? 0;
  const [shownSequenceNumber, setShownSequenceNumber] = useState(queuedSequenceNumber);
  if (queuedSequenceNumber > shownSequenceNumber) {
    setShownSequenceNumber(queuedSequenceNumber);
    setFeed('personalised');
  }

  return (
    <PostList
      key={shownSequenceNumber}
      query={query}
      onRefresh={refetchRail}
      empty={<FeedEmptyState feed={feed} />}
      header={
        <View className="gap-3 pb-3">
          <View className="-mx-4 gap-2.5">
            <StoryRail />
            <ChipRow options={FEED_OPTIONS} value={feed} onChange={setFeed} />
          </View>
          <VerifyEmailPrompt />
          <PendingPosts />
        </View>
      }
    />
  );
}
