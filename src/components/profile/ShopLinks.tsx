import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';

import { ListRow, RowGroup } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMe } from '@/stores/session.store';

import type { ProfileContent } from './profile-props';

/** Links to a brand's shop pins, and offers a brand without one to add it. */
export function ShopLinks({ profile: { user, shops } }: { profile: ProfileContent }) {
  const navigation = useAppNavigation();
  const isOwnProfile = useMe().id === user.id;
  if (!shops || (shops.length === 0 && !isOwnProfile)) return null;

  return (
    <RowGroup>
      {shops.map(({ id, name, city }) => (
        <ListRow
          key={id}
          icon={MapPin}
          title={name}
          value={city}
          onPress={() => navigation.push('Spot', { spotId: id })}
        />
      ))}
      {shops.length === 0 && (
        <ListRow
          icon={MapPinPlus}
          title="Put your shop on the map"
          onPress={() => navigation.navigate('NewSpot')}
        />
      )}
    </RowGroup>
  );
}
