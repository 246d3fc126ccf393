import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { KeyboardScreen, ScreenHeader } from '@/components/containers';
import { MedicalNotice } from '@/components/knowledge/MedicalNotice';
import { SearchResults } from '@/components/knowledge/SearchResults';
import { Chip, SearchField, SectionHeading, Text } from '@/components/ui';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

const SUGGESTED_SEARCHES = [
  'Driving',
  'Three plants',
  'Edibles',
  'Drug checking',
  'CBD',
  'Limonene',
  'Taking a break',
  'Pesto',
];

function SearchSuggestions({ onSelect }: { onSelect: (text: string) => void }) {
  return (
    <View className="gap-2 pt-2">
      <SectionHeading title="What would you like to know?" />
      <Text color="foreground-muted">
        Search articles, myth checks, videos, recipes, terpenes and cannabinoids.
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {SUGGESTED_SEARCHES.map((text) => (
          <Chip key={text} label={text} onPress={() => onSelect(text)} />
        ))}
      </View>
    </View>
  );
}

/** One search over the whole knowledge area. It keeps no history, since a query can be sensitive. */
export function KnowledgeSearchScreen() {
  const paddingBottom = useBottomInset();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());

  return (
    <KeyboardScreen
      header={
        <ScreenHeader>
          <SearchField autoFocus placeholder="Search Learn" value={text} onChangeText={setText} />
        </ScreenHeader>
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <View className="gap-3 px-4 pt-1" style={{ paddingBottom }}>
          {searchText === '' ? (
            <SearchSuggestions onSelect={setText} />
          ) : (
            <SearchResults searchText={searchText} />
          )}
          <MedicalNotice />
        </View>
      </ScrollView>
    </KeyboardScreen>
  );
}
