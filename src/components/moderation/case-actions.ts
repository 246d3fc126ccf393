import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { CASE_ACTION_LABELS } from '@/constants/moderation';

/** The row of each action. */
export const actionLabels = {
  dismiss: { icon: Check, ...CASE_ACTION_LABELS.dismiss },
  warn: { icon: TriangleAlert, ...CASE_ACTION_LABELS.warn },
  remove: { icon: EyeOff, ...CASE_ACTION_LABELS.remove },
  suspend: { icon: CirclePause, ...CASE_ACTION_LABELS.suspend },
  restore: { icon: Undo2, ...CASE_ACTION_LABELS.restore },
};
