import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';

import { IconButton, Tag, UserRow } from '@/components/ui';
import type { ChatMember } from '@/dtos';
import { runConfirmedAction } from '@/hooks/run-confirmed-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useChatMutation } from '@/queries/chat/use-chat-mutation';
import { removeGroupMember, transferGroupAdmin } from '@/services/chat.service';
import { showActionSheet } from '@/stores/action-sheet.store';

interface GroupMemberRowProps {
  chatId: string;
  member: ChatMember;
  canManage: boolean;
}

/** A group's member, whom its admin can remove or hand the role to. */
export function GroupMemberRow({ chatId, member: { user, isAdmin }, canManage }: GroupMemberRowProps) {
  const navigation = useAppNavigation();
  const { mutateAsync: transferAdmin } = useChatMutation(chatId, transferGroupAdmin);
  const { mutateAsync: removeMember } = useChatMutation(chatId, removeGroupMember);
  const name = user.displayName;

  const confirmTransfer = () =>
    runConfirmedAction({
      title: `Make ${name} the admin?`,
      message: 'You’ll stay in the group, but only they can rename it and choose its members.',
      confirmLabel: 'Hand over',
      successMessage: `${name} is now the admin`,
      action: () => transferAdmin(user.id),
    });

  const confirmRemoval = () =>
    runConfirmedAction({
      title: `Remove ${name}?`,
      message: 'They won’t see this group or its messages any more.',
      confirmLabel: 'Remove',
      successMessage: `${name} was removed`,
      action: () => removeMember(user.id),
    });

  const showOptions = () =>
    showActionSheet({
      title: name,
      actions: [
        { label: 'Make admin', icon: Crown, onPress: confirmTransfer },
        { label: 'Remove from group', icon: UserRoundMinus, destructive: true, onPress: confirmRemoval },
      ],
    });

  return (
    <UserRow
      user={user}
      className="py-1.5"
      onPress={() => navigation.push('Profile', { handle: user.handle })}
      trailing={
        <>
          {isAdmin && <Tag label="Admin" />}
          {canManage && (
            <IconButton
              variant="plain"
              icon={Ellipsis}
              label={`Options for ${name}`}
              className="-mr-2"
              onPress={showOptions}
            />
          )}
        </>
      }
    />
  );
}
