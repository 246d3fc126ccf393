import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { Pressable, View } from 'react-native';

import { Avatar, Icon, IconBadge, Spinner, Text } from '@/components/ui';
import { useImageUpload } from '@/hooks/media/use-image-upload';
import { useUpdateProfile } from '@/queries/profile/use-update-profile';
import { useMe } from '@/stores/session.store';

const AVATAR_SIZE = 104;

/** Shows the own avatar, and saves a new one or its removal at once. */
export function AvatarPicker() {
  const { displayName, avatarUrl } = useMe();
  const { mutate: updateProfile, isPending } = useUpdateProfile();
  const { chooseImage, isUploading } = useImageUpload({
    isSquare: true,
    onUploaded: (media) => updateProfile({ avatarKey: media.key }),
  });
  const isBusy = isUploading || isPending;
  const removeAction = {
    label: 'Remove photo',
    icon: Trash,
    destructive: true,
    onPress: () => updateProfile({ avatarKey: '' }),
  };

  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isBusy}
      className="items-center gap-2 self-center py-1 active:opacity-70"
      onPress={() => chooseImage({ title: 'Profile photo', extraActions: avatarUrl ? [removeAction] : [] })}
    >
      <View aria-hidden>
        {avatarUrl ? (
          <Avatar name={displayName} url={avatarUrl} size={AVATAR_SIZE} />
        ) : (
          <IconBadge icon={UserRound} size={AVATAR_SIZE} />
        )}
        <View className="absolute -bottom-0.5 -right-0.5 size-10 items-center justify-center rounded-full border-[3px] border-background bg-accent">
          {isBusy ? <Spinner color="on-accent" /> : <Icon icon={Camera} size={18} color="on-accent" />}
        </View>
      </View>
      <Text variant="smallStrong" color="primary">
        {avatarUrl ? 'Change photo' : 'Add a photo (optional)'}
      </Text>
    </Pressable>
  );
}
