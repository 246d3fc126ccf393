import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import Eye from 'lucide-react-native/icons/eye';
import Play from 'lucide-react-native/icons/play';
import { Pressable, View } from 'react-native';

import { CONTENT_KINDS } from '@/components/content/content-kinds';
import { IconBadge, RemoteImage, Tag, Text } from '@/components/ui';
import type { Story } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatCount, pluralise } from '@/utils/format';

import { StoryBackdrop } from './StoryBackdrop';

/** An expired story's thumbnail with its date and view count. */
export function ArchiveTile({ story }: { story: Story }) {
  const navigation = useAppNavigation();
  const { media, sharedRef, createdAt, viewCount = 0 } = story;

  return (
    <Pressable
      role="button"
      aria-label={`Story from ${format(createdAt, 'd MMMM yyyy')}, ${pluralise(viewCount, 'view')}`}
      onPress={() => navigation.navigate('Story', { storyId: story.id })}
      className="m-1 aspect-[9/16] items-center justify-center overflow-hidden rounded-media bg-picture active:opacity-80"
    >
      {media?.thumbnailUrl ? (
        <RemoteImage url={media.thumbnailUrl} className="absolute inset-0" />
      ) : (
        <StoryBackdrop url={sharedRef?.preview?.imageUrl} />
      )}
      {sharedRef && <IconBadge icon={CONTENT_KINDS[sharedRef.kind].icon} tone="overlay" size={36} />}
      {media?.type === 'video' && <IconBadge icon={Play} tone="overlay" size={36} />}
      <View className="absolute left-1.5 top-1.5 items-center rounded-[10px] bg-on-picture px-2 py-1">
        <Text variant="smallStrong" color="ink" className="font-bold">
          {format(createdAt, 'd')}
        </Text>
        <Text variant="caption" color="ink" className="-mt-0.5">
          {format(createdAt, isThisYear(createdAt) ? 'MMM' : 'MMM ’yy')}
        </Text>
      </View>
      <Tag
        tone="overlay"
        icon={Eye}
        label={formatCount(viewCount)}
        className="absolute bottom-1.5 left-1.5"
      />
    </Pressable>
  );
}
