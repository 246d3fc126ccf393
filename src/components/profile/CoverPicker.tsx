import Trash from 'lucide-react-native/icons/trash';

import { useImageUpload } from '@/hooks/media/use-image-upload';
import { useUpdateProfile } from '@/queries/profile/use-update-profile';
import { useMe } from '@/stores/session.store';

import { PicturePicker } from './PicturePicker';

/** Shows the own cover, and saves a new one or its removal at once. */
export function CoverPicker() {
  const { coverUrl } = useMe();
  const update = useUpdateProfile();
  const saveCover = (coverKey: string) => update.mutate({ coverKey });
  const { chooseImage, isUploading } = useImageUpload({ onUploaded: ({ key }) => saveCover(key) });
  const removeAction = {
    label: 'Remove cover',
    icon: Trash,
    destructive: true,
    onPress: () => saveCover(''),
  };

  return (
    <PicturePicker
      url={coverUrl}
      noun="cover"
      isBusy={isUploading || update.isPending}
      className="h-36 pb-12"
      onPress={() => chooseImage({ title: 'Cover', extraActions: coverUrl ? [removeAction] : [] })}
    />
  );
}
