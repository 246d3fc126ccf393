import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { ListRow, RowGroup } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Opens the first-aid guide. */
export function FirstAidCard() {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        destructive
        icon={LifeBuoy}
        title="First aid"
        subtitle="Step by step, even offline"
        onPress={() => navigation.navigate('FirstAid')}
      />
    </RowGroup>
  );
}
