import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { QueryView, ScreenHeader, ScrollScreen } from '@/components/containers';
import { InviteCodeCard } from '@/components/invite/InviteCodeCard';
import { BuddyRequestsCard } from '@/components/people/BuddyRequestsCard';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Button, IconButton, Notice, OfflineBanner } from '@/components/ui';
import { runConfirmedAction } from '@/hooks/run-confirmed-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOwnInvite, useRenewInvite, useShareInviteLink } from '@/queries/invite/use-invite';
import { copyText } from '@/services/clipboard.service';

/** Whoever scans the code stands beside its owner, so their request should appear without a refresh. */
const REQUEST_POLL_INTERVAL_MS = 4000;

const skeleton = (
  <SkeletonGroup className="mt-9 gap-3">
    <Skeleton className="h-96 rounded-card" />
    <Skeleton className="h-[52px] rounded-full" />
  </SkeletonGroup>
);

/** Shows the own QR code, and shares, copies or renews the invite link. */
export function MyCodeScreen() {
  const navigation = useAppNavigation();
  const query = useOwnInvite();
  const { shareInviteLink, isSharing } = useShareInviteLink();
  const renewal = useRenewInvite();

  const confirmRenewal = () =>
    runConfirmedAction({
      title: 'Get a new code?',
      message: 'Your current code and every link you’ve sent will stop working. Your buddies stay.',
      confirmLabel: 'Renew',
      successMessage: 'Your old code no longer works',
      action: renewal.mutateAsync,
    });

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="My code"
          actions={
            <IconButton icon={ScanLine} label="Scan a code" onPress={() => navigation.replace('Scanner')} />
          }
        />
      }
    >
      {query.data && <OfflineBanner />}
      <BuddyRequestsCard pollIntervalMs={REQUEST_POLL_INTERVAL_MS} />
      <QueryView query={query} skeleton={skeleton}>
        {(invite) => (
          <>
            <InviteCodeCard invite={invite} />
            <Button label="Share invite link" icon={Share} loading={isSharing} onPress={shareInviteLink} />
            <View className="flex-row flex-wrap gap-2.5">
              <Button
                compact
                label="Copy link"
                icon={Copy}
                variant="outline"
                className="grow"
                onPress={() => void copyText(invite.url, 'Link copied')}
              />
              <Button
                compact
                label="New code"
                icon={RefreshCw}
                variant="outline"
                className="grow"
                loading={renewal.isPending}
                onPress={confirmRenewal}
              />
            </View>
            <Notice
              tone="plain"
              icon={ShieldCheck}
              message="Anyone with your code can ask to be your buddy. You decide who becomes one."
              className="mt-1"
            />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
