import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';

import { ListRow } from '@/components/ui';
import { runConfirmedAction } from '@/hooks/run-confirmed-action';
import { useChatMutation } from '@/queries/chat/use-chat-mutation';
import { removeHiddenGroupMembers } from '@/services/chat.service';
import { pluralise } from '@/utils/format';

/** Lets a group's admin remove the members whom a block or a suspension keeps out of the list. */
export function HiddenMembersRow({ chatId, memberCount }: { chatId: string; memberCount: number }) {
  const { mutateAsync: removeMembers } = useChatMutation(chatId, removeHiddenGroupMembers);
  const label = pluralise(memberCount, 'hidden member');

  const confirmRemoval = () =>
    runConfirmedAction({
      title: `Remove ${label}?`,
      message: 'They won’t see this group or its messages any more.',
      confirmLabel: 'Remove',
      successMessage: `Removed ${label}`,
      action: () => removeMembers(),
    });

  return (
    <ListRow
      destructive
      icon={UserRoundMinus}
      title={`Remove ${label}`}
      subtitle="Blocked or unavailable"
      trailing={null}
      onPress={confirmRemoval}
    />
  );
}
