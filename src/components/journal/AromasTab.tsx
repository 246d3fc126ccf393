import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';
import { AROMAS } from '@/constants/aromas';
import type { AromaSegment } from '@/dtos';
import { aromaColors, mergeClasses } from '@/theme';
import { capitalise } from '@/utils/capitalise';
import { pluralise } from '@/utils/format';
import type { Entry } from '@/utils/journal/entry';
import { getMeanMood } from '@/utils/journal/summary';

import { EntryList } from './EntryList';
import { MoodFace } from './MoodFace';
import { PersonalAromaWheel, type AromaSummary } from './PersonalAromaWheel';
import { ChartCard } from './SummaryCards';

function filterByAroma(entries: Entry[], aroma: AromaSegment): Entry[] {
  return entries.filter((entry) => entry.aromas.includes(aroma));
}

function summariseAroma(entries: Entry[], aroma: AromaSegment): AromaSummary {
  const aromaEntries = filterByAroma(entries, aroma);
  return { aroma, entryCount: aromaEntries.length, meanMood: getMeanMood(aromaEntries) };
}

function AromaRow({
  aroma,
  entryCount,
  meanMood,
  isSelected,
  onPress,
}: AromaSummary & { isSelected: boolean; onPress: () => void }) {
  const countText = pluralise(entryCount, 'entry', 'entries');
  return (
    <Pressable
      role="checkbox"
      aria-label={`${capitalise(aroma)}: ${countText}, average mood ${meanMood?.toFixed(1)}`}
      aria-checked={isSelected}
      accessibilityHint="Lists these entries below"
      onPress={onPress}
      className={mergeClasses(
        '-mx-2 min-h-11 flex-row items-center gap-2.5 rounded-field px-2 active:opacity-60',
        isSelected && 'bg-primary-soft',
      )}
    >
      <View className="h-3 w-3 rounded-full" style={{ backgroundColor: aromaColors[aroma] }} />
      <Text>{capitalise(aroma)}</Text>
      <Text variant="small" color="foreground-muted" className="flex-1">
        {countText}
      </Text>
      <Text variant="bodyStrong">{meanMood?.toFixed(1)}</Text>
      <MoodFace mood={meanMood} size={30} />
    </Pressable>
  );
}

/** The member's own entry count and mean mood for each aroma family. */
export function AromasTab({ entries }: { entries: Entry[] }) {
  const [selectedAroma, setSelectedAroma] = useState<AromaSegment>();
  const summaries = AROMAS.map((aroma) => summariseAroma(entries, aroma));
  const rankedSummaries = summaries
    .filter((summary) => summary.entryCount > 0)
    .sort((first, second) => (second.meanMood ?? 0) - (first.meanMood ?? 0));
  const entryCount = entries.filter((entry) => entry.aromas.length > 0).length;

  return (
    <EntryList
      entries={selectedAroma ? filterByAroma(entries, selectedAroma) : []}
      header={
        <View className="mt-1 gap-3">
          <ChartCard title="Your aroma wheel">
            <Text variant="small" color="foreground-muted" className="-mt-1.5">
              {entryCount > 0
                ? 'The more entries, the longer the petal.'
                : 'Add aromas to an entry’s details, and your wheel starts to grow.'}
            </Text>
            <PersonalAromaWheel summaries={summaries} entryCount={entryCount} />
          </ChartCard>
          {entryCount > 0 && (
            <ChartCard title="Average mood by aroma">
              <View>
                {rankedSummaries.map((summary) => (
                  <AromaRow
                    key={summary.aroma}
                    {...summary}
                    isSelected={summary.aroma === selectedAroma}
                    onPress={() =>
                      setSelectedAroma(summary.aroma === selectedAroma ? undefined : summary.aroma)
                    }
                  />
                ))}
              </View>
            </ChartCard>
          )}
        </View>
      }
    />
  );
}
