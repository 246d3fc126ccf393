import { View } from 'react-native';

import { Wordmark } from '@/components/ui';

/** The bar above the feeds. */
export function HomeHeader() {
  return (
    <View className="h-[60px] flex-row items-center justify-between px-4">
      <Wordmark />
    </View>
  );
}
