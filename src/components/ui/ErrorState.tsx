import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { useIsOnline } from '@/hooks/use-is-online';

import { EmptyState } from './EmptyState';

const OFFLINE_CONTENT = {
  icon: CloudOff,
  title: 'You’re offline',
  message: 'This will load as soon as you’re back online.',
};
const FAILURE_CONTENT = {
  icon: CloudAlert,
  title: 'That didn’t load',
  message: 'Something went wrong.\nGive it another try.',
};

/** Explains that content failed to load, or that the phone is offline, and offers a retry. */
export function ErrorState({ onRetry, className }: { onRetry: () => unknown; className?: string }) {
  const content = useIsOnline() ? FAILURE_CONTENT : OFFLINE_CONTENT;
  return (
    <EmptyState
      {...content}
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
      className={className}
    />
  );
}
