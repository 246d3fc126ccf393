import { format } from 'date-fns/format';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import { IconBadge, Tag, Text } from '@/components/ui';
import type { Tone } from '@/components/ui/tones';
import type { ModerationNotice, ModerationNoticeKind } from '@/dtos';
import { mergeClasses } from '@/theme';
import { getNoticeTitle } from '@/utils/moderation/moderation-text';

const badges: Record<ModerationNoticeKind, { icon: LucideIcon; tone: Tone }> = {
  removal: { icon: EyeOff, tone: 'accent' },
  warning: { icon: TriangleAlert, tone: 'accent' },
  suspension: { icon: CirclePause, tone: 'danger' },
  restoration: { icon: Undo2, tone: 'primary' },
  suspension_lifted: { icon: Undo2, tone: 'primary' },
  role_change: { icon: BadgeCheck, tone: 'primary' },
  birth_date_correction: { icon: CalendarCheck, tone: 'primary' },
  spot_edit: { icon: MapPin, tone: 'primary' },
  spot_deletion: { icon: MapPin, tone: 'accent' },
  promotion_start: { icon: Megaphone, tone: 'primary' },
  promotion_end: { icon: Megaphone, tone: 'accent' },
};

function AppealTag({ notice: { reversed, appeal } }: { notice: ModerationNotice }) {
  if (reversed) return <Tag tone="primary" label="Taken back" />;
  if (appeal?.status === 'open') return <Tag tone="accent" label="Appeal in review" />;
  return appeal ? <Tag tone="muted" label="Decision stands" /> : null;
}

/** A notice's icon, title, date and state, as a list row. */
export function NoticeSummary({ notice }: { notice: ModerationNotice }) {
  return (
    <View className="flex-1 flex-row items-center gap-2.5">
      <IconBadge {...badges[notice.kind]} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{getNoticeTitle(notice)}</Text>
        <NoticeState notice={notice} />
      </View>
    </View>
  );
}

/** A notice's icon, title, date and state, as the top of its screen. */
export function NoticeHeading({ notice }: { notice: ModerationNotice }) {
  return (
    <View className="items-center gap-2 pb-2 pt-1">
      <IconBadge {...badges[notice.kind]} size={72} />
      <Text role="heading" variant="heading" className="mt-1 text-center">
        {getNoticeTitle(notice)}
      </Text>
      <NoticeState notice={notice} className="justify-center" />
    </View>
  );
}

function NoticeState({ notice, className }: { notice: ModerationNotice; className?: string }) {
  return (
    <View className={mergeClasses('flex-row flex-wrap items-center gap-x-2 gap-y-1', className)}>
      <Text variant="small" color="foreground-muted">
        {format(notice.createdAt, 'd MMMM yyyy')}
      </Text>
      <AppealTag notice={notice} />
    </View>
  );
}
