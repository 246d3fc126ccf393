import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleFadingPlus from 'lucide-react-native/icons/circle-fading-plus';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Image from 'lucide-react-native/icons/image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Send from 'lucide-react-native/icons/send';

import type { OutboxKind } from '@/outbox/registry';

/** The icon of each kind of queued write. */
export const OUTBOX_ICONS: Record<OutboxKind, LucideIcon> = {
  block: Ban,
  bookmark: Bookmark,
  comment: MessageCircle,
  journal: NotebookPen,
  like: Heart,
  message: MessageCircle,
  post: Image,
  report: Flag,
  share: Send,
  story: CircleFadingPlus,
  storyHeart: Heart,
  storyReply: MessageCircle,
};
