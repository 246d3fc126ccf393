import { View } from 'react-native';

import { StoryBackdrop } from '@/components/story/StoryBackdrop';
import { StoryVideoView } from '@/components/story/StoryVideoView';
import { RemoteImage } from '@/components/ui';
import { useMutedVideoPlayer } from '@/hooks/media/use-muted-video-player';
import { useIsScreenActive } from '@/hooks/navigation/use-is-screen-active';
import { useDraftFileUri } from '@/queries/composer/use-draft-file-uri';
import { getPreviewFile, type DraftMedia } from '@/utils/media/draft-media';
import type { StoryLayout } from '@/utils/story/story-layout';

function DraftVideo({ uri, layout }: { uri: string; layout: StoryLayout }) {
  const player = useMutedVideoPlayer(uri);
  return <StoryVideoView player={player} layout={layout} isPlaying={useIsScreenActive()} />;
}

/** The picked photo or looping video, drawn as the viewer will draw it. */
export function DraftStoryMedia({ media, layout }: { media: DraftMedia; layout: StoryLayout }) {
  const { data: previewUri } = useDraftFileUri(getPreviewFile(media).path);
  const { data: fileUri } = useDraftFileUri(media.file.path);
  if (!previewUri || !fileUri) return null;

  return (
    <>
      <StoryBackdrop url={previewUri} />
      <View className="absolute" style={layout.frame}>
        <RemoteImage
          url={previewUri}
          alt="Your story"
          cachePolicy="memory"
          contentFit={layout.contentFit}
          className="h-full w-full bg-transparent"
        />
      </View>
      {media.type === 'video' && <DraftVideo uri={fileUri} layout={layout} />}
    </>
  );
}
