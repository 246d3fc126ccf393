import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { OutboxItemCard } from '@/components/outbox/OutboxItemCard';
import { EmptyState, Notice } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';
import { useAllOutboxItems, useIsOutboxDelayed } from '@/outbox/use-outbox';

/** Lists the writes that are waiting or have failed. */
export function OutboxScreen() {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isDelayed = useIsOutboxDelayed();
  const items = useAllOutboxItems();

  return (
    <ScrollScreen header={<ScreenHeader title="Outbox" />}>
      {!isOnline && items.length > 0 && (
        <Notice
          tone="accent"
          icon={CloudOff}
          title="You’re offline."
          message="We’ll send what’s waiting as soon as you’re back."
        />
      )}
      {isOnline && isDelayed && (
        <Notice
          tone="accent"
          icon={CloudAlert}
          title="Sending is delayed."
          message="Nothing is lost, and we’ll keep trying."
        />
      )}
      {items.map((item) => (
        <OutboxItemCard key={item.id} item={item} />
      ))}
      {items.length === 0 && (
        <EmptyState
          icon={CloudCheck}
          title="Nothing is waiting"
          message="Whatever you send without a connection waits here until you’re back online."
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      )}
    </ScrollScreen>
  );
}
