import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { useDraftFileUri } from '@/queries/composer/use-draft-file-uri';
import { type DraftMedia, getPreviewFile } from '@/utils/media/draft-media';

const FADE_IN_MS = 150;

/** Fills its parent with an unpublished photo or video poster, or marks its file as missing. */
export function DraftImage({ media }: { media: DraftMedia }) {
  const { data: uri } = useDraftFileUri(getPreviewFile(media).path);

  if (uri === null) {
    return (
      <View accessible role="img" aria-label="File missing" className="flex-1 items-center justify-center">
        <Icon icon={ImageOff} color="foreground-muted" />
      </View>
    );
  }
  // A disk cache would keep a copy of a discarded photo.
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      cachePolicy="memory"
      transition={FADE_IN_MS}
      className="h-full w-full"
    />
  );
}
