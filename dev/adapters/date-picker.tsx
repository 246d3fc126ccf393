import { parseISO } from 'date-fns/parseISO';

import type { DatePickerProps } from '@/adapters/date-picker';
import { fontFamilies, radii, useThemeColors, useThemeScheme } from '@/theme';
import { getCalendarDate } from '@/utils/journal/period';

// Keeps a year that is still being typed, such as 0020, from being valid.
const MIN_DATE = '1900-01-01';

/** Stands in for the system's calendar with the browser's date input. */
export function BrowserDatePicker({ value, maximumDate, onChange }: DatePickerProps) {
  const colorScheme = useThemeScheme();
  const colors = useThemeColors();
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={getCalendarDate(value)}
      min={MIN_DATE}
      max={getCalendarDate(maximumDate)}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) onChange(parseISO(target.value));
      }}
      style={{
        colorScheme,
        padding: 14,
        border: `1px solid ${colors.border}`,
        borderRadius: radii.field,
        background: colors.surface,
        fontFamily: fontFamilies.regular,
      }}
    />
  );
}
