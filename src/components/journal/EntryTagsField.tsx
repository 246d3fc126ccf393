import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, IconButton, TextField } from '@/components/ui';
import type { EntryFormControl } from '@/hooks/journal/use-entry-editor';
import { useJournalState } from '@/queries/journal/use-journal';
import { addTags, countTags, suggestTags } from '@/utils/journal/tags';
import { toggleItem } from '@/utils/toggle-item';

/** Chooses tags from suggestions, or takes new ones that end with a comma or the return key. */
export function EntryTagsField({ control }: { control: EntryFormControl }) {
  const { value: tags, onChange: setTags } = useController({ control, name: 'tags' }).field;
  const { field, fieldState } = useController({ control, name: 'tagInput' });
  const { ref, value: input, onChange: setInput } = field;
  const entries = useJournalState((state) => state.entries);
  const usedTags = countTags(entries).map(({ tag }) => tag);
  const shownTags = [...new Set([...suggestTags(usedTags, input), ...tags])];

  const replaceTags = (nextTags: string[]) => {
    setTags(nextTags);
    setInput('');
  };
  const addTypedTags = () => replaceTags(addTags(tags, input));

  return (
    <View className="gap-1.5">
      <TextField
        ref={ref}
        label="Tags"
        placeholder="Add your own"
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior={input === '' ? 'blurAndSubmit' : 'submit'}
        value={input}
        error={fieldState.error?.message}
        onChangeText={(text) => (text.includes(',') ? replaceTags(addTags(tags, text)) : setInput(text))}
        onSubmitEditing={addTypedTags}
        trailing={
          input !== '' && (
            <IconButton
              icon={Plus}
              label="Add tag"
              variant="primary"
              compact
              className="-mr-2.5"
              onPress={addTypedTags}
            />
          )
        }
      />
      <View className="flex-row flex-wrap gap-x-2">
        {shownTags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            selected={tags.includes(tag)}
            className="max-w-full"
            onPress={() => replaceTags(toggleItem(tags, tag))}
          />
        ))}
      </View>
    </View>
  );
}
