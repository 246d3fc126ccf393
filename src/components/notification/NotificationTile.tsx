import { Pressable, useWindowDimensions, View } from 'react-native';

import { FollowThenHelloButton } from '@/components/chat/HelloButton';
import { Card, RemoteImage, Text } from '@/components/ui';
import type { Notification } from '@/dtos';
import { openNotificationLink } from '@/hooks/notification/open-notification-link';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsMediaCovered } from '@/stores/discreet-mode.store';
import { formatRelativeTime } from '@/utils/format';
import { describeNotification } from '@/utils/notification/notification-text';

import { BuddyRequestActions } from './BuddyRequestActions';
import { NotificationAvatar } from './NotificationAvatar';

// On a narrower screen, or with larger text, a button beside the sentence would leave it one word a line.
const MIN_INLINE_ACTION_WIDTH = 350;
const MAX_COMMENT_LINE_COUNT = 4;

/** One notification, which opens its target and offers the answer that it calls for. */
export function NotificationTile({ notification, isNew }: { notification: Notification; isNew: boolean }) {
  const navigation = useAppNavigation();
  const { kind, link, target } = notification;
  const actor = notification.actors.at(0);
  const thumbnailUrl = useIsMediaCovered(target?.id) ? undefined : target?.preview?.imageUrl;
  const sentenceParts = describeNotification(notification);
  const sentence = sentenceParts.map((part) => part.text).join('');
  const age = formatRelativeTime(notification.createdAt);
  const isAboutComment = link.kind === 'post' && notification.text !== '';

  const { width, fontScale } = useWindowDimensions();
  const followButton = kind === 'follow' && actor && <FollowThenHelloButton person={actor} />;
  const requestButtons = kind === 'buddyRequest' && actor?.relationship.buddy === 'incoming' && (
    <BuddyRequestActions requester={actor} />
  );
  const hasInlineSpace = width / fontScale >= MIN_INLINE_ACTION_WIDTH;
  const footerButtons = requestButtons || (!hasInlineSpace && followButton);

  function openTarget() {
    if (isAboutComment) navigation.navigate('Post', { postId: link.id, startsAtComments: true });
    else if (link.id === actor?.user.id) navigation.navigate('Profile', { handle: actor.user.handle });
    else openNotificationLink(navigation, link);
  }

  return (
    <Card className="p-0">
      <View className="flex-row items-center gap-2.5 pr-3">
        <Pressable
          role="button"
          aria-label={`${isNew ? 'New: ' : ''}${sentence}, ${age}`}
          className="flex-1 flex-row items-center gap-2.5 py-3 pl-3 active:opacity-60"
          onPress={openTarget}
        >
          <NotificationAvatar kind={kind} user={actor?.user} />
          <View className="flex-1 pl-1">
            <Text variant="small" numberOfLines={isAboutComment ? MAX_COMMENT_LINE_COUNT : undefined}>
              {sentenceParts.map(({ text, isStrong }, index) => (
                <Text key={index} variant={isStrong ? 'smallStrong' : 'small'}>
                  {text}
                </Text>
              ))}
            </Text>
            <Text variant="caption" color="foreground-muted">
              {age}
            </Text>
          </View>
          {!!thumbnailUrl && <RemoteImage url={thumbnailUrl} className="h-11 w-11 rounded-media" />}
        </Pressable>
        {hasInlineSpace && followButton}
        {isNew && <View className="h-2 w-2 rounded-full bg-accent" />}
      </View>
      {footerButtons && <View className="flex-row flex-wrap gap-2 pb-3 pl-[70px] pr-3">{footerButtons}</View>}
    </Card>
  );
}
