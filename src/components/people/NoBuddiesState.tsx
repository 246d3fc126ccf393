import ScanLine from 'lucide-react-native/icons/scan-line';
import UsersRound from 'lucide-react-native/icons/users-round';

import { EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useShareInviteLink } from '@/queries/invite/use-invite';

/** An empty state that offers the two ways to add a buddy: scanning a code and sharing the invite link. */
export function NoBuddiesState({ title, message }: { title: string; message: string }) {
  const navigation = useAppNavigation();
  const { shareInviteLink } = useShareInviteLink();

  return (
    <EmptyState
      icon={UsersRound}
      title={title}
      message={message}
      action={{ label: 'Scan a code', icon: ScanLine, onPress: () => navigation.navigate('Scanner') }}
      secondaryAction={{ label: 'Share invite link', onPress: shareInviteLink }}
    />
  );
}
