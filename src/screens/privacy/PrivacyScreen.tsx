import Bug from 'lucide-react-native/icons/bug';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { DiscreetModeRow } from '@/components/discreet-mode/DiscreetModeRow';
import { PushDeviceNotice } from '@/components/notification/PushDeviceNotice';
import { AccountDataRows } from '@/components/privacy/AccountDataRows';
import { BlockedMembersRow } from '@/components/privacy/BlockedMembersRow';
import { ConsentRows } from '@/components/privacy/ConsentRows';
import { RowSkeleton } from '@/components/skeleton';
import { ListRow, Notice, RowGroup, SwitchRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useConsents } from '@/queries/consent/use-consents';
import { setCrashReportsEnabled, useCrashReportStore } from '@/stores/crash-report.store';

/** A failure stays inside the card, because the rest of the screen works offline. */
function ConsentLoader() {
  const { data: consents, isError, refetch } = useConsents();

  if (consents) return <ConsentRows consents={consents} />;
  if (!isError) return <RowSkeleton rowCount={3} className="py-1.5" />;
  return (
    <Notice
      tone="plain"
      message="We couldn’t load your consents."
      action={{ label: 'Try again', onPress: () => void refetch() }}
      className="py-4"
    />
  );
}

/** Every consent and privacy control in one place. */
export function PrivacyScreen() {
  const navigation = useAppNavigation();
  const sendsCrashReports = useCrashReportStore((state) => state.isEnabled);

  return (
    <ScrollScreen header={<ScreenHeader title="Consents and privacy" />}>
      <RowGroup title="Your consents">
        <ConsentLoader />
      </RowGroup>
      <PushDeviceNotice />
      <RowGroup title="On this phone">
        <DiscreetModeRow />
        <SwitchRow
          icon={Bug}
          title="Crash reports"
          subtitle="To Sentry, without your name"
          value={sendsCrashReports}
          onChange={setCrashReportsEnabled}
        />
      </RowGroup>
      <Notice tone="plain" icon={ShieldCheck} message="No ad trackers. Map telemetry is always off." />
      <RowGroup title="Your data">
        <ListRow
          icon={FileText}
          title="What we store, and why"
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
        <BlockedMembersRow />
        <AccountDataRows />
      </RowGroup>
    </ScrollScreen>
  );
}
