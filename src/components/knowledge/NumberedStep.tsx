import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

/** One instruction beside its number. */
export function NumberedStep({ number, children }: { number: number; children: ReactNode }) {
  return (
    <View accessible className="flex-row items-start gap-3">
      <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-primary-soft">
        <Text variant="bodyStrong" color="primary">
          {number}
        </Text>
      </View>
      <View className="flex-1 gap-1 pt-1">{children}</View>
    </View>
  );
}
