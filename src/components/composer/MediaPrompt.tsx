import { Pressable, View } from 'react-native';

import type { MediaSource } from '@/adapters/media-picker';
import { Icon, Text } from '@/components/ui';
import { MAX_POST_MEDIA_COUNT } from '@/constants/composer';
import { MEDIA_SOURCE_OPTIONS } from '@/hooks/media/use-media-picker';

import { MEDIA_TILE_SIZE } from './MediaTile';

const CAMERA_SOURCES: MediaSource[] = ['camera', 'videoCamera'];

/** Takes the place of the media row until the post has its first photo or video. */
export function MediaPrompt({ onSelect }: { onSelect: (source: MediaSource) => void }) {
  const { library } = MEDIA_SOURCE_OPTIONS;
  return (
    <View style={{ minHeight: MEDIA_TILE_SIZE.height }} className="my-1.5 flex-row gap-2.5">
      <Pressable
        role="button"
        aria-label={library.label}
        onPress={() => onSelect('library')}
        className="flex-[3] items-center justify-center rounded-card bg-primary-soft p-3 active:opacity-70"
      >
        <View className="mb-3 h-14 w-14 items-center justify-center rounded-full bg-primary">
          <Icon icon={library.icon} size={26} color="on-primary" />
        </View>
        <Text variant="bodyStrong" className="text-center">
          {library.label}
        </Text>
        <Text variant="small" color="foreground-muted" className="text-center">
          Up to {MAX_POST_MEDIA_COUNT} photos and videos
        </Text>
      </Pressable>
      <View className="flex-[2] gap-2.5">
        {CAMERA_SOURCES.map((source) => (
          <Pressable
            key={source}
            role="button"
            onPress={() => onSelect(source)}
            className="grow items-center justify-center gap-1.5 rounded-card bg-surface-muted p-2 active:opacity-70"
          >
            <Icon icon={MEDIA_SOURCE_OPTIONS[source].icon} color="primary" />
            <Text variant="smallStrong" className="text-center">
              {MEDIA_SOURCE_OPTIONS[source].label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
