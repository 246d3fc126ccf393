import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';

import { PagedList, Screen, ScreenHeader } from '@/components/containers';
import { FILTER_OPTIONS, type NotificationFilter } from '@/components/notification/notification-filters';
import { NotificationsEmptyState } from '@/components/notification/NotificationsEmptyState';
import { NotificationTile } from '@/components/notification/NotificationTile';
import { NotificationListSkeleton } from '@/components/skeleton/NotificationListSkeleton';
import { ChipRow, IconButton, Text } from '@/components/ui';
import { useNotificationRows } from '@/hooks/notification/use-notification-rows';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { NotificationRow } from '@/utils/notification/notification-rows';

const ROW_GAP = 10;

function renderRow({ item: row }: { item: NotificationRow }) {
  if (row.type === 'notification')
    return <NotificationTile notification={row.notification} isNew={row.isNew} />;
  return (
    <Text role="heading" variant="bodyStrong" className="pt-1">
      {row.title}
    </Text>
  );
}

/** What happened around the member, newest first. */
export function NotificationsScreen() {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<NotificationFilter>('all');
  const { query, rows } = useNotificationRows(filter === 'all' ? undefined : filter);

  return (
    <Screen>
      <ScreenHeader
        title="Notifications"
        actions={
          <IconButton
            icon={Settings}
            label="Notification settings"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        }
      />
      <ChipRow options={FILTER_OPTIONS} value={filter} onChange={setFilter} className="pb-1.5" />
      <PagedList
        key={filter}
        query={query}
        items={rows}
        gap={ROW_GAP}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        skeleton={<NotificationListSkeleton />}
        empty={<NotificationsEmptyState filter={filter} onClearFilter={() => setFilter('all')} />}
      />
    </Screen>
  );
}
