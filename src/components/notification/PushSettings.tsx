import { format } from 'date-fns/format';
import Bell from 'lucide-react-native/icons/bell';
import Eye from 'lucide-react-native/icons/eye';
import Moon from 'lucide-react-native/icons/moon';

import { Notice, RowGroup, SwitchRow, Text } from '@/components/ui';
import type { NotificationSettings } from '@/dtos';
import { usePushConsent } from '@/hooks/notification/use-push-consent';
import { useUpdateNotificationSettings } from '@/queries/notification/use-notification-settings';

import { PushDeviceNotice } from './PushDeviceNotice';
import { PushPreview } from './PushPreview';
import { PushTopicSwitches } from './PushTopicSwitches';

/** The push switch and, while it is on, what is pushed and how much it reveals. */
export function PushSettings({ settings }: { settings: NotificationSettings }) {
  const { isGranted, isChanging, setGranted } = usePushConsent();
  const { mutate: updateSettings } = useUpdateNotificationSettings();
  const { socialPausedUntil } = settings;

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title="Push notifications"
          subtitle="Even when Sepal is closed"
          value={isGranted}
          disabled={isChanging}
          onChange={setGranted}
        />
      </RowGroup>
      <PushDeviceNotice />
      {isGranted && !!socialPausedUntil && (
        <Notice
          icon={Moon}
          tone="primary"
          title="You’re on a break."
          message={`Only messages come through until ${format(socialPausedUntil, 'd MMMM')}.`}
        />
      )}
      <RowGroup title="On your lock screen">
        <PushPreview showNames={settings.showNames} />
        {isGranted ? (
          <SwitchRow
            icon={Eye}
            title="Show names"
            subtitle="Never what they wrote"
            value={settings.showNames}
            onChange={(showNames) => updateSettings({ showNames })}
          />
        ) : (
          <Text variant="small" color="foreground-muted" className="pb-2 pt-1">
            Notifications never show pictures or what someone wrote. Names appear only if you ask for them.
          </Text>
        )}
      </RowGroup>
      {isGranted && (
        <PushTopicSwitches
          mutedTopics={settings.mutedTopics}
          onChange={(mutedTopics) => updateSettings({ mutedTopics })}
        />
      )}
    </>
  );
}
