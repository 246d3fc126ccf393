import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useIsOnline } from '@/hooks/use-is-online';
import type { ButtonAction } from './Button';
import { Notice } from './Notice';

interface OfflineBannerProps {
  message?: string;
  action?: ButtonAction;
  className?: string;
}

/** A banner that renders only while the phone is offline. */
export function OfflineBanner({ message = 'Showing what’s saved.', ...props }: OfflineBannerProps) {
  if (useIsOnline()) return null;
  return <Notice tone="accent" icon={CloudOff} title="You’re offline." message={message} {...props} />;
}
