import DateTimePicker from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { useThemeColors, useThemeScheme } from '@/theme';

export interface DatePickerProps {
  value: Date;
  maximumDate: Date;
  onChange: (date: Date) => void;
  onDismiss: () => void;
}

/** A calendar that is open for as long as it is mounted. Unmount it in `onChange` and `onDismiss`. */
export type DatePicker = ComponentType<DatePickerProps>;

/** The system's calendar: inline on iOS, and a dialog on Android. */
export function NativeDatePicker({ onChange, ...props }: DatePickerProps) {
  const colorScheme = useThemeScheme();
  const colors = useThemeColors();
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant={colorScheme}
      accentColor={colors.primary}
      onValueChange={(_event, date) => onChange(date)}
      {...props}
    />
  );
}
