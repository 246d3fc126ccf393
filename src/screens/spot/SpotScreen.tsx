import type { StaticScreenProps } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { View } from 'react-native';

import { PostGrid } from '@/components/post/PostGrid';
import { SpotHeader } from '@/components/spot/SpotHeader';
import { SpotLoader } from '@/components/spot/SpotLoader';
import { EmptyState } from '@/components/ui';
import { useSpotRefresh } from '@/hooks/spot/use-spot-refresh';
import { useSpot, useSpotPosts } from '@/queries/spot/use-spots';

/** A spot's page: its details and its posts. */
export function SpotScreen({ route }: StaticScreenProps<{ spotId: string }>) {
  const { spotId } = route.params;
  const { refetch: refetchSpot } = useSpot(spotId);
  const postQuery = useSpotPosts(spotId);
  useSpotRefresh();

  return (
    <SpotLoader spotId={spotId}>
      {(spot) => (
        <View className="flex-1 bg-background">
          <PostGrid
            query={postQuery}
            showsOfflineBanner={false}
            onRefresh={() => void refetchSpot()}
            header={<SpotHeader spot={spot} />}
            empty={
              <EmptyState
                icon={Images}
                title="No posts yet"
                message="Been here? Your post will be the first."
                className="py-4"
              />
            }
          />
        </View>
      )}
    </SpotLoader>
  );
}
