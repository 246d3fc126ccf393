import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface ChipFieldProps {
  label: string;
  role?: 'group' | 'radiogroup';
  error?: string;
  children: ReactNode;
}

/** A form field of wrapping chips, with its label and error. */
export function ChipField({ label, role = 'group', error, children }: ChipFieldProps) {
  return (
    <View className="gap-0.5">
      <Text variant="smallStrong">{label}</Text>
      <FieldError message={error} />
      <View role={role} aria-label={label} className="flex-row flex-wrap gap-x-2">
        {children}
      </View>
    </View>
  );
}
