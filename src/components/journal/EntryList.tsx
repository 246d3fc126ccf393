import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ListCell } from '@/components/containers';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useJournalPull } from '@/queries/journal/use-journal';
import { showErrorToast } from '@/services/error-toast';
import { layout } from '@/theme';
import type { Entry } from '@/utils/journal/entry';

import { EntryCard } from './EntryCard';

interface EntryListProps {
  entries: Entry[];
  /** Scrolls with the entries. */
  header: ReactNode;
  empty?: ReactElement;
}

function Separator() {
  return <View className="h-3" />;
}

/** The scrolling content of a journal tab; pulling it down downloads changes. */
export function EntryList({ entries, header, empty }: EntryListProps) {
  const { refetch } = useJournalPull();
  const refreshControl = useRefreshControl(() => refetch({ throwOnError: true }).catch(showErrorToast));

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => <EntryCard entry={item} />}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={<View className="gap-3 pb-3">{header}</View>}
      ListEmptyComponent={empty}
      contentContainerStyle={{ paddingHorizontal: layout.screenPadding, paddingBottom: layout.gap }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
    />
  );
}
