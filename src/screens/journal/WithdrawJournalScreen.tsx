import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { EXPORT_OPTIONS } from '@/components/journal/export-options';
import { Button, EmptyState, ListRow, Notice, RowGroup, Spinner } from '@/components/ui';
import { useExportJournal, useWithdrawJournalConsent } from '@/hooks/journal/use-journal-actions';
import { runConfirmedAction } from '@/hooks/run-confirmed-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useJournalPull, useJournalState } from '@/queries/journal/use-journal';
import { pluralise } from '@/utils/format';

function ExportOffer() {
  const entryCount = useJournalState((state) => state.entries.length);
  const pull = useJournalPull();
  const { mutate: exportJournal, isPending, variables: exportedFormat } = useExportJournal();

  if (entryCount === 0) {
    if (pull.isFetching) return <Spinner aria-label="Loading your entries" />;
    if (!pull.isError) return <Notice message="There are no entries to export." />;
    return (
      <Notice
        tone="accent"
        message="We couldn’t load your entries for an export."
        action={{ label: 'Try again', onPress: () => void pull.refetch() }}
      />
    );
  }
  return (
    <RowGroup title={`Keep a copy of your ${pluralise(entryCount, 'entry', 'entries')}`}>
      {EXPORT_OPTIONS.map(({ format, label, hint, icon }) => (
        <ListRow
          key={format}
          icon={icon}
          title={label}
          subtitle={hint}
          disabled={isPending}
          trailing={isPending && format === exportedFormat ? <Spinner aria-label="Exporting" /> : undefined}
          onPress={() => exportJournal(format)}
        />
      ))}
    </RowGroup>
  );
}

/** Offers the export, then withdraws the journal consent. It has no gate, as a withdrawal must work even if the journal fails to load. */
export function WithdrawJournalScreen() {
  const navigation = useAppNavigation();
  const withdrawal = useWithdrawJournalConsent();

  const confirmWithdrawal = () =>
    void runConfirmedAction({
      title: 'Delete your whole journal?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete journal',
      successMessage: 'Your journal is deleted',
      action: () => withdrawal.mutateAsync(undefined, { onSuccess: () => navigation.goBack() }),
    });

  return (
    <ScrollScreen
      header={<ScreenHeader title="Withdraw consent" />}
      footer={
        <Button
          label="Withdraw and delete"
          variant="danger"
          loading={withdrawal.isPending}
          onPress={confirmWithdrawal}
        />
      }
    >
      <EmptyState
        icon={NotebookPen}
        badgeIcon={Trash2}
        title="This deletes your journal"
        message="Every entry is erased from our server and this phone at once, and from your other phones when they next connect."
        className="grow-0 px-0 pb-0 pt-4"
      />
      <ExportOffer />
    </ScrollScreen>
  );
}
