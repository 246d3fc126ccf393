import type { Chat, UserSummary } from '@/dtos';
import { pluralise } from '@/utils/format';

/** A chat, or a buddy with no chat yet, in the share sheet. */
export interface ShareTarget extends Pick<Chat, 'type' | 'name' | 'imageUrl'> {
  /** A group's id, or the other member's, so that a buddy and the chat with them are one target. */
  id: string;
  chatId?: string;
}

/** Lists `chats`, then the `buddies` who have no direct chat among them. */
export function buildShareTargets(chats: Chat[], buddies: UserSummary[]): ShareTarget[] {
  const chatTargets = chats.map(({ id, type, name, imageUrl, otherMembers }) => ({
    id: type === 'direct' ? otherMembers[0].id : id,
    chatId: id,
    type,
    name,
    imageUrl,
  }));
  const buddyTargets = buddies
    .filter((buddy) => !chatTargets.some((target) => target.id === buddy.id))
    .map(({ id, displayName, avatarUrl }): ShareTarget => ({
      id,
      type: 'direct',
      name: displayName,
      imageUrl: avatarUrl,
    }));
  return [...chatTargets, ...buddyTargets];
}

/** Names where a share goes: "3 chats", "your story", "1 chat and your story". */
export function formatShareDestination(chatCount: number, includesStory: boolean): string {
  const destinations = [chatCount > 0 && pluralise(chatCount, 'chat'), includesStory && 'your story'];
  return destinations.filter(Boolean).join(' and ');
}
