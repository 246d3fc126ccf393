import EyeOff from 'lucide-react-native/icons/eye-off';

import { Notice } from '@/components/ui';

/** Stands in for the media of an own post under review, which the server no longer sends. */
export function ReviewBanner() {
  return (
    <Notice
      tone="accent"
      icon={EyeOff}
      title="Hidden for now."
      message="A moderator is looking at this post. If it follows the rules, it comes back with its pictures."
      className="my-1"
    />
  );
}
