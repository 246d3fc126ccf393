import { useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/containers';
import { FeedEmptyState } from '@/components/home/FeedEmptyState';
import { HomeHeader } from '@/components/home/HomeHeader';
import { PostList } from '@/components/post/PostList';
import { ChipRow } from '@/components/ui';
import type { Feed } from '@/dtos';
import { useFeedPosts } from '@/queries/post/use-post-lists';

const FEED_OPTIONS: { value: Feed; label: string }[] = [
  { value: 'personalised', label: 'For you' },
  { value: 'buddies', label: 'Buddies' },
  { value: 'creators', label: 'Creators' },
];

/** The three home feeds. */
export function HomeScreen() {
  const [feed, setFeed] = useState<Feed>('personalised');
  const query = useFeedPosts(feed);

  return (
    <Screen>
      <HomeHeader />
      <PostList
        query={query}
        empty={<FeedEmptyState feed={feed} onFeedChange={setFeed} />}
        header={
          <View className="gap-3">
            <View className="-mx-4">
              <ChipRow options={FEED_OPTIONS} value={feed} onChange={setFeed} />
            </View>
          </View>
        }
      />
    </Screen>
  );
}
