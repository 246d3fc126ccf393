import Bell from 'lucide-react-native/icons/bell';

import { ListRow, RowGroup } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useConsent } from '@/queries/consent/use-consents';

/** Leads to the push settings. */
export function NotificationsSection() {
  const navigation = useAppNavigation();
  const { data: consent } = useConsent('push');

  return (
    <RowGroup title="Notifications">
      <ListRow
        icon={Bell}
        title="Push notifications"
        value={consent && (consent.granted ? 'On' : 'Off')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </RowGroup>
  );
}
