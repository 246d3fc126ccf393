import type { NotificationLink } from '@/dtos';
import { openContent, type RouteOpener } from '@/hooks/navigation/open-content';

/** Opens the screen that a notification or a push leads to. */
export function openNotificationLink(navigation: RouteOpener, { kind, id }: NotificationLink): void {
  switch (kind) {
    case 'chat':
      return navigation.navigate('Chat', { chatId: id });
    case 'buddyRequest':
      return navigation.navigate('Buddies', { list: 'incoming' });
    // A profile opens by handle, which a push must not carry. The list names the member and leads on.
    case 'profile':
      return navigation.navigate('Notifications');
    case 'moderationNotice':
      return navigation.navigate('ModerationNotice', { noticeId: id });
    case 'ownWork':
      return navigation.navigate('MyWriting');
    default:
      return openContent(navigation, { kind, id });
  }
}
