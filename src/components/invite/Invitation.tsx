import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Avatar, Button, IconBadge, Notice, Text } from '@/components/ui';
import type { BuddyState, InviteSource, Person } from '@/dtos';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRedeemInvite } from '@/queries/invite/use-invite';
import { getErrorMessage } from '@/services/api-error';
import { useMe } from '@/stores/session.store';

const AVATAR_SIZE = 104;
const TRUST_MESSAGE =
  'Buddies see each other’s buddies-only posts, stories and spots. Only add people you trust.';

function describeState(state: BuddyState, name: string) {
  switch (state) {
    case 'none':
      return {
        icon: Plus,
        title: `Become buddies with ${name}?`,
        message: TRUST_MESSAGE,
        actionLabel: 'Send buddy request',
      };
    case 'incoming':
      return {
        icon: Plus,
        title: `${name} has already asked you`,
        message: TRUST_MESSAGE,
        actionLabel: 'Accept buddy request',
      };
    case 'outgoing':
      return { icon: Clock, title: 'Request sent', message: `You’ll be buddies as soon as ${name} accepts.` };
    case 'accepted':
      return {
        icon: Check,
        title: 'You’re buddies',
        message: `Posts by ${name} show up in your Buddies feed.`,
      };
  }
}

interface InvitationProps {
  owner: Person;
  code: string;
  source: InviteSource;
}

/** Shows whose code this is, and sends the buddy request once the member confirms. */
export function Invitation({ owner: { user, relationship }, code, source }: InvitationProps) {
  const navigation = useAppNavigation();
  const me = useMe();
  const redemption = useRedeemInvite(user.id);
  const { icon, title, message, actionLabel } = describeState(relationship.buddy, user.displayName);
  useAnnouncement(title);

  return (
    <>
      <View className="grow items-center justify-center gap-2 px-2 py-6">
        <View className="mb-4 flex-row items-center">
          <Avatar name={me.displayName} url={me.avatarUrl} size={AVATAR_SIZE} />
          <IconBadge icon={icon} tone="accent" size={52} className="z-10 -mx-3 border-4 border-background" />
          <Avatar name={user.displayName} url={user.avatarUrl} size={AVATAR_SIZE} />
        </View>
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text variant="smallStrong" color="primary">
          @{user.handle}
        </Text>
        <Text color="foreground-muted" className="text-center">
          {message}
        </Text>
      </View>
      {redemption.isError && <Notice tone="danger" message={getErrorMessage(redemption.error)} />}
      <View>
        {actionLabel ? (
          <Button
            label={actionLabel}
            loading={redemption.isPending}
            onPress={() => redemption.mutate({ code, source })}
          />
        ) : (
          <Button label="Done" onPress={() => navigation.popToTop()} />
        )}
        <Button
          label="View profile"
          variant="text"
          onPress={() => navigation.push('Profile', { handle: user.handle })}
        />
      </View>
    </>
  );
}
