import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';
import { MOOD_LABELS, MOODS } from '@/constants/journal';
import { mergeClasses, moodColors } from '@/theme';
import type { Entry } from '@/utils/journal/entry';
import { formatDate, isInPeriod, listDates, listWeeks, type Period } from '@/utils/journal/period';
import { getDayMood } from '@/utils/journal/summary';

import { describeDay } from './describe-day';
import { MoodFace } from './MoodFace';
import { ChartCard } from './SummaryCards';

interface DayCellProps {
  date: string;
  mood?: number;
  today: string;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ date, mood, today, isSelected, onPress }: DayCellProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={describeDay(date, mood)}
      aria-checked={isSelected}
      disabled={mood === undefined}
      onPress={onPress}
      className={mergeClasses(
        'flex-1 items-center rounded-xl py-[5px] active:opacity-60',
        isSelected && 'bg-primary-soft',
      )}
    >
      {mood === undefined ? (
        <View
          className={mergeClasses(
            'h-[30px] w-[30px] rounded-full',
            date > today ? 'border border-surface-muted' : 'bg-surface-muted',
          )}
        />
      ) : (
        <MoodFace mood={mood} size={30} />
      )}
      <Text
        variant="caption"
        color={date === today ? 'accent' : 'foreground-muted'}
        className={date === today ? 'font-bold' : undefined}
      >
        {formatDate(date, 'd')}
      </Text>
    </Pressable>
  );
}

function MoodLegend() {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-2.5 gap-y-1">
      {MOODS.map((mood) => (
        <View key={mood} className="flex-row items-center gap-1">
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: moodColors[mood] }} />
          <Text variant="caption" color="foreground-muted">
            {MOOD_LABELS[mood]}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface MoodCalendarProps {
  period: Period;
  entries: Entry[];
  today: string;
  selectedDate?: string;
  onSelectDate: (date: string | undefined) => void;
}

/** A month with the face of each day's mean mood. Pressing a day selects it, and pressing it again clears it. */
export function MoodCalendar({ period, entries, today, selectedDate, onSelectDate }: MoodCalendarProps) {
  const weeks = listWeeks(period).map(listDates);
  const renderCell = (date: string) =>
    isInPeriod(date, period) ? (
      <DayCell
        key={date}
        date={date}
        mood={getDayMood(entries, date)}
        today={today}
        isSelected={date === selectedDate}
        onPress={() => onSelectDate(date === selectedDate ? undefined : date)}
      />
    ) : (
      <View key={date} className="flex-1" />
    );

  return (
    <ChartCard title="Mood calendar">
      <View className="-mx-2">
        <View aria-hidden className="mb-1 flex-row">
          {weeks[0].map((date) => (
            <Text key={date} variant="caption" color="foreground-muted" className="flex-1 text-center">
              {formatDate(date, 'EEEEE')}
            </Text>
          ))}
        </View>
        {weeks.map((dates) => (
          <View key={dates[0]} className="flex-row">
            {dates.map(renderCell)}
          </View>
        ))}
      </View>
      <MoodLegend />
    </ChartCard>
  );
}
