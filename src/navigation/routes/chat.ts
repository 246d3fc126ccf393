import { AddGroupMembersScreen } from '@/screens/chat/AddGroupMembersScreen';
import { ChatRequestsScreen } from '@/screens/chat/ChatRequestsScreen';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { GroupDetailsScreen } from '@/screens/chat/GroupDetailsScreen';
import { NewChatScreen } from '@/screens/chat/NewChatScreen';
import { NewGroupScreen } from '@/screens/chat/NewGroupScreen';

/** The routes of direct and group chats. */
export const chatRoutes = {
  Chat: { screen: ChatScreen, linking: 'chats/:chatId' },
  ChatRequests: { screen: ChatRequestsScreen, linking: 'chats/requests' },
  NewChat: { screen: NewChatScreen, linking: 'chats/new' },
  NewGroup: { screen: NewGroupScreen, linking: 'chats/new-group' },
  GroupDetails: { screen: GroupDetailsScreen },
  AddGroupMembers: { screen: AddGroupMembersScreen },
};
