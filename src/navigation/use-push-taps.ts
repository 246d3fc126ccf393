import { useEffect } from 'react';
import { z } from 'zod';

import { getAdapters } from '@/adapters';
import type { NotificationLink } from '@/dtos';
import { openNotificationLink } from '@/hooks/notification/open-notification-link';

import { navigationRef } from './navigation-ref';

const linkSchema: z.ZodType<NotificationLink> = z.object({
  kind: z.enum([
    'post',
    'story',
    'article',
    'recipe',
    'spot',
    'product',
    'profile',
    'buddyRequest',
    'chat',
    'ownWork',
    'moderationNotice',
  ]),
  id: z.uuid(),
});

function openPush(data: unknown): void {
  const link = linkSchema.safeParse(data).data;
  // A newer server may send a kind that this version does not know.
  if (link) openNotificationLink(navigationRef, link);
  else navigationRef.navigate('Notifications');
}

/** Opens the screen of each tapped push. A tap that launched the app waits until `canNavigate`. */
export function usePushTaps({ canNavigate }: { canNavigate: boolean }): void {
  useEffect(() => (canNavigate ? getAdapters().push.subscribeToTaps(openPush) : undefined), [canNavigate]);
}
