import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useHashtagSuggestions } from '@/queries/composer/use-hashtag-suggestions';

interface HashtagSuggestionsProps {
  /** The text typed after `#`. */
  word: string;
  onSelect: (tag: string) => void;
}

/** A row of hashtags that complete the one being typed. */
export function HashtagSuggestions({ word, onSelect }: HashtagSuggestionsProps) {
  const prefix = word.toLowerCase().normalize('NFC');
  // The response lags behind typing, so it can hold tags that no longer match.
  const tags = useHashtagSuggestions(useDebouncedValue(prefix)).filter((tag) => tag.startsWith(prefix));
  if (tags.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {tags.map((tag) => (
        <Chip key={tag} label={`#${tag}`} onPress={() => onSelect(tag)} />
      ))}
    </ScrollView>
  );
}
