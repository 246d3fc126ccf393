import Banknote from 'lucide-react-native/icons/banknote';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { REPORT_REASON_LABELS } from '@/constants/moderation';
import type { ReportReason } from '@/dtos';

/** The reasons in the order that the report sheet lists them. */
export const reportReasons: ReportReason[] = ['spam', 'harassment', 'illegal_sale', 'minor', 'other'];

/** How each reason is shown. */
export const reasonLabels = {
  spam: { icon: Megaphone, ...REPORT_REASON_LABELS.spam },
  harassment: { icon: MessageCircleWarning, ...REPORT_REASON_LABELS.harassment },
  illegal_sale: { icon: Banknote, ...REPORT_REASON_LABELS.illegal_sale },
  minor: { icon: ShieldAlert, ...REPORT_REASON_LABELS.minor },
  other: { icon: Ellipsis, ...REPORT_REASON_LABELS.other },
};
