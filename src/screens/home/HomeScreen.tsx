import { BreakCounter } from '@/components/break/BreakCounter';
import { PendingPosts } from '@/components/composer/PendingPosts';
import { Screen, ScrollScreen } from '@/components/containers';
import { HomeFeeds } from '@/components/home/HomeFeeds';
import { HomeHeader } from '@/components/home/HomeHeader';
import { useBreakProgress } from '@/hooks/break/use-break';

/** The feeds and stories, or the day counter during a break. */
export function HomeScreen() {
  const breakProgress = useBreakProgress();

  if (breakProgress) {
    return (
      <ScrollScreen header={<HomeHeader />}>
        <PendingPosts />
        <BreakCounter {...breakProgress} />
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      <HomeHeader />
      <HomeFeeds />
    </Screen>
  );
}
