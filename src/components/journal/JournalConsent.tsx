import { useMutation } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { Button, EmptyState, ListRow, Notice, RowGroup, SwitchRow, Text } from '@/components/ui';
import { useConsent, useSetConsent } from '@/queries/consent/use-consents';
import { getErrorMessage } from '@/services/api-error';

/** Explains the journal and asks for its consent, and separately for the anonymous statistics. */
export function JournalConsent({ onGranted }: { onGranted: () => Promise<unknown> }) {
  const setConsent = useSetConsent();
  const hasStatisticsConsent = useConsent('anonStats').data?.granted ?? false;
  const [statisticsChoice, setStatisticsChoice] = useState<boolean>();

  const grant = useMutation({
    mutationFn: async () => {
      // The journal consent goes last: it replaces this page, which could then show no failure.
      if (statisticsChoice !== undefined)
        await setConsent.mutateAsync({ kind: 'anonStats', granted: statisticsChoice });
      await setConsent.mutateAsync({ kind: 'journal', granted: true });
      await onGranted();
    },
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title="Journal" />}
      footer={
        <>
          {grant.error && <Notice tone="danger" message={getErrorMessage(grant.error)} />}
          <Text variant="small" color="foreground-muted" className="text-center">
            I agree that Sepal stores my entries, which can say something about my health.
          </Text>
          <Button label="Agree and start" loading={grant.isPending} onPress={grant.mutate} />
        </>
      }
    >
      <EmptyState
        icon={NotebookPen}
        badgeIcon={Lock}
        title="A journal just for you"
        message="Note your mood and what you tried, and see your weeks take shape."
        className="px-0 py-0"
      />
      <RowGroup className="-mt-3">
        <ListRow
          icon={EyeOff}
          title="Only you see it"
          subtitle="It never reaches other members, staff tools or your feed."
        />
        <ListRow
          icon={KeyRound}
          title="Stored encrypted"
          subtitle="It isn’t end-to-end encrypted: our server holds the key to its copy."
        />
        <ListRow
          icon={Undo2}
          title="Yours to take back"
          subtitle="Export any time. Withdrawing your consent deletes every entry."
        />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon={ChartColumn}
          title="Anonymous statistics"
          subtitle="Optional. Counts your moods in weekly totals, without your name or notes."
          value={statisticsChoice ?? hasStatisticsConsent}
          onChange={setStatisticsChoice}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
