import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { getAdapters } from '@/adapters';
import { Chip } from '@/components/ui';
import type { EntryFormControl } from '@/hooks/journal/use-entry-editor';
import { useToday } from '@/hooks/journal/use-today';
import { formatDate, formatEntryDate, getCalendarDate, shiftDate } from '@/utils/journal/period';

/** Chooses today, yesterday, or an earlier day from the calendar. */
export function EntryDateField({ control }: { control: EntryFormControl }) {
  const { DatePicker } = getAdapters();
  const { value, onChange } = useController({ control, name: 'date' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = useToday();
  const recentDates = [today, shiftDate(today, -1)];
  const isRecent = recentDates.includes(value);

  const selectDate = (date: string) => {
    setIsPickerOpen(false);
    onChange(date);
  };
  const togglePicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  };

  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Date" className="flex-row flex-wrap gap-x-2">
        {recentDates.map((date) => (
          <Chip
            key={date}
            role="radio"
            label={formatEntryDate(date, today)}
            selected={date === value}
            onPress={() => selectDate(date)}
          />
        ))}
        <Chip
          role="radio"
          icon={CalendarDays}
          label={isRecent ? 'Earlier' : formatDate(value, 'd MMM yyyy')}
          selected={!isRecent}
          accessibilityHint="Opens the calendar"
          onPress={togglePicker}
        />
      </View>
      {isPickerOpen && (
        <DatePicker
          value={parseISO(value)}
          maximumDate={parseISO(today)}
          onChange={(date) => selectDate(getCalendarDate(date))}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
