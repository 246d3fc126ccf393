import { useQueryClient } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';

import type { Chat } from '@/dtos';
import { createBlockAction } from '@/hooks/common-sheet-actions';
import { useBlockMember } from '@/hooks/people/use-block-member';
import { runConfirmedAction } from '@/hooks/run-confirmed-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { refreshQueries, removeCachedChat } from '@/queries/chat/chat-cache';
import { chatKeys } from '@/queries/chat/chat-keys';
import { useChatMutation } from '@/queries/chat/use-chat-mutation';
import { declineChatRequest, removeGroupMember, setChatMuted } from '@/services/chat.service';
import { showErrorToast } from '@/services/error-toast';
import { showActionSheet, type SheetAction } from '@/stores/action-sheet.store';
import { getMe } from '@/stores/session.store';

/** Returns what a member can do with a whole chat, from its row, its header or its details. */
export function useChatActions(chat: Chat) {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const blockMember = useBlockMember();
  const { mutate: sendMuted } = useChatMutation(chat.id, setChatMuted);
  const setMuted = (isMuted: boolean) => sendMuted(isMuted, { onError: showErrorToast });

  function openDetails() {
    if (chat.type === 'group') navigation.navigate('GroupDetails', { chatId: chat.id });
    else navigation.push('Profile', { handle: chat.otherMembers[0].handle });
  }

  function removeChat() {
    removeCachedChat(queryClient, chat.id);
    void refreshQueries(queryClient, chatKeys.overview);
  }

  const leaveGroup = () =>
    runConfirmedAction({
      title: `Leave ${chat.name}?`,
      message: 'You won’t see its messages any more. Only its admin can add you again.',
      confirmLabel: 'Leave',
      successMessage: 'You left the group',
      async action() {
        await removeGroupMember(chat.id, getMe().id);
        navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true });
        removeChat();
      },
    });

  const declineRequest = () =>
    runConfirmedAction({
      title: 'Decline this request?',
      message: `The chat will disappear. We won’t tell ${chat.name}.`,
      confirmLabel: 'Decline',
      successMessage: 'Request declined',
      async action() {
        await declineChatRequest(chat.id);
        navigation.goBack();
        removeChat();
      },
    });

  function listOptions(): SheetAction[] {
    const muteAction = {
      label: chat.muted ? 'Unmute' : 'Mute',
      icon: chat.muted ? Bell : BellOff,
      onPress: () => setMuted(!chat.muted),
    };
    if (chat.type === 'direct') {
      const profileAction = { label: 'View profile', icon: UserRound, onPress: openDetails };
      return [profileAction, muteAction, createBlockAction(chat.otherMembers[0], blockMember)];
    }
    return [
      { label: 'Group details', icon: UsersRound, onPress: openDetails },
      muteAction,
      { label: 'Leave group', icon: LogOut, destructive: true, onPress: leaveGroup },
    ];
  }

  const showOptions = () => showActionSheet({ title: chat.name, actions: listOptions() });
  return { openDetails, setMuted, leaveGroup, declineRequest, showOptions };
}
