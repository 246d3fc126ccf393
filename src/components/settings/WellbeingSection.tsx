import Bell from 'lucide-react-native/icons/bell';
import Sunset from 'lucide-react-native/icons/sunset';

import { ListRow, RowGroup } from '@/components/ui';
import { useBreakProgress } from '@/hooks/break/use-break';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useConsent } from '@/queries/consent/use-consents';

/** Leads to the push settings and to taking a break. */
export function WellbeingSection() {
  const navigation = useAppNavigation();
  const { data: consent } = useConsent('push');
  const breakProgress = useBreakProgress();

  return (
    <RowGroup title="Peace and quiet">
      <ListRow
        icon={Bell}
        title="Push notifications"
        value={consent && (consent.granted ? 'On' : 'Off')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ListRow
        icon={Sunset}
        title="Take a break"
        value={breakProgress ? `Day ${breakProgress.dayNumber} of ${breakProgress.dayCount}` : undefined}
        onPress={() => navigation.navigate('TakeBreak')}
      />
    </RowGroup>
  );
}
