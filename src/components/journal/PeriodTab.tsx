import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import { EmptyState, IconButton, Text } from '@/components/ui';
import { useToday } from '@/hooks/journal/use-today';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Entry } from '@/utils/journal/entry';
import {
  formatPeriod,
  getPeriod,
  isInPeriod,
  shiftDate,
  type Period,
  type PeriodKind,
} from '@/utils/journal/period';
import { summariseEntries } from '@/utils/journal/summary';

import { EntryList } from './EntryList';
import { MoodCalendar } from './MoodCalendar';
import { FigureCards, TopTagsCard } from './SummaryCards';
import { WeekChart } from './WeekChart';

interface PeriodStepperProps {
  period: Period;
  title: string;
  hasNext: boolean;
  onChange: (period: Period) => void;
}

function PeriodStepper({
  period: { kind, firstDate, lastDate },
  title,
  hasNext,
  onChange,
}: PeriodStepperProps) {
  useAnnouncement(title);

  return (
    <View className="-mx-2.5 -mb-2 flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${kind}`}
        variant="plain"
        onPress={() => onChange(getPeriod(kind, shiftDate(firstDate, -1)))}
      />
      <Text role="heading" variant="bodyStrong" className="flex-1 text-center">
        {title}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={`Next ${kind}`}
        variant="plain"
        disabled={!hasNext}
        onPress={() => onChange(getPeriod(kind, shiftDate(lastDate, 1)))}
      />
    </View>
  );
}

/** The summary and the entries of one week or month at a time. */
export function PeriodTab({ kind, entries }: { kind: PeriodKind; entries: Entry[] }) {
  const today = useToday();
  const [period, setPeriod] = useState(() => getPeriod(kind, today));
  const [chosenDate, setChosenDate] = useState<string>();
  const periodEntries = entries.filter((entry) => isInPeriod(entry.date, period));
  const dayEntries = periodEntries.filter((entry) => entry.date === chosenDate);
  const selectedDate = dayEntries.at(0)?.date;
  const { entryCount, meanMood, topTags } = summariseEntries(periodEntries);
  // An entry that was written further east can be dated after today.
  const hasNext = period.lastDate < today || entries.some((entry) => entry.date > period.lastDate);
  const chartProps = { period, today, entries: periodEntries };

  return (
    <EntryList
      entries={selectedDate ? dayEntries : periodEntries}
      header={
        <>
          <PeriodStepper
            period={period}
            title={formatPeriod(period, today)}
            hasNext={hasNext}
            onChange={setPeriod}
          />
          <FigureCards entryCount={entryCount} meanMood={meanMood} />
          {entryCount > 0 && kind === 'week' && <WeekChart {...chartProps} />}
          {entryCount > 0 && kind === 'month' && (
            <MoodCalendar {...chartProps} selectedDate={selectedDate} onSelectDate={setChosenDate} />
          )}
          {topTags.length > 0 && !selectedDate && <TopTagsCard topTags={topTags} entryCount={entryCount} />}
        </>
      }
      empty={
        <EmptyState
          icon={CalendarDays}
          title={`No entries this ${kind}`}
          message="You can fill in earlier days, too."
          className="py-6"
        />
      }
    />
  );
}
