import type { StaticScreenProps } from '@react-navigation/native';

import { BuddyPicker } from '@/components/chat/BuddyPicker';
import { ChatLoader } from '@/components/chat/ChatLoader';
import { KeyboardScreen, ScreenHeader } from '@/components/containers';
import { RowSkeleton } from '@/components/skeleton';
import { Button, Tag } from '@/components/ui';
import { MAX_GROUP_MEMBER_COUNT } from '@/constants/chat';
import type { ChatDetail, UserSummary } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSelection } from '@/hooks/use-selection';
import { useChatMutation } from '@/queries/chat/use-chat-mutation';
import { addGroupMembers } from '@/services/chat.service';
import { showErrorToast } from '@/services/error-toast';
import { pluralise } from '@/utils/format';

const TITLE = 'Add buddies';

function AddMembersForm({ detail: { chat, members } }: { detail: ChatDetail }) {
  const navigation = useAppNavigation();
  const selection = useSelection<UserSummary>(MAX_GROUP_MEMBER_COUNT - chat.memberCount);
  const { mutate: addMembers, isPending } = useChatMutation(chat.id, addGroupMembers);
  const memberIds = selection.items.map(({ id }) => id);
  const countLabel = `${chat.memberCount + memberIds.length} of ${MAX_GROUP_MEMBER_COUNT}`;

  return (
    <KeyboardScreen
      header={<ScreenHeader title={TITLE} actions={<Tag label={countLabel} />} />}
      footer={
        <Button
          label={memberIds.length > 0 ? `Add ${pluralise(memberIds.length, 'buddy', 'buddies')}` : 'Add'}
          disabled={memberIds.length === 0}
          loading={isPending}
          onPress={() =>
            addMembers(memberIds, { onSuccess: () => navigation.goBack(), onError: showErrorToast })
          }
        />
      }
    >
      <BuddyPicker selection={selection} excludedIds={members.map(({ user }) => user.id)} />
    </KeyboardScreen>
  );
}

/** Lets a group's admin add buddies. */
export function AddGroupMembersScreen({ route }: StaticScreenProps<{ chatId: string }>) {
  return (
    <ChatLoader chatId={route.params.chatId} title={TITLE} skeleton={<RowSkeleton className="px-4" />}>
      {(detail) => <AddMembersForm detail={detail} />}
    </ChatLoader>
  );
}
