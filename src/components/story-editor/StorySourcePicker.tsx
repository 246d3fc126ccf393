import CircleFadingPlus from 'lucide-react-native/icons/circle-fading-plus';
import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MediaSource } from '@/adapters/media-picker';
import { StoryGradient } from '@/components/story/StoryGradient';
import { Button, Icon, IconButton, Notice, Scrim, Spinner, Text } from '@/components/ui';
import { createMediaSourceActions } from '@/hooks/media/use-media-picker';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { layout } from '@/theme';

const PREPARING_MESSAGE = 'Getting your file ready…';

interface StorySourcePickerProps {
  isPreparing: boolean;
  error?: string;
  onSelect: (source: MediaSource) => void;
  onClose: () => void;
}

/** The editor's first step: the library or the camera. */
export function StorySourcePicker({ isPreparing, error, onSelect, onClose }: StorySourcePickerProps) {
  const paddingTop = useSafeAreaInsets().top + layout.gap;
  const paddingBottom = useBottomInset();
  useAnnouncement(isPreparing ? PREPARING_MESSAGE : undefined);

  return (
    <View className="flex-1">
      <StoryGradient />
      <Scrim className="opacity-50" />
      <ScrollView contentContainerClassName="grow" alwaysBounceVertical={false}>
        <View className="grow gap-2.5 px-4" style={{ paddingTop, paddingBottom }}>
          <IconButton variant="overlay" icon={X} label="Close" onPress={onClose} />
          <View className="grow items-center justify-center gap-2 px-4 pb-6">
            <View className="mb-4 h-28 w-28 items-center justify-center rounded-full bg-on-picture/10">
              {isPreparing ? (
                <Spinner size="large" color="on-picture" />
              ) : (
                <Icon icon={CircleFadingPlus} size={56} strokeWidth={1.25} color="on-picture" />
              )}
            </View>
            <Text role="heading" variant="title" color="on-picture" className="text-center">
              Share a moment
            </Text>
            <Text color="on-picture" className="min-h-11 max-w-[300px] text-center">
              {isPreparing
                ? PREPARING_MESSAGE
                : 'Your story stays for 24 hours. After that, only you can see it.'}
            </Text>
          </View>
          {error && <Notice tone="danger" message={error} />}
          {createMediaSourceActions(['image', 'video'], onSelect).map((action, index) => (
            <Button
              key={action.label}
              {...action}
              variant={index === 0 ? 'onPicture' : 'onPictureOutline'}
              disabled={isPreparing}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
