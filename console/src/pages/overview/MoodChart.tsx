import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { ChartColumn } from 'lucide-react';
import { useState } from 'react';

import { MOOD_LABELS, MOODS, type Mood } from '@/constants/journal';
import type { MoodWeek } from '@/dtos';
import { moodColors } from '@/theme/tokens';
import { formatCount } from '@/utils/format';
import { Table, type Column } from '@console/components/table/Table';
import { Button } from '@console/components/ui/Button';
import { Card } from '@console/components/ui/Card';
import { EmptyState } from '@console/components/ui/States';
import { Hint } from '@console/components/ui/Text';
import { formatDate } from '@console/utils/format';

const MAX_BAR_HEIGHT = 240;

function getEntryCount(week: MoodWeek, mood: Mood): number | undefined {
  return week.totals.find((total) => total.mood === mood)?.entryCount;
}

function sumEntries(week: MoodWeek): number {
  return week.totals.reduce((sum, { entryCount = 0 }) => sum + entryCount, 0);
}

const columns: Column<MoodWeek>[] = [
  { header: 'Week of', className: 'w-36', renderCell: (week) => formatDate(week.weekStart) },
  ...MOODS.map((mood) => ({
    header: MOOD_LABELS[mood],
    renderCell: (week: MoodWeek) => getEntryCount(week, mood) ?? '–',
  })),
];

function WeekBar({ week, maxEntryCount }: { week: MoodWeek; maxEntryCount: number }) {
  const weekStart = parseISO(week.weekStart);
  return (
    <div className="flex min-w-0 flex-1 flex-col items-center gap-1.5 text-caption">
      <span className="font-semibold">{sumEntries(week) > 0 ? formatCount(sumEntries(week)) : '–'}</span>
      <div className="flex min-h-1.5 w-full max-w-10 flex-col-reverse overflow-hidden rounded-xl bg-surface-muted">
        {MOODS.map((mood) => {
          const entryCount = getEntryCount(week, mood) ?? 0;
          return (
            <div
              key={mood}
              title={`${MOOD_LABELS[mood]}: ${entryCount}`}
              style={{
                height: (entryCount / maxEntryCount) * MAX_BAR_HEIGHT,
                backgroundColor: moodColors[mood],
              }}
            />
          );
        })}
      </div>
      <span className="text-center text-foreground-muted">
        {format(weekStart, 'd')}
        <br />
        {format(weekStart, 'MMM')}
      </span>
    </div>
  );
}

function StackedBars({ weeks }: { weeks: MoodWeek[] }) {
  const maxEntryCount = Math.max(...weeks.map(sumEntries));
  return (
    <>
      <div role="img" aria-label="Journal entries per week, by mood" className="flex items-end gap-2">
        {weeks.map((week) => (
          <WeekBar key={week.weekStart} week={week} maxEntryCount={maxEntryCount} />
        ))}
      </div>
      <ul className="flex flex-wrap justify-center gap-4 font-medium text-caption">
        {MOODS.map((mood) => (
          <li key={mood} className="flex items-center gap-1.5">
            <span className="size-2.5 rounded-full" style={{ backgroundColor: moodColors[mood] }} />
            {MOOD_LABELS[mood]}
          </li>
        ))}
      </ul>
    </>
  );
}

/** The anonymous mood totals as stacked bars, or as a table. */
export function MoodChart({ weeks }: { weeks: MoodWeek[] }) {
  const [isTable, setIsTable] = useState(false);

  if (weeks.every((week) => sumEntries(week) === 0)) {
    return (
      <Card title="Weekly mood">
        <EmptyState
          icon={ChartColumn}
          title="No totals yet"
          message="A week appears once at least five members have shared the same mood."
        />
      </Card>
    );
  }
  return (
    <Card
      title="Weekly mood"
      trailing={
        <Button
          compact
          variant="secondary"
          label={isTable ? 'Show chart' : 'Show numbers'}
          onClick={() => setIsTable(!isTable)}
        />
      }
    >
      <Hint>
        Anonymous journal entries of members who agreed to be counted. Totals from fewer than five members are
        left out.
      </Hint>
      {isTable ? (
        <Table label="Entries by mood" columns={columns} rows={weeks} getRowKey={(week) => week.weekStart} />
      ) : (
        <StackedBars weeks={weeks} />
      )}
    </Card>
  );
}
