import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { Card, FieldError, Text } from '@/components/ui';
import { MOOD_LABELS, MOODS } from '@/constants/journal';
import type { EntryFormControl } from '@/hooks/journal/use-entry-editor';
import { mergeClasses } from '@/theme';

import { MoodFace } from './MoodFace';

/** Chooses one of the five moods. */
export function EntryMoodField({ control }: { control: EntryFormControl }) {
  const { field, fieldState } = useController({ control, name: 'mood' });

  return (
    <Card className="gap-2">
      <Text variant="bodyStrong">How did you feel?</Text>
      <View role="radiogroup" aria-label="Mood" className="-mx-2 flex-row">
        {MOODS.map((mood) => {
          const isSelected = mood === field.value;
          return (
            <Pressable
              key={mood}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(mood)}
              className="flex-1 items-center gap-1 active:opacity-60"
            >
              <View
                className={mergeClasses(
                  'rounded-full border-2 p-0.5',
                  isSelected ? 'border-primary' : 'border-surface',
                )}
              >
                <MoodFace mood={mood} />
              </View>
              <Text
                variant="caption"
                color={isSelected ? 'foreground' : 'foreground-muted'}
                className={isSelected ? 'font-bold' : undefined}
              >
                {MOOD_LABELS[mood]}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <FieldError message={fieldState.error?.message} />
    </Card>
  );
}
