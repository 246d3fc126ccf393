import UsersRound from 'lucide-react-native/icons/users-round';

import { Avatar, IconBadge } from '@/components/ui';
import type { Chat } from '@/dtos';

/** A chat's picture; a group without one shows an icon in place of initials. */
export function ChatAvatar({ chat, size }: { chat: Pick<Chat, 'type' | 'name' | 'imageUrl'>; size: number }) {
  if (chat.type === 'group' && !chat.imageUrl) return <IconBadge icon={UsersRound} size={size} />;
  return <Avatar name={chat.name} url={chat.imageUrl} size={size} />;
}
