import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { Pressable, View } from 'react-native';

import { FieldError, IconBadge, RemoteImage, Spinner, Tag, Text } from '@/components/ui';
import { useImageUpload } from '@/hooks/media/use-image-upload';

import type { WorkFieldProps } from './field-props';

/** Picks, replaces or removes a work's cover. */
export function CoverField({ form: { cover }, errors, onChange }: WorkFieldProps) {
  const { chooseImage, isUploading } = useImageUpload({ onUploaded: (media) => onChange({ cover: media }) });
  const removeAction = {
    label: 'Remove cover',
    icon: Trash,
    destructive: true,
    onPress: () => onChange({ cover: undefined }),
  };

  return (
    <View className="gap-1.5">
      <Pressable
        role="button"
        aria-label={cover ? 'Change cover' : 'Add a cover'}
        aria-busy={isUploading}
        disabled={isUploading}
        onPress={() => chooseImage({ title: 'Cover', extraActions: cover ? [removeAction] : [] })}
        className="h-36 items-center justify-center gap-2 overflow-hidden rounded-card bg-primary-soft active:opacity-70"
      >
        {cover && !isUploading ? (
          <>
            <RemoteImage url={cover.url} className="absolute inset-0" />
            <Tag tone="overlay" icon={ImagePlus} label="Change cover" className="absolute bottom-3 right-3" />
          </>
        ) : (
          <>
            {isUploading ? <Spinner aria-hidden /> : <IconBadge icon={ImagePlus} tone="surface" />}
            <Text variant="smallStrong" color="primary">
              {isUploading ? 'Uploading…' : 'Add a cover'}
            </Text>
          </>
        )}
      </Pressable>
      <FieldError message={errors['content.cover']} />
    </View>
  );
}
