import { View } from 'react-native';

import { Text } from '@/components/ui';
import { moodColors } from '@/theme';
import { roundMood, type Entry } from '@/utils/journal/entry';
import { formatDate, listDates, type Period } from '@/utils/journal/period';
import { getDayMood } from '@/utils/journal/summary';

import { describeDay } from './describe-day';
import { ChartCard } from './SummaryCards';

const BAR_HEIGHT_PER_MOOD = 22;

function DayBar({ date, mood, isToday }: { date: string; mood?: number; isToday: boolean }) {
  return (
    <View accessible role="img" aria-label={describeDay(date, mood)} className="flex-1 items-center gap-1.5">
      {mood === undefined ? (
        <View className="h-1.5 w-[30px] rounded-full bg-surface-muted" />
      ) : (
        <>
          <Text variant="caption" color="foreground-muted">
            {mood}
          </Text>
          <View
            className="w-[30px] rounded-[10px]"
            style={{ height: mood * BAR_HEIGHT_PER_MOOD, backgroundColor: moodColors[roundMood(mood)] }}
          />
        </>
      )}
      <Text
        variant="caption"
        color={isToday ? 'accent' : 'foreground-muted'}
        className={isToday ? 'font-bold' : undefined}
      >
        {formatDate(date, 'EEEEE')}
      </Text>
    </View>
  );
}

/** One bar for the mean mood of each day of a week. */
export function WeekChart({ period, entries, today }: { period: Period; entries: Entry[]; today: string }) {
  return (
    <ChartCard title="Mood by day">
      <View className="-mx-1 min-h-[154px] flex-row items-end">
        {listDates(period).map((date) => (
          <DayBar key={date} date={date} mood={getDayMood(entries, date)} isToday={date === today} />
        ))}
      </View>
    </ChartCard>
  );
}
