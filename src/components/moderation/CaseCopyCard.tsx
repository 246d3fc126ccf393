import { format } from 'date-fns/format';
import { VideoView } from 'expo-video';
import { useState } from 'react';
import { View } from 'react-native';

import { Card, RemoteImage, Text } from '@/components/ui';
import { SoundToggle } from '@/components/video/SoundToggle';
import type { CaseCopy, Media } from '@/dtos';
import { useMutedVideoPlayer } from '@/hooks/media/use-muted-video-player';
import { resolveApiUrl } from '@/services/api-url';

const MIN_ASPECT_RATIO = 0.8;

function CaseVideo({ url }: { url: string }) {
  // The first URL is kept, so that a refetch does not restart the video.
  const [firstUrl] = useState(url);
  const player = useMutedVideoPlayer(resolveApiUrl(firstUrl), { loop: false });
  return (
    <>
      <VideoView player={player} surfaceType="textureView" style={{ width: '100%', height: '100%' }} />
      <View className="absolute right-0 top-0">
        <SoundToggle player={player} />
      </View>
    </>
  );
}

/** Shows a file uncropped, and keeps no copy of it on the moderator's phone. */
function CaseMedia({ media: { type, url, width, height, altText } }: { media: Media }) {
  return (
    <>
      <View
        className="overflow-hidden rounded-field bg-picture"
        style={{ aspectRatio: Math.max(MIN_ASPECT_RATIO, width / height) }}
      >
        {type === 'video' ? (
          <CaseVideo url={url} />
        ) : (
          <RemoteImage
            url={url}
            alt="Reported photo"
            contentFit="contain"
            cachePolicy="none"
            className="flex-1"
          />
        )}
      </View>
      {!!altText && (
        <Text variant="small" color="foreground-muted">
          Description: {altText}
        </Text>
      )}
    </>
  );
}

/** The reported content as it was at the time of a report. */
export function CaseCopyCard({ copy }: { copy: CaseCopy }) {
  return (
    <Card className="gap-2.5">
      {copy.media.map((media) => (
        <CaseMedia key={media.key} media={media} />
      ))}
      {copy.text !== '' && <Text selectable>{copy.text}</Text>}
      <Text variant="caption" color="foreground-muted">
        As it was on {format(copy.createdAt, "d MMMM 'at' HH:mm")}
      </Text>
    </Card>
  );
}
