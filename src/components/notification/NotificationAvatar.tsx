import type { LucideIcon } from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookX from 'lucide-react-native/icons/book-x';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { Avatar, IconBadge, type Tone } from '@/components/ui';
import type { NotificationKind, UserSummary } from '@/dtos';

const KIND_BADGES: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> = {
  like: { icon: Heart, tone: 'accent' },
  storyHeart: { icon: Heart, tone: 'accent' },
  follow: { icon: UserPlus, tone: 'primary' },
  comment: { icon: MessageCircle, tone: 'primary' },
  tag: { icon: AtSign, tone: 'primary' },
  buddyRequest: { icon: Users, tone: 'primary' },
  buddyAccepted: { icon: Users, tone: 'primary' },
  workPublished: { icon: BookCheck, tone: 'primary' },
  workReturned: { icon: PenLine, tone: 'accent' },
  workUnpublished: { icon: BookX, tone: 'accent' },
  moderationNotice: { icon: ShieldAlert, tone: 'accent' },
};

/** The actor's picture with a badge for the kind, or the badge alone for a decision of the staff. */
export function NotificationAvatar({ kind, user }: { kind: NotificationKind; user?: UserSummary }) {
  if (!user) return <IconBadge {...KIND_BADGES[kind]} />;
  return (
    <View>
      <Avatar name={user.displayName} url={user.avatarUrl} />
      <IconBadge
        {...KIND_BADGES[kind]}
        size={26}
        className="absolute -bottom-2.5 -right-2 border-2 border-surface"
      />
    </View>
  );
}
