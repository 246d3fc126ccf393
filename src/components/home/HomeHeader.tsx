import { View } from 'react-native';

import { NotificationBell } from '@/components/notification/NotificationBell';
import { Wordmark } from '@/components/ui';

/** The bar above the feeds. */
export function HomeHeader() {
  return (
    <View className="h-[60px] flex-row items-center justify-between px-4">
      <Wordmark />
      <View className="flex-row gap-2">
        <NotificationBell />
      </View>
    </View>
  );
}
