import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { PagedList, Screen, ScreenHeader } from '@/components/containers';
import { OutboxStatusTag } from '@/components/outbox/OutboxStatusTag';
import { PersonCard } from '@/components/people/PersonCard';
import { Button, EmptyState, ListRow, Notice, RowGroup } from '@/components/ui';
import type { UserSummary } from '@/dtos';
import { useOutboxItems } from '@/outbox/use-outbox';
import { useBlockedMembers, useUnblockMember } from '@/queries/people/use-blocked-members';
import { confirm } from '@/stores/dialog.store';

function BlockedMemberCard({ user }: { user: UserSummary }) {
  const { mutate: unblockMember, isPending } = useUnblockMember();

  async function confirmUnblock() {
    const isConfirmed = await confirm({
      title: `Unblock ${user.displayName}?`,
      message: 'You’ll be able to see each other again. You won’t be buddies or follow each other.',
      confirmLabel: 'Unblock',
    });
    if (isConfirmed) unblockMember(user.id);
  }

  return (
    <PersonCard
      user={user}
      trailing={
        <Button
          compact
          label="Unblock"
          aria-label={`Unblock ${user.displayName}`}
          variant="outline"
          loading={isPending}
          onPress={() => void confirmUnblock()}
        />
      }
    />
  );
}

/** The blocked members, below the blocks that are still waiting to be sent. */
export function BlockedMembersScreen() {
  const query = useBlockedMembers();
  const queuedBlocks = useOutboxItems('block');

  return (
    <Screen>
      <ScreenHeader title="Blocked members" />
      <PagedList
        query={query}
        keyExtractor={({ user }) => user.id}
        header={
          <View className="gap-3 pb-3">
            <Notice
              icon={EyeOff}
              message="You and a blocked member can’t see or contact each other. We don’t tell them."
            />
            {queuedBlocks.map(({ id, payload, status }) => (
              <RowGroup key={id}>
                <ListRow title={`@${payload.handle}`} trailing={<OutboxStatusTag status={status} />} />
              </RowGroup>
            ))}
          </View>
        }
        empty={
          queuedBlocks.length === 0 && (
            <EmptyState
              icon={ShieldCheck}
              title="You haven’t blocked anyone"
              message="If you ever need to, open the menu on their profile or on one of their posts."
            />
          )
        }
        renderItem={({ item: { user } }) => <BlockedMemberCard key={user.id} user={user} />}
      />
    </Screen>
  );
}
