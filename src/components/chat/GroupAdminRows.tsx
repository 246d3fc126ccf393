import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';

import { SubmitButton } from '@/components/auth/SubmitButton';
import { FormTextField, ListRow, Sheet, Spinner } from '@/components/ui';
import { MAX_GROUP_MEMBER_COUNT, MAX_GROUP_NAME_CHARACTERS } from '@/constants/chat';
import type { Chat } from '@/dtos';
import { useImageUpload } from '@/hooks/media/use-image-upload';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRequestForm } from '@/hooks/use-request-form';
import { useChatMutation } from '@/queries/chat/use-chat-mutation';
import { updateGroup } from '@/services/chat.service';
import { showErrorToast } from '@/services/error-toast';
import { groupNameSchema } from '@/utils/chat/group-schema';

function RenameForm({ chat, onSaved }: { chat: Chat; onSaved: () => void }) {
  const { mutateAsync: saveGroup } = useChatMutation(chat.id, updateGroup);
  const request = useRequestForm({
    schema: groupNameSchema,
    defaultValues: { name: chat.name },
    onSubmit: (values) => saveGroup(values).then(onSaved),
  });

  return (
    <>
      <FormTextField
        control={request.form.control}
        name="name"
        label="Group name"
        characterLimit={MAX_GROUP_NAME_CHARACTERS}
        enterKeyHint="done"
        onSubmitEditing={request.submitForm}
      />
      <SubmitButton label="Save" request={request} />
    </>
  );
}

function PictureRow({ chat }: { chat: Chat }) {
  const { mutate: saveGroup, isPending } = useChatMutation(chat.id, updateGroup);
  const savePicture = (imageKey: string) => saveGroup({ imageKey }, { onError: showErrorToast });
  const { chooseImage, isUploading } = useImageUpload({
    isSquare: true,
    onUploaded: ({ key }) => savePicture(key),
  });
  const isBusy = isUploading || isPending;
  const removeAction = {
    label: 'Remove picture',
    icon: Trash,
    destructive: true,
    onPress: () => savePicture(''),
  };

  return (
    <ListRow
      icon={Camera}
      title={chat.imageUrl ? 'Change picture' : 'Add a picture'}
      disabled={isBusy}
      trailing={isBusy ? <Spinner /> : undefined}
      onPress={() =>
        chooseImage({ title: 'Group picture', extraActions: chat.imageUrl ? [removeAction] : [] })
      }
    />
  );
}

/** The rows with which a group's admin renames it, changes its picture and adds buddies. */
export function GroupAdminRows({ chat }: { chat: Chat }) {
  const navigation = useAppNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const closeSheet = () => setIsRenaming(false);

  return (
    <>
      {chat.memberCount < MAX_GROUP_MEMBER_COUNT && (
        <ListRow
          icon={UserRoundPlus}
          title="Add buddies"
          onPress={() => navigation.navigate('AddGroupMembers', { chatId: chat.id })}
        />
      )}
      <ListRow icon={Pencil} title="Rename" onPress={() => setIsRenaming(true)} />
      <PictureRow chat={chat} />
      <Sheet visible={isRenaming} title="Rename group" onClose={closeSheet}>
        <RenameForm chat={chat} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
