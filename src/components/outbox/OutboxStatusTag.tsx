import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { Tag } from '@/components/ui';
import type { OutboxItem } from '@/outbox/registry';

const statusTags = {
  waiting: { label: 'Waiting', icon: Clock, tone: 'accent' },
  sending: { label: 'Sending', icon: CloudUpload, tone: 'primary' },
  failed: { label: 'Not sent', icon: CircleAlert, tone: 'danger' },
} as const;

/** The badge of an unsent item. */
export function OutboxStatusTag({ status }: { status: OutboxItem['status'] }) {
  return <Tag {...statusTags[status]} />;
}
