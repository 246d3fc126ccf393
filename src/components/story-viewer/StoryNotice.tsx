import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';

import { Button, Icon, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';

const notices = {
  unavailable: {
    icon: Hourglass,
    title: 'This story is gone',
    message: 'Stories last 24 hours. It may also have been deleted, or not shared with you.',
    actionLabel: 'Continue',
  },
  failed: {
    icon: CloudAlert,
    title: 'This story didn’t load',
    message: 'Something went wrong.',
    actionLabel: 'Try again',
  },
  offline: {
    icon: CloudOff,
    title: 'You’re offline',
    message: 'Connect to see this story.',
    actionLabel: 'Try again',
  },
};

/** Says why the viewer shows no story, and offers the next step. Touches beside it pass through. */
export function StoryNotice({
  reason,
  onAction,
}: {
  reason: 'unavailable' | 'failed';
  onAction: () => void;
}) {
  const isOnline = useIsOnline();
  const { icon, title, message, actionLabel } =
    notices[reason === 'failed' && !isOnline ? 'offline' : reason];
  return (
    <View pointerEvents="box-none" className="absolute inset-0 items-center justify-center px-6">
      <View className="w-full max-w-[320px] items-center gap-2 rounded-sheet bg-scrim/50 px-5 py-7">
        <Icon icon={icon} size={40} color="on-picture-primary" />
        <Text role="heading" variant="heading" color="on-picture" className="mt-2 text-center">
          {title}
        </Text>
        <Text color="on-picture" className="mb-3 text-center">
          {message}
        </Text>
        <Button variant="onPicture" label={actionLabel} onPress={onAction} />
      </View>
    </View>
  );
}
