import Copy from 'lucide-react-native/icons/copy';
import { View } from 'react-native';

import { OutboxStatusTag } from '@/components/outbox/OutboxStatusTag';
import { Card, Tag, Text } from '@/components/ui';
import { MOOD_LABELS } from '@/constants/journal';
import { useToday } from '@/hooks/journal/use-today';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOutboxItems } from '@/outbox/use-outbox';
import { formatDetails, roundMood, type Entry } from '@/utils/journal/entry';
import { formatEntryDate } from '@/utils/journal/period';

import { MoodFace } from './MoodFace';

const PREVIEW_LINE_COUNT = 4;

/** One entry in a list; it opens the editor. */
export function EntryCard({ entry }: { entry: Entry }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const unsentItem = useOutboxItems('journal', ({ entryId }) => entryId === entry.id).at(-1);
  const details = formatDetails(entry);
  const hasTags = entry.tags.length > 0 || !!unsentItem || !!entry.conflictOf;

  return (
    <Card
      className="flex-row gap-3"
      accessibilityHint="Opens the entry"
      onPress={() => navigation.push('EditJournalEntry', { entryId: entry.id })}
    >
      <MoodFace mood={entry.mood} />
      <View className="flex-1 justify-center gap-1">
        <View className="flex-row items-center gap-2">
          <Text variant="bodyStrong" className="flex-1">
            {formatEntryDate(entry.date, today)}
          </Text>
          <Text variant="caption" color="foreground-muted">
            {MOOD_LABELS[roundMood(entry.mood)]}
          </Text>
        </View>
        {!!entry.note && <Text numberOfLines={PREVIEW_LINE_COUNT}>{entry.note}</Text>}
        {!!details && (
          <Text variant="small" color="foreground-muted">
            {details}
          </Text>
        )}
        {hasTags && (
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            {unsentItem && <OutboxStatusTag status={unsentItem.status} />}
            {!!entry.conflictOf && <Tag label="Second version" icon={Copy} tone="accent" />}
            {entry.tags.map((tag) => (
              <Tag key={tag} label={tag} tone="muted" className="max-w-full" />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}
