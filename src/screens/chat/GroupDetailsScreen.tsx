import type { StaticScreenProps } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { View } from 'react-native';

import { ChatAvatar } from '@/components/chat/ChatAvatar';
import { ChatLoader } from '@/components/chat/ChatLoader';
import { GroupAdminRows } from '@/components/chat/GroupAdminRows';
import { GroupMemberRow } from '@/components/chat/GroupMemberRow';
import { HiddenMembersRow } from '@/components/chat/HiddenMembersRow';
import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { RowSkeleton } from '@/components/skeleton';
import { ListRow, OfflineBanner, RowGroup, SwitchRow, Text } from '@/components/ui';
import type { ChatDetail } from '@/dtos';
import { useChatActions } from '@/hooks/chat/use-chat-actions';
import { useMe } from '@/stores/session.store';
import { pluralise } from '@/utils/format';

const TITLE = 'Group details';

function GroupDetails({ detail: { chat, members, hiddenMemberCount } }: { detail: ChatDetail }) {
  const me = useMe();
  const { setMuted, leaveGroup } = useChatActions(chat);
  const isAdmin = members.some((member) => member.user.id === me.id && member.isAdmin);

  return (
    <ScrollScreen header={<ScreenHeader title={TITLE} />}>
      <OfflineBanner />
      <View className="items-center gap-3 py-2">
        <ChatAvatar chat={chat} size={96} />
        <Text role="heading" variant="heading" className="text-center">
          {chat.name}
        </Text>
      </View>
      <RowGroup>
        {isAdmin && <GroupAdminRows chat={chat} />}
        <SwitchRow icon={BellOff} title="Mute" value={chat.muted} onChange={setMuted} />
      </RowGroup>
      <RowGroup title={pluralise(chat.memberCount, 'member')}>
        {members.map((member) => (
          <GroupMemberRow
            key={member.user.id}
            chatId={chat.id}
            member={member}
            canManage={isAdmin && member.user.id !== me.id}
          />
        ))}
        {!!hiddenMemberCount && <HiddenMembersRow chatId={chat.id} memberCount={hiddenMemberCount} />}
      </RowGroup>
      <RowGroup>
        <ListRow destructive icon={LogOut} title="Leave group" trailing={null} onPress={leaveGroup} />
      </RowGroup>
    </ScrollScreen>
  );
}

/** A group's members and settings, with the controls of its admin. */
export function GroupDetailsScreen({ route }: StaticScreenProps<{ chatId: string }>) {
  return (
    <ChatLoader chatId={route.params.chatId} title={TITLE} skeleton={<RowSkeleton className="px-4" />}>
      {(detail) => <GroupDetails detail={detail} />}
    </ChatLoader>
  );
}
