import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, IconBadge, Text } from '@/components/ui';
import { formatCount, pluralise } from '@/utils/format';
import type { TagCount } from '@/utils/journal/tags';

import { MoodFace } from './MoodFace';

/** A card with a heading above a chart. */
export function ChartCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card className="gap-2">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {children}
    </Card>
  );
}

function FigureCard({ label, value, badge }: { label: string; value?: string; badge: ReactNode }) {
  return (
    <Card
      accessible
      role="img"
      aria-label={`${label}: ${value ?? 'none'}`}
      className="grow flex-row items-center gap-2.5 px-3 min-[375px]:min-w-[48.5%]"
    >
      {badge}
      <View>
        <Text variant="heading">{value ?? '–'}</Text>
        <Text variant="caption" color="foreground-muted">
          {label}
        </Text>
      </View>
    </Card>
  );
}

/** The entry count and the mean mood, side by side where they fit. */
export function FigureCards({ entryCount, meanMood }: { entryCount: number; meanMood?: number }) {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <FigureCard
        label="Entries"
        value={formatCount(entryCount)}
        badge={<IconBadge icon={NotebookPen} size={38} />}
      />
      <FigureCard
        label="Average mood"
        value={meanMood?.toFixed(1)}
        badge={<MoodFace mood={meanMood} size={38} />}
      />
    </View>
  );
}

/** The most used tags, each with its share of `entryCount` as a bar. */
export function TopTagsCard({ topTags, entryCount }: { topTags: TagCount[]; entryCount: number }) {
  return (
    <ChartCard title="Top tags">
      {topTags.map(({ tag, count }) => (
        <View
          key={tag}
          accessible
          role="img"
          aria-label={`${tag}: ${pluralise(count, 'entry', 'entries')}`}
          className="flex-row items-center gap-2.5"
        >
          <Text variant="small" className="w-1/3">
            {tag}
          </Text>
          <View className="h-1.5 flex-1 rounded-full bg-surface-muted">
            <View
              className="h-1.5 rounded-full bg-primary"
              style={{ width: `${(count / entryCount) * 100}%` }}
            />
          </View>
          <Text variant="smallStrong" className="min-w-4 text-right">
            {count}
          </Text>
        </View>
      ))}
    </ChartCard>
  );
}
