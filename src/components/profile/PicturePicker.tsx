import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { Pressable, View } from 'react-native';

import { Icon, RemoteImage, Spinner, Tag, Text } from '@/components/ui';
import { mergeClasses } from '@/theme';

interface PicturePickerProps {
  url?: string;
  /** What the picture is, as in "Add a cover" and "Change cover". */
  noun: string;
  isBusy: boolean;
  className: string;
  onPress: () => void;
}

/** A form's wide picture, or the area that asks for one. */
export function PicturePicker({ url, noun, isBusy, className, onPress }: PicturePickerProps) {
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      className={mergeClasses(
        'items-center justify-center overflow-hidden rounded-card bg-primary-soft active:opacity-80',
        className,
      )}
    >
      {url ? (
        <>
          <RemoteImage url={url} className="absolute inset-0" />
          <Tag icon={Camera} label={`Change ${noun}`} tone="overlay" className="absolute right-2.5 top-2.5" />
        </>
      ) : (
        <View className="items-center gap-1.5">
          <Icon icon={ImagePlus} size={30} color="primary" />
          <Text variant="smallStrong" color="primary">
            Add a {noun}
          </Text>
        </View>
      )}
      {isBusy && (
        <View className="absolute inset-0 items-center justify-center bg-scrim/60">
          <Spinner color="on-picture" />
        </View>
      )}
    </Pressable>
  );
}
