import { useIsFocused } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { AvatarStack, Card, CountBadge, Icon, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { flattenPages } from '@/queries/paged';
import { useBuddies } from '@/queries/people/use-people';
import { getFirstName } from '@/utils/chat/chat-text';

const NAMED_REQUESTER_COUNT = 2;

/** Names who is waiting for an answer and opens the requests; renders nothing without any. */
export function BuddyRequestsCard({ pollIntervalMs }: { pollIntervalMs?: number }) {
  const navigation = useAppNavigation();
  const { data, hasNextPage } = useBuddies('incoming', useIsFocused() ? pollIntervalMs : undefined);
  const requesters = flattenPages(data).map(({ user }) => user);
  if (requesters.length === 0) return null;

  const namedRequesters = requesters.slice(0, NAMED_REQUESTER_COUNT);
  const names = namedRequesters.map(({ displayName }) => getFirstName(displayName));

  return (
    <Card
      className="flex-row items-center gap-2.5 py-3"
      onPress={() => navigation.navigate('Buddies', { list: 'incoming' })}
    >
      <AvatarStack users={namedRequesters} />
      <View className="flex-1">
        <Text variant="bodyStrong">Buddy requests</Text>
        <Text variant="small" color="foreground-muted" numberOfLines={1}>
          {requesters.length > names.length ? `${names.join(', ')} and more` : names.join(' and ')}
        </Text>
      </View>
      {!hasNextPage && <CountBadge count={requesters.length} />}
      <Icon icon={ChevronRight} size={18} />
    </Card>
  );
}
