import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { View } from 'react-native';

import { NotificationBell } from '@/components/notification/NotificationBell';
import { IconButton, Wordmark } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** The bar above the feeds. */
export function HomeHeader() {
  const navigation = useAppNavigation();
  return (
    <View className="h-[60px] flex-row items-center justify-between px-4">
      <Wordmark />
      <View className="flex-row gap-2">
        <IconButton
          icon={UserRoundSearch}
          label="Find people"
          onPress={() => navigation.navigate('FindPeople')}
        />
        <IconButton icon={NotebookPen} label="Journal" onPress={() => navigation.navigate('Journal')} />
        <NotificationBell />
      </View>
    </View>
  );
}
