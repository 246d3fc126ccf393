import { QueryView, ScreenHeader, ScrollScreen } from '@/components/containers';
import { PushSettings } from '@/components/notification/PushSettings';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { OfflineBanner } from '@/components/ui';
import { useConsent } from '@/queries/consent/use-consents';
import { useNotificationSettings } from '@/queries/notification/use-notification-settings';

const skeleton = (
  <SkeletonGroup className="gap-4">
    <Skeleton className="h-[72px] rounded-card" />
    <Skeleton className="h-4 w-40" />
    <Skeleton className="h-48 rounded-card" />
  </SkeletonGroup>
);

/** Turns push on and off, and chooses what it tells. */
export function NotificationSettingsScreen() {
  const consentQuery = useConsent('push');
  const settingsQuery = useNotificationSettings();

  return (
    <ScrollScreen header={<ScreenHeader title="Notification settings" />}>
      {settingsQuery.data && <OfflineBanner />}
      <QueryView query={consentQuery} skeleton={skeleton}>
        {() => (
          <QueryView query={settingsQuery} skeleton={skeleton}>
            {(settings) => <PushSettings settings={settings} />}
          </QueryView>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
