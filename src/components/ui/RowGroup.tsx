import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme';

import { Card } from './Card';
import { Text } from './Text';

interface RowGroupProps {
  title?: string;
  className?: string;
  children: ReactNode;
}

/** A card of rows under an optional title. */
export function RowGroup({ title, className, children }: RowGroupProps) {
  return (
    <View className={mergeClasses('gap-3', className)}>
      {!!title && (
        <Text role="heading" variant="bodyStrong" className="mt-1">
          {title}
        </Text>
      )}
      <Card className="py-1.5">{children}</Card>
    </View>
  );
}
