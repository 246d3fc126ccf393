import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';

import { Screen, ScreenFooter, ScreenHeader } from '@/components/containers';
import { AromasTab } from '@/components/journal/AromasTab';
import { EntriesTab } from '@/components/journal/EntriesTab';
import { EXPORT_OPTIONS } from '@/components/journal/export-options';
import { JournalGate } from '@/components/journal/JournalGate';
import { PeriodTab } from '@/components/journal/PeriodTab';
import { Button, ChipRow, IconButton, OfflineBanner, Spinner, Tag } from '@/components/ui';
import { useExportJournal } from '@/hooks/journal/use-journal-actions';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useJournalState } from '@/queries/journal/use-journal';
import { showActionSheet } from '@/stores/action-sheet.store';

const TAB_OPTIONS = [
  { value: 'entries', label: 'Entries' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'aromas', label: 'Aromas' },
] as const;

function JournalOptionsButton() {
  const navigation = useAppNavigation();
  const exportJournal = useExportJournal();

  const showOptions = () =>
    showActionSheet({
      title: 'Your journal',
      actions: [
        ...EXPORT_OPTIONS.map(({ format, label, icon }) => ({
          label,
          icon,
          onPress: () => exportJournal.mutate(format),
        })),
        {
          label: 'Withdraw consent',
          icon: Trash2,
          destructive: true,
          onPress: () => navigation.navigate('WithdrawJournal'),
        },
      ],
    });

  if (exportJournal.isPending) return <Spinner aria-label="Exporting" className="w-11" />;
  return (
    <IconButton
      icon={Ellipsis}
      variant="plain"
      className="-ml-2 -mr-2.5"
      label="Journal options"
      onPress={showOptions}
    />
  );
}

function JournalTabs() {
  const navigation = useAppNavigation();
  const entries = useJournalState((state) => state.entries);
  const [tab, setTab] = useState<(typeof TAB_OPTIONS)[number]['value']>('entries');

  return (
    <Screen>
      <ScreenHeader
        title="Journal"
        actions={
          <>
            <Tag label="Only you" icon={Lock} />
            <JournalOptionsButton />
          </>
        }
      />
      <OfflineBanner message="Your journal still works." className="mx-4 mb-2" />
      <ChipRow options={TAB_OPTIONS} value={tab} onChange={setTab} className="pb-1" />
      <View className="flex-1">
        {tab === 'entries' && <EntriesTab entries={entries} />}
        {(tab === 'week' || tab === 'month') && <PeriodTab key={tab} kind={tab} entries={entries} />}
        {tab === 'aromas' && <AromasTab entries={entries} />}
      </View>
      <ScreenFooter>
        <Button label="New entry" icon={Plus} onPress={() => navigation.navigate('NewJournalEntry')} />
      </ScreenFooter>
    </Screen>
  );
}

/** The private journal: its entries, week and month summaries, and aroma wheel. */
export function JournalScreen() {
  return (
    <JournalGate>
      <JournalTabs />
    </JournalGate>
  );
}
