import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import Contrast from 'lucide-react-native/icons/contrast';

import type { Tone } from '@/components/ui';
import { VERDICT_LABELS } from '@/constants/knowledge';
import type { MythVerdict } from '@/dtos';

/** How each verdict is named and drawn. */
export const VERDICT_STYLES: {
  [Value in MythVerdict]: { value: Value; label: string; icon: LucideIcon; tone: Tone };
} = {
  untrue: { value: 'untrue', label: VERDICT_LABELS.untrue, icon: CircleX, tone: 'danger' },
  mostly_untrue: {
    value: 'mostly_untrue',
    label: VERDICT_LABELS.mostly_untrue,
    icon: CircleMinus,
    tone: 'accent',
  },
  unsupported: {
    value: 'unsupported',
    label: VERDICT_LABELS.unsupported,
    icon: CircleQuestionMark,
    tone: 'muted',
  },
  partly_true: { value: 'partly_true', label: VERDICT_LABELS.partly_true, icon: Contrast, tone: 'primary' },
  confirmed: { value: 'confirmed', label: VERDICT_LABELS.confirmed, icon: CircleCheck, tone: 'primary' },
};
