import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError, Text } from '@/components/ui';

/** A form field of wrapping chips, with its label and error. */
export function ChipField({
  label,
  error,
  children,
}: {
  label: string;
  error?: string;
  children: ReactNode;
}) {
  return (
    <View role="group" aria-label={label} className="gap-0.5">
      <Text variant="smallStrong">{label}</Text>
      <FieldError message={error} />
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}
