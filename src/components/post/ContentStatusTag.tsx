import EyeOff from 'lucide-react-native/icons/eye-off';

import { Tag } from '@/components/ui';
import type { ContentStatus } from '@/dtos';

/** Tells the owner that moderation hides an item from others; renders nothing for a visible item. */
export function ContentStatusTag({ status }: { status: ContentStatus }) {
  if (status === 'hidden') return <Tag tone="accent" icon={EyeOff} label="Under review" />;
  if (status === 'removed') return <Tag tone="danger" icon={EyeOff} label="Removed" />;
  return null;
}
