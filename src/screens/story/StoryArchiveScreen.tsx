import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { PagedList, Screen, ScreenHeader } from '@/components/containers';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { ArchiveTile } from '@/components/story/ArchiveTile';
import { EmptyState, Tag } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useArchivedStories } from '@/queries/story/use-stories';

const COLUMN_COUNT = 3;
const SKELETON_TILE_COUNT = 9;

function ArchiveSkeleton() {
  return (
    <SkeletonGroup className="flex-row flex-wrap">
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} className="w-1/3 p-1">
          <Skeleton className="aspect-[9/16] rounded-media" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** The own stories that are older than 24 hours. */
export function StoryArchiveScreen() {
  const navigation = useAppNavigation();
  const query = useArchivedStories();

  return (
    <Screen>
      <ScreenHeader title="Story archive" actions={<Tag icon={Lock} label="Only you" />} />
      {/* Cancels the outer tiles' margins, so that the grid lines up with the header. */}
      <View className="-mx-1 flex-1">
        <PagedList
          query={query}
          gap={0}
          numColumns={COLUMN_COUNT}
          skeleton={<ArchiveSkeleton />}
          renderItem={({ item }) => <ArchiveTile story={item} />}
          empty={
            <EmptyState
              icon={History}
              title="No past stories yet"
              message="After 24 hours your stories move here, where only you can see them."
              action={{ label: 'Share a story', onPress: () => navigation.navigate('NewStory') }}
            />
          }
        />
      </View>
    </Screen>
  );
}
